import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day such as 2027-03-28. It has no zone, so clock changes and flights cannot move it. */
export type Day = string;

export const dayOf = (time: Date): Day => formatISO(time, { representation: 'date' });

export const daysAfter = (day: Day, count: number): Day => dayOf(addDays(parseISO(day), count));

/** Consecutive days of study. Yesterday's streak stands until today ends. */
export function streakOf(studied: ReadonlySet<Day>, today: Day): number {
  // After a flight west, the last day of study can be tomorrow.
  let day = [1, 0, -1].map((offset) => daysAfter(today, offset)).find((each) => studied.has(each));
  let streak = 0;
  for (; day && studied.has(day); day = daysAfter(day, -1)) streak++;
  return streak;
}
