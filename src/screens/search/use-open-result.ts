import { useServices } from '@/state/services';
import { openEntry, type Listed } from '@/words/open-entry';

export function useOpenResult() {
  const { actions } = useServices();
  return (listed: Listed, query: string) => {
    openEntry(listed);
    void actions.recordSearch(query, listed.word.id);
  };
}
