import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { DIRECTIONS, type Direction } from '@/dictionary/search/search';
import { describeDirection } from '@/i18n/i18n';
import { useI18n } from '@/i18n/use-i18n';
import { openReader } from '@/state/reader-text';
import { useServices, useSettings } from '@/state/services';
import { useQuery } from '@/state/use-query';
import { IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { openEntry, type Listed } from '@/words/open-entry';
import { WordRow } from '@/words/word-row';
import { Recents } from './recents';
import { ResultsHeader } from './results-header';
import { SearchField } from './search-field';

const DEBOUNCE_MILLISECONDS = 150;

export function SearchScreen() {
  const { t } = useI18n();
  const { actions } = useServices();
  const { targetLang: language } = useSettings();
  const [text, setText] = useState('');
  const [direction, setDirection] = useState<Direction>('auto');

  // A link's query goes into the field once, and is then cleared so that the same link works again.
  const [linked] = [useLocalSearchParams().q].flat();
  const [lastLinked, setLastLinked] = useState<string>();
  if (linked !== lastLinked) {
    setLastLinked(linked);
    if (linked) setText(linked);
  }
  useEffect(() => {
    if (linked && linked !== text) router.setParams({ q: undefined });
  }, [linked, text]);

  const found = useQuery(
    useCallback(
      async (dictionary) => ({
        query: text.trim(),
        ...(await dictionary.search(text, { language, direction })),
      }),
      [text, language, direction],
    ),
    text.trim() ? DEBOUNCE_MILLISECONDS : 0,
  );

  function open(listed: Listed, query: string) {
    openEntry(listed);
    // The entry is read first, so that it does not wait behind the write.
    setTimeout(() => void actions.recordSearch(query, listed.word.id), 50);
  }

  return (
    <Screen
      tab
      title={t('appName')}
      actions={<IconButton icon="BookOpenText" label={t('reader.open')} onPress={() => openReader('')} />}
    >
      <Column padded gap="s">
        <SearchField text={text} onChange={setText} />
        <Segmented
          label={t('search.direction')}
          options={DIRECTIONS}
          value={direction}
          onChange={setDirection}
          labelOf={(option) => describeDirection(t, option, language)}
        />
      </Column>
      {found?.query ? (
        <List
          items={found.results}
          keyOf={(_, place) => place}
          topKey={found.query}
          extraData={found}
          header={<ResultsHeader {...found} onQuery={setText} onDirection={setDirection} />}
          render={(match) => <WordRow listed={match} onPress={() => open(match, found.query)} />}
        />
      ) : (
        <Recents onOpen={open} onQuery={setText} />
      )}
    </Screen>
  );
}
