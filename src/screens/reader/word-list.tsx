import { useCallback } from 'react';
import { vocabularyOf } from '@/dictionary/reader/gloss';
import { useI18n } from '@/i18n/use-i18n';
import { useQuery } from '@/state/use-query';
import { useTally } from '@/state/use-study';
import { Column } from '@/ui/layout';
import { List } from '@/ui/list';
import { Notice, Spinner } from '@/ui/notice';
import { Text } from '@/ui/text';
import { AddToDeck } from '@/words/add-to-deck';
import { WordRow } from '@/words/word-row';

export function WordList({ text }: { text: string }) {
  const { t } = useI18n();
  const { mastered } = useTally();
  const vocabulary = useQuery(useCallback((dictionary) => vocabularyOf(dictionary, text), [text]));
  if (!vocabulary) return <Spinner />;
  const { words, missing } = vocabulary;
  if (words.length === 0) return <Notice icon="SearchX" title={t('reader.noWords')} />;

  const rest = words.map(({ id }) => id).filter((id) => !mastered.has(id));
  return (
    <>
      <List
        items={words}
        keyOf={({ id }) => id}
        extraData={mastered}
        header={
          <Column padded>
            <Text
              size="small"
              tone="muted"
            >{`${t('words', { count: words.length })} · ${t('mastered')}: ${words.length - rest.length}`}</Text>
            {missing.length > 0 && (
              <Text size="small" tone="muted" numberOfLines={3}>
                {t('reader.missing', { words: missing.slice(0, 40).join(', ') })}
              </Text>
            )}
          </Column>
        }
        render={(word) => (
          <WordRow listed={{ word }} note={mastered.has(word.id) ? t('mastered') : undefined} />
        )}
      />
      {rest.length > 0 && (
        <Column padded>
          <AddToDeck lexemeIds={rest} label={t('reader.addRest', { count: rest.length })} />
        </Column>
      )}
    </>
  );
}
