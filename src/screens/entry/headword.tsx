import type { Word } from '@/dictionary/word';
import { describeGrammar, principalParts } from '@/i18n/grammar-terms';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function Headword({ word }: { word: Word }) {
  const { t } = useI18n();
  const parts = principalParts(word);
  return (
    <Column>
      <Text
        role="heading"
        size={word.lemma.length > 15 ? 'title' : 'display'}
        serif
        strong
        selectable
        lang="lv"
      >
        {word.lemma}
      </Text>
      <Row gap="xs">
        <Text size="lead" tone="muted" testID="ipa">{`[${word.ipa}]`}</Text>
        <IconButton disabled icon="VolumeX" label={t('entry.audio')} />
      </Row>
      <Text size="small" tone="muted">
        {describeGrammar(t, word) + (word.rank ? `\u00a0· ${t('entry.rank', { rank: word.rank })}` : '')}
      </Text>
      {parts !== '' && (
        <Text serif lang="lv">
          {parts}
        </Text>
      )}
    </Column>
  );
}
