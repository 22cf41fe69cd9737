import type { Form } from '@/latvian/inflection/engine';
import type { TargetLanguage } from '../languages';
import type { Word } from '../word';

/** A word that answers a query, and why it does. */
export interface Match {
  word: Word;
  match: 'lemma' | 'form' | 'translation' | 'partial' | 'prefix' | 'derived';
  /** Every reading of the query as a form of this word. */
  forms?: Form[];
  /** The inflected form that the query begins, when it does not begin the lemma. */
  completion?: Form;
  /** The translation that matched. */
  via?: { language: TargetLanguage; text: string; sense: number };
}

export function oneRowPerWord(matches: Match[]): Match[] {
  const seen = new Set<number>();
  return matches.filter(({ word }) => !seen.has(word.n) && seen.add(word.n));
}

/** Orders matches by tier, and within a tier by frequency. */
export const inTiers = (tiered: (readonly [tier: number, match: Match])[]): Match[] =>
  tiered.sort(([a, first], [b, second]) => a - b || first.word.n - second.word.n).map(([, match]) => match);
