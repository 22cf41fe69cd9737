import { LANGUAGES } from '@/dictionary/languages';
import { DAILY_NEW, type Row, type Settings } from './records';

/** Settings for a first launch, from the device's languages in order of preference. */
export function defaultSettings(deviceLanguages: (string | null)[]): Settings {
  const [uiLang = 'en'] = deviceLanguages.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return {
    uiLang,
    targetLang: uiLang === 'lv' ? 'en' : uiLang,
    theme: 'system',
    dailyNew: DAILY_NEW.usual,
    cardDirection: 'lvToX',
    dataVersion: '',
  };
}

export const settingsFrom = (rows: readonly Row<'settings'>[], defaults: Settings): Settings => ({
  ...defaults,
  ...Object.fromEntries(rows.map(({ name, value }) => [name, value])),
});
