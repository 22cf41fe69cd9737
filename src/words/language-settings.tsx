import { LANGUAGES, TARGET_LANGUAGES } from '@/dictionary/languages';
import { useI18n } from '@/i18n/use-i18n';
import { useServices, useSettings } from '@/state/services';
import { LanguageChoice } from '@/ui/language-choice';
import { Section } from '@/ui/layout';

const CHOICES = [
  ['uiLang', LANGUAGES],
  ['targetLang', TARGET_LANGUAGES],
] as const;

export function LanguageSettings() {
  const { t } = useI18n();
  const { changeSettings } = useServices().actions;
  const settings = useSettings();
  return CHOICES.map(([name, options]) => (
    <Section key={name} title={t(`settings.${name}`)}>
      <LanguageChoice
        label={t(`settings.${name}`)}
        options={options}
        value={settings[name]}
        onChange={(language) => changeSettings({ [name]: language })}
      />
    </Section>
  ));
}
