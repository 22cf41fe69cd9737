export const TARGET_LANGUAGES = ['en', 'ru', 'uk', 'lt'] as const;
export const LANGUAGES = ['lv', ...TARGET_LANGUAGES] as const;

export type TargetLanguage = (typeof TARGET_LANGUAGES)[number];
export type Language = (typeof LANGUAGES)[number];

/** One text in all five languages. A missing translation is empty. */
export type Texts = Record<Language, string>;

export const writtenInCyrillic = (language: Language): boolean => language === 'ru' || language === 'uk';

export function byLanguage<L extends Language, T>(
  languages: readonly L[],
  valueOf: (language: L, index: number) => T,
) {
  return Object.fromEntries(
    languages.map((language, index) => [language, valueOf(language, index)]),
  ) as Record<L, T>;
}
