import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { passagesOf } from '@/dictionary/reader/text';
import { useI18n } from '@/i18n/use-i18n';
import { Column } from '@/ui/layout';
import { List } from '@/ui/list';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { GlossPanel } from '@/words/gloss-panel';
import { TappableText, type Tapped } from '@/words/tappable-text';

export function TextView({ text }: { text: string }) {
  const { t } = useI18n();
  const passages = useMemo(() => passagesOf(text), [text]);
  const [tapped, setTapped] = useState<Tapped & { passage: number }>();
  return (
    <>
      <List
        items={passages}
        keyOf={({ start }) => start}
        extraData={tapped}
        rowHeight={30 + text.length / passages.length}
        header={
          <Column padded>
            <Text size="small" tone="muted">
              {t('reader.hint')}
            </Text>
          </Column>
        }
        render={({ text: own, start: passage }) => (
          <TappableText
            size="lead"
            serif
            airy
            style={styles.passage}
            text={own || ' '}
            tapped={tapped?.passage === passage ? tapped : undefined}
            onTap={(word) => setTapped({ ...word, passage })}
          />
        )}
      />
      {tapped && <GlossPanel tapped={tapped} onClose={() => setTapped(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ passage: { paddingHorizontal: SPACE.l } });
