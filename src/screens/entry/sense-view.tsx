import { StyleSheet } from 'react-native';
import { TARGET_LANGUAGES, type Language } from '@/dictionary/languages';
import { translationOf, type Sense, type Word } from '@/dictionary/word';
import { describeGovernment } from '@/i18n/grammar-terms';
import { useI18n } from '@/i18n/use-i18n';
import { useSettings } from '@/state/services';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACE, useColours } from '@/ui/theme';
import { TappableText, type Tapping } from '@/words/tappable-text';

interface Props extends Tapping {
  word: Word;
  sense: Sense;
  index: number;
  /** Of the definition. */
  language: Language;
}

export function SenseView({
  word,
  sense: { definition, example, labels, government },
  index,
  language,
  ...tapping
}: Props) {
  const { t } = useI18n();
  const { targetLang } = useSettings();
  const { rule } = useColours();
  const notes = [
    ...labels.map((label) => t(`label.${label}`)),
    ...government.map((pattern) => describeGovernment(t, word.lemma, pattern)),
  ];
  return (
    <Row gap="m" style={styles.sense}>
      {word.translations.length > 1 && (
        <Text size="title" serif tone="accent">
          {index + 1}
        </Text>
      )}
      <Column grow gap="s">
        <Column>
          <Text size="title" strong selectable lang={targetLang}>
            {translationOf(word, targetLang, index) || '—'}
          </Text>
          {notes.length > 0 && (
            <Text size="small" strong tone="accent">
              {notes.join(' · ')}
            </Text>
          )}
        </Column>
        {language === 'lv' ? (
          <TappableText text={definition.lv} {...tapping} />
        ) : (
          <Text lang={language}>{definition[language] || '—'}</Text>
        )}
        {example && (
          <Column style={[styles.example, { borderColor: rule }]}>
            <TappableText serif text={example.lv} {...tapping} />
            <Text tone="muted" lang={targetLang}>
              {example[targetLang]}
            </Text>
          </Column>
        )}
        <Column>
          {TARGET_LANGUAGES.filter((other) => other !== targetLang).map((other) => (
            <Text key={other} size="small" strong tone="muted">
              {`${other.toUpperCase()}  `}
              <Text size="small" lang={other}>
                {translationOf(word, other, index) || '—'}
              </Text>
            </Text>
          ))}
          <Text size="small" tone="muted">
            {t('entry.machineTranslated')}
          </Text>
        </Column>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  sense: { alignItems: 'flex-start' },
  example: { paddingLeft: SPACE.m, borderLeftWidth: 2 },
});
