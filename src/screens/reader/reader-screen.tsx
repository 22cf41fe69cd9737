import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { MAX_TEXT_LENGTH } from '@/dictionary/reader/text';
import { useI18n } from '@/i18n/use-i18n';
import { readerText } from '@/state/reader-text';
import { takeSharedText } from '@/storage/device/files';
import { IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { TextForm } from './text-form';
import { TextView } from './text-view';
import { WordList } from './word-list';

const VIEWS = ['text', 'words'] as const;

function Reader({ source }: { source: () => string }) {
  const { t } = useI18n();
  const [text, setText] = useState(source);
  const [view, setView] = useState<(typeof VIEWS)[number] | 'form'>(
    text.trim() && text.length <= MAX_TEXT_LENGTH ? 'text' : 'form',
  );

  function read(given: string) {
    setText(given);
    setView('text');
  }

  if (view === 'form')
    return (
      <Screen title={t('reader')}>
        <TextForm initial={text} onRead={read} />
      </Screen>
    );
  return (
    <Screen
      title={t('reader')}
      actions={<IconButton icon="Pencil" label={t('reader.edit')} onPress={() => setView('form')} />}
    >
      <Column padded>
        <Segmented
          label={t('reader')}
          options={VIEWS}
          value={view}
          onChange={setView}
          labelOf={(option) => t(`reader.${option}`)}
        />
      </Column>
      {view === 'text' ? <TextView text={text} /> : <WordList text={text} />}
    </Screen>
  );
}

export function ReaderScreen() {
  // Each share from another app has its own value, and so gets a fresh reader.
  const { shared } = useLocalSearchParams<{ shared?: string }>();
  return <Reader key={shared} source={shared ? takeSharedText : readerText} />;
}
