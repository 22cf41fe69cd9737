import type { Grade } from './leitner';

const RETRY_MILLISECONDS = 60_000;

/** One review. It is never changed in place, so undo is going back to an earlier value. */
export interface Queue<T> {
  unseen: T[];
  /** Cards that must come again, soonest first. */
  missed: { card: T; dueAt: number }[];
  firstAnswers: { card: T; grade: Grade }[];
  current?: T;
}

export const startQueue = <T>(cards: T[]): Queue<T> => ({
  unseen: cards,
  missed: [],
  firstAnswers: [],
  current: cards[0],
});

/** Whether this grade keeps the current card in the review. Hard does not release a missed card. */
export const wouldReturn = <T>({ missed, current }: Queue<T>, grade: Grade): boolean =>
  grade === 'again' || (grade === 'hard' && missed.some(({ card }) => card === current));

export function answer<T>(queue: Queue<T>, grade: Grade, now: number): Queue<T> {
  const { current: card, firstAnswers } = queue;
  if (card === undefined) return queue;
  const unseen = queue.unseen.filter((each) => each !== card);
  const missed = queue.missed.filter((each) => each.card !== card);
  if (wouldReturn(queue, grade)) missed.push({ card, dueAt: now + RETRY_MILLISECONDS });
  const [soonest] = missed;
  return {
    unseen,
    missed,
    firstAnswers: unseen.length < queue.unseen.length ? [...firstAnswers, { card, grade }] : firstAnswers,
    current: soonest && (soonest.dueAt <= now || unseen.length === 0) ? soonest.card : unseen[0],
  };
}
