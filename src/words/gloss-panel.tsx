import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { glossAt } from '@/dictionary/reader/gloss';
import { useI18n } from '@/i18n/use-i18n';
import { isName } from '@/latvian/grammar';
import { useQuery } from '@/state/use-query';
import { IconButton } from '@/ui/button';
import { Column, Heading, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsCramped } from '@/ui/text-scale';
import { RADIUS, SPACE, useColours } from '@/ui/theme';
import { AddToDeck } from './add-to-deck';
import { ExplanationNote } from './explanation-note';
import type { Listed } from './open-entry';
import { StarButton } from './star-button';
import type { Tapped } from './tappable-text';
import { WordRow } from './word-row';

function Readings({ rows }: { rows: Listed[] }) {
  const Buttons = useIsCramped() ? Column : Row;
  return rows.map((listed) => (
    <WordRow key={listed.word.id} listed={listed}>
      <Buttons style={styles.buttons}>
        <StarButton word={listed.word} />
        <AddToDeck lexemeIds={[listed.word.id]} />
      </Buttons>
    </WordRow>
  ));
}

/** Explains a tapped word below the text, which stays in view and can be tapped again. */
export function GlossPanel({ tapped: { text, start }, onClose }: { tapped: Tapped; onClose: () => void }) {
  const { t } = useI18n();
  const { raised, outline } = useColours();
  const gloss = useQuery(useCallback((dictionary) => glossAt(dictionary, text, start), [text, start]));
  if (!gloss) return null;

  const { token, phrases, readings, explanation } = gloss;
  return (
    <View
      role="region"
      aria-label={token.text}
      aria-live="polite"
      style={[styles.panel, { backgroundColor: raised, borderColor: outline }]}
    >
      <Row style={styles.header}>
        <Column grow>
          <Text serif tone="muted" lang="lv" numberOfLines={1}>
            {token.text}
          </Text>
        </Column>
        <IconButton icon="X" label={t('close')} onPress={onClose} />
      </Row>
      <ScrollView key={token.start}>
        {explanation && <ExplanationNote explanation={explanation} />}
        <Readings
          rows={[
            ...[...phrases, ...(explanation?.parts ?? [])].map((word) => ({ word })),
            ...readings.slice(0, 1),
          ]}
        />
        <Column padded>
          {readings.length > 1 && <Heading>{t('reader.otherReadings')}</Heading>}
          {readings.length === 0 && !explanation && <Text>{t('reader.unknown')}</Text>}
          {readings.length === 0 && isName(token.text) && (
            <Text size="small" tone="muted">
              {t('reader.mayBeName')}
            </Text>
          )}
        </Column>
        <Readings rows={readings.slice(1)} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '45%',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.l,
    borderTopRightRadius: RADIUS.l,
  },
  header: { paddingHorizontal: SPACE.l, paddingRight: SPACE.s },
  buttons: { gap: 0, marginRight: -SPACE.s },
});
