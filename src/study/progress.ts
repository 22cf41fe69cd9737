import { daysAfter, type Day } from './days';
import { isMastered, type CardState } from './leitner';
import { findNextDueDay } from './plan';

/** What the cards say about each word, gathered in one pass. */
export function tally(cards: readonly CardState[], today: Day) {
  const seen = new Set<number>();
  const mastered = new Set<number>();
  const dueByWord = new Map<number, number>();
  const dueByDay = new Map<Day, number>();
  for (const card of cards) {
    const day = card.dueAt < today ? today : card.dueAt;
    seen.add(card.lexemeId);
    if (isMastered(card)) mastered.add(card.lexemeId);
    if (day === today) dueByWord.set(card.lexemeId, (dueByWord.get(card.lexemeId) ?? 0) + 1);
    dueByDay.set(day, (dueByDay.get(day) ?? 0) + 1);
  }
  return {
    today,
    dueCount: dueByDay.get(today) ?? 0,
    nextDueDay: findNextDueDay(cards),
    seen,
    mastered,
    /** Cards due on each of seven days. Today's count includes the overdue. */
    week: Array.from({ length: 7 }, (_, offset) => daysAfter(today, offset)).map((day) => ({
      day,
      count: dueByDay.get(day) ?? 0,
    })),
    ofDeck: (lexemeIds: number[]) => ({
      due: lexemeIds.reduce((sum, id) => sum + (dueByWord.get(id) ?? 0), 0),
      percent: Math.floor(
        (100 * lexemeIds.filter((id) => mastered.has(id)).length) / Math.max(1, lexemeIds.length),
      ),
    }),
  };
}

export type Tally = ReturnType<typeof tally>;
