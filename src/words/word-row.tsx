import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { translationOf } from '@/dictionary/word';
import { describeClass, describeForce, describeForms } from '@/i18n/grammar-terms';
import type { Translate } from '@/i18n/i18n';
import { useI18n } from '@/i18n/use-i18n';
import { useSettings } from '@/state/services';
import { Text } from '@/ui/text';
import { SPACE, useColours } from '@/ui/theme';
import { Touch } from '@/ui/touch';
import { openEntry, type Listed } from './open-entry';

function describeReading(t: Translate, { word, match, forms = [], completion }: Listed): string | undefined {
  const [first] = forms;
  if (completion) return `${completion.form} — ${describeForms(t, [completion], word.lemma)}`;
  return match === 'form' && first ? `${first.form} — ${describeForms(t, forms, word.lemma)}` : undefined;
}

interface Props {
  listed: Listed;
  sense?: number;
  /** Stands in place of the part of speech and rank. */
  note?: string;
  onPress?: (listed: Listed) => void;
  children?: ReactNode;
}

/** A word with its translation. Children are buttons at the row's end. */
export function WordRow({ listed, sense = listed.via?.sense, note, onPress = openEntry, children }: Props) {
  const { t } = useI18n();
  const { targetLang } = useSettings();
  const { word, via, forms = [], completion } = listed;
  const reading = describeReading(t, listed);
  const force = describeForce(t, completion ? [completion] : forms);
  return (
    <View testID="word-row" style={[styles.row, { borderColor: useColours().rule }]}>
      <Touch onPress={() => onPress(listed)} style={styles.main}>
        <View style={styles.head}>
          <Text testID="lemma" size="lead" serif strong lang="lv">
            {word.lemma}
          </Text>
          <Text size="small" tone="muted">
            {note ?? describeClass(t, word) + (word.rank ? ` · ${t('word.rank', { rank: word.rank })}` : '')}
          </Text>
        </View>
        <Text lang={targetLang}>
          {force && <Text strong tone="accent">{`${force} + `}</Text>}
          {translationOf(word, targetLang, sense) || '—'}
        </Text>
        {reading && (
          <Text size="small" tone="accent">
            {reading}
          </Text>
        )}
        {via && (via.language !== targetLang || via.sense > 0) && (
          <Text size="small" tone="accent">
            {`${t(`language.${via.language}`)}${via.sense > 0 ? `, ${t('search.sense', { number: via.sense + 1 })}` : ''}: `}
            <Text size="small" strong tone="accent" lang={via.language}>
              {via.text}
            </Text>
          </Text>
        )}
      </Touch>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: SPACE.l, borderBottomWidth: 1 },
  main: { flex: 1, paddingVertical: SPACE.s + 2 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
});
