import * as v from 'valibot';
import type { Language } from '@/dictionary/languages';
import type { Meta } from '@/dictionary/schema';

const FREQUENCY_SIZES = [50, 100, 250, 500, 1000];
export const MAX_DECK_NAME = 40;

export interface Deck {
  id: string;
  kind: 'frequency' | 'theme' | 'favourites' | 'custom';
  title: string;
  lexemeIds: number[];
  /** The sense that a thematic deck means by each of its words. */
  senses?: Map<number, number>;
}

export const bundledDecks = (
  { ids, ranked, decks }: Meta['catalogue'],
  language: Language,
  titleOfSize: (size: number) => string,
): Deck[] => [
  ...FREQUENCY_SIZES.map((size): Deck => ({
    id: `top-${size}`,
    kind: 'frequency',
    title: titleOfSize(size),
    lexemeIds: ids.slice(0, Math.min(size, ranked)),
  })),
  ...decks.map(({ id, title, words }): Deck => ({
    id,
    kind: 'theme',
    title: title[language],
    lexemeIds: words.map(([word]) => word),
    senses: new Map(words),
  })),
];

export type DeckNameFault = 'empty' | 'long' | 'taken';

export const DeckName = v.pipe(
  v.string(),
  v.normalize('NFC'),
  v.trim(),
  v.nonEmpty('empty'),
  v.check((name) => [...name].length <= MAX_DECK_NAME, 'long'),
);

export function deckNameFault(name: string, otherNames: string[]): DeckNameFault | undefined {
  const parsed = v.safeParse(DeckName, name);
  if (!parsed.success) return parsed.issues[0].message as DeckNameFault;
  return otherNames.some((other) => other.toLowerCase() === parsed.output.toLowerCase())
    ? 'taken'
    : undefined;
}
