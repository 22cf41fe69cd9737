import { useServices } from '@/state/services';
import { loadEntry } from '@/state/use-query';
import { openEntry, type Listed } from '@/words/open-entry';

export function useOpenResult() {
  const { actions, dictionary } = useServices();
  return async (listed: Listed, query: string) => {
    // If this preload fails, the entry screen repeats the query and reports the error.
    await loadEntry(dictionary, listed.word.id).catch(() => null);
    openEntry(listed);
    await actions.recordSearch(query, listed.word.id);
  };
}
