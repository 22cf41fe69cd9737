import { writtenInCyrillic, type Language } from '@/dictionary/languages';
import { isCyrillic } from '@/latvian/text';

const FOREIGN_LETTERS: Partial<Record<Language, [RegExp, string]>> = {
  ru: [/[іїєґ]/i, 'Ukrainian'],
  uk: [/[ыэъё]/i, 'Russian'],
  lv: [/[ąęėįų]/i, 'Lithuanian'],
};
const MIXED_WORD = /\p{Script=Cyrillic}\p{Script=Latin}|\p{Script=Latin}\p{Script=Cyrillic}/u;

/** What is wrong with a cell that should hold text in this language. A Cyrillic text may quote a Latvian word. */
export function textFault(text: string, language: Language): string | undefined {
  if (!text) return 'is empty';
  if (isCyrillic(text) !== writtenInCyrillic(language)) return 'is in the wrong script';
  if (MIXED_WORD.test(text)) return 'mixes Latin and Cyrillic letters in one word';
  if (/^[=+@-]/.test(text)) return 'begins like a spreadsheet formula';
  if (text.includes('\u0301')) return 'has a stress mark';
  const [letters, owner] = FOREIGN_LETTERS[language] ?? [];
  const letter = letters?.exec(text)?.[0];
  return letter && `has the ${owner} letter ${letter}`;
}
