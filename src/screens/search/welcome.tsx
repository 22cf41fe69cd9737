import { useI18n } from '@/i18n/use-i18n';
import { openReader } from '@/state/reader-text';
import { useSettings } from '@/state/services';
import { Button } from '@/ui/button';
import { Column, Row, Rule, Section } from '@/ui/layout';
import { Scroll } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Touch } from '@/ui/touch';
import { LanguageSettings } from '@/words/language-settings';

const TICKET = { en: 'ticket', ru: 'билет', uk: 'квиток', lt: 'bilietas' };

/** The first launch: searches that show what the app can do, and the choice of languages. */
export function Welcome({ onQuery }: { onQuery: (query: string) => void }) {
  const { t } = useI18n();
  const { targetLang } = useSettings();
  const samples = [
    ['gāju', 'lv', 'welcome.form'],
    ['udens', 'lv', 'welcome.plain'],
    [TICKET[targetLang], targetLang, 'welcome.translation'],
    ['cik tas maksā', 'lv', 'welcome.phrase'],
  ] as const;
  return (
    <Scroll gap="l">
      <Section title={t('welcome.try')}>
        <Column>
          {samples.map(([query, language, hint]) => (
            <Column key={hint}>
              <Touch onPress={() => onQuery(query)}>
                <Row wrap style={{ justifyContent: 'space-between', rowGap: 0 }}>
                  <Text size="lead" serif strong lang={language}>
                    {query}
                  </Text>
                  <Text size="small" tone="muted">
                    {t(hint)}
                  </Text>
                </Row>
              </Touch>
              <Rule />
            </Column>
          ))}
        </Column>
      </Section>
      <Button icon="BookOpenText" label={t('reader.open')} onPress={() => openReader('')} />
      <LanguageSettings />
    </Scroll>
  );
}
