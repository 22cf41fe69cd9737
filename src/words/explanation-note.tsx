import type { Explanation } from '@/dictionary/derivation/explain';
import { describeForms } from '@/i18n/grammar-terms';
import { useI18n } from '@/i18n/use-i18n';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Prevents a line break after a suffix's leading hyphen. */
const WORD_JOINER = '\u2060';

/** Heads the rows of a word's parts, and says plainly that they are a guess. */
export function ExplanationNote({
  explanation: { lemma, forms, prefixes, parts, suffix },
}: {
  explanation: Explanation;
}) {
  const { t } = useI18n();
  const before = prefixes.map(({ kind, text }) => [`${text}-`, t(`affix.${kind}`)]);
  const after = suffix ? [[`-${WORD_JOINER}${suffix.text}`, t(`affix.${suffix.kind}`)]] : [];
  const pieces = [...before, ...parts.map((part) => [part.lemma]), ...after];
  return (
    <Column padded gap="xs">
      <Text size="small" strong tone="caution">
        {t('search.notInDictionary')}
      </Text>
      <Text size="lead" serif lang="lv">{`${lemma} = ${pieces.map(([text]) => text).join(' + ')}`}</Text>
      {[...before, ...after].map(([text, hint]) => (
        <Text key={text} size="small" tone="muted">{`${text}  ${hint}`}</Text>
      ))}
      {forms.every(({ form }) => form !== lemma) && (
        <Text size="small" tone="accent">
          {describeForms(t, forms, lemma)}
        </Text>
      )}
    </Column>
  );
}
