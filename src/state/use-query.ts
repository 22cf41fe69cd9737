import { useCallback, useEffect, useState } from 'react';
import type { Dictionary } from '@/dictionary/dictionary';
import type { Word } from '@/dictionary/word';
import { useServices } from './services';

/**
 * The answer to the latest query, or to the one before while that runs. A slow answer to an old
 * query is dropped, and a failure goes to the screen's error boundary.
 */
export function useQuery<T>(query: (dictionary: Dictionary) => Promise<T>, delay = 0): T | undefined {
  const { dictionary } = useServices();
  const [outcome, setOutcome] = useState<{ value?: T; error?: unknown }>({});

  useEffect(() => {
    let current = true;
    const run = () =>
      query(dictionary).then(
        (value) => current && setOutcome({ value }),
        (error: unknown) => current && setOutcome({ error }),
      );
    const timer = delay > 0 ? setTimeout(run, delay) : void run();
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [dictionary, query, delay]);

  if (outcome.error) throw outcome.error;
  return outcome.value;
}

export const useWords = (ids: readonly number[]): Word[] | undefined =>
  useQuery(useCallback((dictionary) => dictionary.words(ids), [ids]));

/** The entry, or null if the dictionary has no such id. */
export const useEntry = (id: number) =>
  useQuery(useCallback(async (dictionary) => (await dictionary.entries([id]))[0] ?? null, [id]));
