import * as v from 'valibot';
import { dayOf } from '@/study/days';
import { DeckName } from '@/study/decks';
import { applyGrade, type Card, type Grade } from '@/study/leitner';
import { TABLE_NAMES, type Change, type Records, type Row, type Settings } from './records';
import type { UserStore } from './user-store';

const MAX_RECENTS = 50;

const newId = (now: Date) => `${now.getTime().toString(36)}-${Math.random().toString(36).slice(2, 8)}`;

export const newestFirst = <T>(rows: readonly T[], timeOf: (row: T) => string): T[] =>
  [...rows].reverse().sort((a, b) => Date.parse(timeOf(b)) - Date.parse(timeOf(a)));

/** Everything that the user can do to their records. Each action resolves once it is committed. */
export function createActions({ commit, find, rows, stored }: UserStore, clock = () => new Date()) {
  const wordsOfDeck = (deckId: string) => stored('deckWords').filter((row) => row.deckId === deckId);

  function addWords(deckId: string, lexemeIds: number[]): Change {
    const next = wordsOfDeck(deckId).reduce((last, { position }) => Math.max(last, position + 1), 0);
    const missing = lexemeIds.filter((lexemeId) => !find('deckWords', { deckId, lexemeId }));
    return {
      table: 'deckWords',
      put: missing.map((lexemeId, index) => ({ deckId, lexemeId, position: next + index })),
    };
  }

  return {
    changeSettings: (settings: Partial<Settings>) =>
      commit(() => [
        {
          table: 'settings',
          put: Object.entries(settings).map(([name, value]) => ({ name, value }) as Row<'settings'>),
        },
      ]),

    setFavourite: (lexemeId: number, starred: boolean) =>
      commit(() => {
        const row = find('favourites', { lexemeId }) ?? { lexemeId, addedAt: clock().toISOString() };
        return [{ table: 'favourites', [starred ? 'put' : 'remove']: [row] }];
      }),

    recordSearch: (query: string, lexemeId: number) =>
      commit(() => {
        const others = newestFirst(rows('recents'), ({ at }) => at).filter(
          (row) => row.lexemeId !== lexemeId,
        );
        return [
          {
            table: 'recents',
            remove: others.slice(MAX_RECENTS - 1),
            put: [{ query, lexemeId, at: clock().toISOString() }],
          },
        ];
      }),

    clearRecents: () => commit(() => [{ table: 'recents', remove: stored('recents') }]),

    createDeck: (title: string, lexemeIds: number[] = []) =>
      commit(() => {
        const deck = {
          id: newId(clock()),
          title: v.parse(DeckName, title),
          createdAt: clock().toISOString(),
        };
        return [{ table: 'decks', put: [deck] }, addWords(deck.id, lexemeIds)];
      }),

    renameDeck: (id: string, title: string) =>
      commit(() => [
        {
          table: 'decks',
          put: rows('decks')
            .filter((deck) => deck.id === id)
            .map((deck) => ({ ...deck, title: v.parse(DeckName, title) })),
        },
      ]),

    deleteDeck: (id: string) =>
      commit(() => [
        { table: 'decks', remove: rows('decks').filter((deck) => deck.id === id) },
        { table: 'deckWords', remove: wordsOfDeck(id) },
      ]),

    addToDeck: (deckId: string, lexemeIds: number[]) => commit(() => [addWords(deckId, lexemeIds)]),

    removeFromDeck: (deckId: string, lexemeId: number) =>
      commit(() => [
        { table: 'deckWords', remove: wordsOfDeck(deckId).filter((row) => row.lexemeId === lexemeId) },
      ]),

    grade: ({ lexemeId, direction }: Card, grade: Grade) =>
      commit(() => {
        const now = clock();
        const day = dayOf(now);
        const state = find('cards', { lexemeId, direction });
        const { reviews = 0, introduced = 0 } = find('days', { day }) ?? {};
        return [
          { table: 'cards', put: [applyGrade(state ?? { lexemeId, direction }, grade, day)] },
          {
            table: 'reviews',
            put: [{ id: newId(now), lexemeId, direction, grade, at: now.toISOString(), day }],
          },
          { table: 'days', put: [{ day, reviews: reviews + 1, introduced: introduced + Number(!state) }] },
        ];
      }),

    resetProgress: () =>
      commit(() => (['cards', 'reviews', 'days'] as const).map((table) => ({ table, clear: true }))),

    restore: (records: Records) =>
      commit(() => TABLE_NAMES.map((table) => ({ table, clear: true, put: records[table] }) as Change)),
  };
}
