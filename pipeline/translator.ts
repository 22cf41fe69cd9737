import type { Language } from '@/dictionary/languages';

export interface Translator {
  /**
   * The stored translation, or an empty string if there is none. For a lemma it is the main
   * equivalent. With `sense` (`id.key`, such as `4051.2`) it is all of that sense's equivalents.
   */
  translate(text: string, source: Language, target: Language, sense?: string): string;
}
