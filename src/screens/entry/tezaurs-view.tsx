import type { Language } from '@/dictionary/languages';
import type { TezaursEntry } from '@/dictionary/word';
import { useI18n } from '@/i18n/use-i18n';
import { Column, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TappableText, type Tapping } from '@/words/tappable-text';

/** Tēzaurs's own senses, which stay apart from the machine-written ones. */
export function TezaursView({
  lemma,
  entries,
  language,
  ...tapping
}: Tapping & { lemma: string; entries: TezaursEntry[]; language: Language }) {
  const { t } = useI18n();
  return (
    <Section title={t('entry.tezaurs')}>
      {entries.map(({ homonym, senses }, place) => (
        <Column key={place} gap="s">
          {entries.length > 1 && <Text serif strong lang="lv">{`${lemma} (${homonym})`}</Text>}
          {senses.map(({ number, definition, examples }) => (
            <Column key={number}>
              <TappableText text={`${number}. ${definition.lv}`} {...tapping} />
              {language !== 'lv' && definition[language] !== '' && (
                <Text
                  tone="muted"
                  lang={language}
                >{`${definition[language]} (${t('entry.machineTranslated')})`}</Text>
              )}
              {examples.map((example) => (
                <TappableText key={example} serif tone="muted" text={example} {...tapping} />
              ))}
            </Column>
          ))}
        </Column>
      ))}
      <Text size="small" tone="muted">
        Tēzaurs.lv · AiLab · CC BY-SA 4.0
      </Text>
    </Section>
  );
}
