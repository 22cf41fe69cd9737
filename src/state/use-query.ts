import { useCallback, useEffect, useState } from 'react';
import type { Dictionary } from '@/dictionary/dictionary';
import type { Entry, Word } from '@/dictionary/word';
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

/** A one-entry cache, so that a screen can show a preloaded or already open entry in its first render. */
const lastLoadedEntry = new WeakMap<Dictionary, Entry>();

function getCachedEntry(dictionary: Dictionary, id: number): Entry | undefined {
  const entry = lastLoadedEntry.get(dictionary);
  return entry?.word.id === id ? entry : undefined;
}

export async function loadEntry(dictionary: Dictionary, id: number): Promise<Entry | null> {
  const entry = getCachedEntry(dictionary, id) ?? (await dictionary.entries([id]))[0];
  if (!entry) return null;
  lastLoadedEntry.set(dictionary, entry);
  return entry;
}

/** Returns undefined while loading, and null if the dictionary has no such `id`. */
export function useEntry(id: number): Entry | null | undefined {
  const { dictionary } = useServices();
  const entry = useQuery(useCallback(() => loadEntry(dictionary, id), [dictionary, id]));
  return entry === undefined ? getCachedEntry(dictionary, id) : entry;
}
