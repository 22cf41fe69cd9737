import { router } from 'expo-router';
import type { Match } from '@/dictionary/search/match';

/** A word in a list, with the reason that it is there if it came from a search. */
export type Listed = Pick<Match, 'word'> & Partial<Match>;

/** The entry passes the searched form on to its table, which marks it. */
export function openEntry({ word, match, forms }: Listed): void {
  const form = match === 'form' ? forms?.[0]?.form : undefined;
  router.push({ pathname: '/entry/[id]', params: { id: word.id, ...(form && { form }) } });
}
