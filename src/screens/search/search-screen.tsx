import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { DIRECTIONS, type Direction } from '@/dictionary/search/search';
import { describeDirection } from '@/i18n/i18n';
import { useI18n } from '@/i18n/use-i18n';
import { openReader } from '@/state/reader-text';
import { useSettings } from '@/state/services';
import { IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { Results } from './results';
import { SearchField } from './search-field';

export function SearchScreen() {
  const { t } = useI18n();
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
      <Results text={text} direction={direction} onQuery={setText} onDirection={setDirection} />
    </Screen>
  );
}
