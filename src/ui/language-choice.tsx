import type { Language } from '@/dictionary/languages';
import { LANGUAGE_NAMES } from '@/i18n/i18n';
import { Segmented } from './segmented';

/** Each language goes by its own name, so that its reader can find it in any interface. */
export function LanguageChoice<L extends Language>(props: {
  label: string;
  options: readonly L[];
  value: L;
  onChange: (language: L) => void;
}) {
  return (
    <Segmented
      {...props}
      labelOf={(language) => LANGUAGE_NAMES[language]}
      languageOf={(language) => language}
    />
  );
}
