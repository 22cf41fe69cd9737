import type { Day } from './days';
import { isMastered, type Card, type CardDirection, type CardState } from './leitner';

const REVIEW_SIZE = 20;

/** `learn` and `type` add new cards after the due ones. */
export type ReviewMode = 'due' | 'learn' | 'type' | 'missed';

/** Why there is nothing to study. */
export type Obstacle = { kind: 'empty' | 'limit' | 'unstarted' } | { kind: 'nothingDue'; next: Day };

/** The due cards, longest overdue first. */
const dueCards = (cards: readonly CardState[], today: Day): CardState[] =>
  cards
    .filter(({ dueAt }) => dueAt <= today)
    .sort((a, b) => Number(a.dueAt > b.dueAt) - Number(a.dueAt < b.dueAt) || a.box - b.box);

export const findNextDueDay = (cards: readonly CardState[]): Day | undefined =>
  cards.reduce<Day | undefined>(
    (soonest, { dueAt }) => (soonest && soonest < dueAt ? soonest : dueAt),
    undefined,
  );

/** The cards that were forgotten most often and are not mastered yet, one for each word. */
export function mostMissed(cards: readonly CardState[]): CardState[] {
  const words = new Set<number>();
  return cards
    .filter((card) => card.lapses > 0 && !isMastered(card))
    .sort((a, b) => b.lapses - a.lapses)
    .filter(({ lexemeId }) => words.size < REVIEW_SIZE && !words.has(lexemeId) && words.add(lexemeId));
}

interface Request {
  /** The deck's words that have a translation to ask for. */
  lexemeIds: number[];
  direction: CardDirection;
  cards: readonly CardState[];
  today: Day;
  newCardsLeft: number;
}

/** Where a deck stands today. `fresh` are the new cards that fit beside the due ones. */
export function planDeck({ lexemeIds, direction, cards, today, newCardsLeft }: Request) {
  const unseen = new Set(lexemeIds);
  const seen = cards.filter((card) => card.direction === direction && unseen.delete(card.lexemeId));
  const due = dueCards(seen, today);
  const room = Math.max(0, Math.min(newCardsLeft, REVIEW_SIZE - due.length));
  const fresh = [...unseen].slice(0, room).map((lexemeId): Card => ({ lexemeId, direction }));
  return { seen, due, fresh, hasUnseen: unseen.size > 0 };
}

/** The cards of one review: from a deck's plan, or with no plan from all cards. */
export function chooseCards(
  mode: ReviewMode,
  plan: ReturnType<typeof planDeck> | undefined,
  all: readonly CardState[],
  today: Day,
): { cards: Card[]; obstacle?: Obstacle } {
  const { seen = all, due = dueCards(all, today), fresh = [], hasUnseen = true } = plan ?? {};
  const learning = plan && mode !== 'due';
  const cards =
    mode === 'missed' ? mostMissed(all) : [...due.slice(0, REVIEW_SIZE), ...(learning ? fresh : [])];
  if (cards.length > 0) return { cards };
  if (learning && hasUnseen) return { cards, obstacle: { kind: 'limit' } };
  const next = findNextDueDay(seen);
  return {
    cards,
    obstacle: next ? { kind: 'nothingDue', next } : { kind: hasUnseen ? 'unstarted' : 'empty' },
  };
}
