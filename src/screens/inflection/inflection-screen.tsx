import { useLocalSearchParams } from 'expo-router';
import { describeGrammar } from '@/i18n/grammar-terms';
import { useI18n } from '@/i18n/use-i18n';
import { inflects } from '@/latvian/inflection/engine';
import { useEntry } from '@/state/use-query';
import { NotFound } from '@/ui/dead-ends';
import { Screen, Scroll } from '@/ui/screen';
import { Text } from '@/ui/text';
import { InflectionTables } from '@/words/tables/inflection-tables';

export function InflectionScreen() {
  const { t } = useI18n();
  const { id, form: searched } = useLocalSearchParams<{ id: string; form?: string }>();
  const entry = useEntry(Number(id));
  if (entry === undefined) return <Screen />;
  if (!entry || !inflects(entry.word)) return <NotFound />;
  return (
    <Screen title={entry.word.lemma}>
      <Scroll gap="m">
        <Text size="small" tone="muted">
          {describeGrammar(t, entry.word)}
        </Text>
        <InflectionTables word={entry.word} isMarked={({ form }) => form === searched} />
        <Text size="small" tone="muted">
          {t('table.hint')}
        </Text>
      </Scroll>
    </Screen>
  );
}
