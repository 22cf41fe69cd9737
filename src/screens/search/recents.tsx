import { useMemo } from 'react';
import { useI18n } from '@/i18n/use-i18n';
import { useRows, useServices } from '@/state/services';
import { useWords } from '@/state/use-query';
import { newestFirst } from '@/storage/actions';
import { Button } from '@/ui/button';
import { ListHeading } from '@/ui/layout';
import { List } from '@/ui/list';
import { useToast } from '@/ui/toast';
import { WordRow } from '@/words/word-row';
import { useOpenResult } from './use-open-result';
import { Welcome } from './welcome';

export function Recents({ onQuery }: { onQuery: (query: string) => void }) {
  const { t } = useI18n();
  const { actions, user } = useServices();
  const open = useOpenResult();
  const toast = useToast();
  const recents = useRows('recents');
  const words = useWords(
    useMemo(() => newestFirst(recents, ({ at }) => at).map(({ lexemeId }) => lexemeId), [recents]),
  );
  if (recents.length === 0) return <Welcome onQuery={onQuery} />;

  const clear = () =>
    actions.clearRecents().then((undo) => undo && toast({ message: 'recents.cleared', undo }));
  return (
    words && (
      <List
        items={words}
        keyOf={({ id }) => id}
        header={
          <ListHeading title={t('recents')}>
            <Button kind="plain" label={t('clear')} onPress={clear} />
          </ListHeading>
        }
        render={(word) => (
          <WordRow
            listed={{ word }}
            onPress={(listed) =>
              open(listed, user.find('recents', { lexemeId: word.id })?.query ?? word.lemma)
            }
          />
        )}
      />
    )
  );
}
