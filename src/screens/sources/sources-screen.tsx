import { useI18n } from '@/i18n/use-i18n';
import { useServices } from '@/state/services';
import { Column, Section } from '@/ui/layout';
import { Screen, Scroll } from '@/ui/screen';
import { Text } from '@/ui/text';

const AILAB = 'AiLab, IMCS, University of Latvia';
const SHARE_ALIKE = 'CC BY-SA 4.0';

export function SourcesScreen() {
  const { t } = useI18n();
  const { version, words, senses, tezaurs, frequencies } = useServices().dictionary.about;
  const sources = [
    ...(tezaurs ? [[tezaurs, t('sources.tezaursExport'), `Spektors et al., ${AILAB} · ${SHARE_ALIKE}`]] : []),
    ...(frequencies
      ? [
          [
            'Latvian Word Frequency Dataset',
            t('sources.ranks'),
            `Grasmanis, Valkovska, Levāne-Petrova · ${frequencies} · ${SHARE_ALIKE}`,
          ],
        ]
      : []),
    ['Tēzaurs.lv', t('sources.grammar'), `${AILAB} · ${SHARE_ALIKE}`],
    ['Balanced Corpus of Modern Latvian (LVK2022)', t('sources.ranks'), AILAB],
    ['Latvian Treebank', t('sources.treebank'), `${AILAB} · ${SHARE_ALIKE}`],
    ['OpenSubtitles 2018', t('sources.spoken'), `hermitdave/FrequencyWords · ${SHARE_ALIKE}`],
  ];
  return (
    <Screen title={t('sources')}>
      <Scroll>
        <Section title={t('sources.version')}>
          <Text selectable strong>
            {version}
          </Text>
          <Text>{t('sources.size', { words, senses })}</Text>
        </Section>
        <Section title={t('sources.texts')}>
          <Text>{t('sources.texts.text')}</Text>
        </Section>
        <Section title={t('sources.data')}>
          {sources.map(([name, use, credit], place) => (
            <Column key={place}>
              <Text strong lang="en">
                {name}
              </Text>
              <Text>{use}</Text>
              <Text size="small" tone="muted" lang="en">
                {credit}
              </Text>
            </Column>
          ))}
        </Section>
        <Section title={t('sources.licences')}>
          <Text>{t('sources.licences.text')}</Text>
          <Text selectable size="small" tone="muted">
            creativecommons.org/licenses/by-sa/4.0
          </Text>
        </Section>
        <Section title={t('sources.privacy')}>
          <Text>{t('sources.privacy.text')}</Text>
        </Section>
      </Scroll>
    </Screen>
  );
}
