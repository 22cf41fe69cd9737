import { daysAfter, type Day } from './days';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

export const CARD_DIRECTIONS = ['lvToX', 'xToLv'] as const;
export type CardDirection = (typeof CARD_DIRECTIONS)[number];

export interface Card {
  lexemeId: number;
  direction: CardDirection;
}

export interface CardState extends Card {
  box: number;
  dueAt: Day;
  lapses: number;
  reviews: number;
  lastGrade: Grade;
}

const INTERVALS = [0, 1, 3, 7, 16, 35];
export const LAST_BOX = INTERVALS.length - 1;

export const isMastered = ({ box }: CardState): boolean => box >= 4;

/** The box that a grade leads to, and the days until the next review. A new card is in box 0. */
export function outcomeOf(grade: Grade, from = 0): { box: number; days: number } {
  const box = Math.min(LAST_BOX, { again: 0, hard: from, good: from + 1, easy: from + 2 }[grade]);
  return { box, days: grade === 'hard' ? 1 : (INTERVALS[box] ?? 0) };
}

export function applyGrade(card: Card & Partial<CardState>, grade: Grade, today: Day): CardState {
  const { box, days } = outcomeOf(grade, card.box);
  return {
    lexemeId: card.lexemeId,
    direction: card.direction,
    box,
    dueAt: daysAfter(today, days),
    lapses: (card.lapses ?? 0) + Number(grade === 'again'),
    reviews: (card.reviews ?? 0) + 1,
    lastGrade: grade,
  };
}
