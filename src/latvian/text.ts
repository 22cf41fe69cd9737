const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const EDGES = /^[^\p{L}\p{N}%_]+|(?<=[\p{L}\p{N}%_])[^\p{L}\p{N}%_]+$/gu;
const ALREADY_CLEAN = /^[a-zāčēģīķļņšūžа-я]*$/;

/**
 * Text as it is compared: composed, lower-case, and free of what rides along with a copied word.
 * Grave, acute and tilde are the stress marks of Russian, Ukrainian and Lithuanian textbooks.
 */
export function clean(text: string): string {
  if (ALREADY_CLEAN.test(text)) return text;
  return text
    .normalize('NFD')
    .replace(INVISIBLE, '')
    .replace(/[\u0300\u0301\u0303]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[’‘ʼ`´′]/g, "'")
    .replace(/[\u2010-\u2013]/g, '-')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(EDGES, '');
}

const MARKED = 'āčēģīķļņōŗšūžąęėįųё';
const PLAIN = 'acegiklnorsuzaeeiuе';
const MARKED_LETTER = new RegExp(`[${MARKED}]`, 'g');
const unmark = (letter: string) => PLAIN.charAt(MARKED.indexOf(letter));

/** Strips diacritics from cleaned text, letter for letter. Keeps й, ї and ґ: мой is not мои. */
export const fold = (cleaned: string): string => cleaned.replace(MARKED_LETTER, unmark);

/** Removes spaces and hyphens, which writers often omit or add: u.c., epasts, darba devējs. */
export const removeSeparators = (text: string): string => text.replace(/[ -]/g, '');

export const isCyrillic = (text: string): boolean => /[\u0400-\u04ff]/.test(text);

/** A word, with its inner hyphens and apostrophes: e-pasts, п'ять. */
export const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\u00ad\u200b]*(?:[-'’][\p{L}\p{N}\p{M}\u00ad\u200b]+)*/gu;

export const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

/** Like `wordsOf`, except that a one-word `query` is returned intact, so "m%" does not match "m". */
export function tokenizeQuery(query: string): string[] {
  const words = wordsOf(query);
  return words.length > 1 ? words : [query];
}

const KEYBOARD: Record<string, string> = {
  aa: 'ā',
  ee: 'ē',
  ii: 'ī',
  uu: 'ū',
  ch: 'č',
  sh: 'š',
  zh: 'ž',
  gj: 'ģ',
  kj: 'ķ',
  lj: 'ļ',
  nj: 'ņ',
};
const KEYBOARD_PAIR = new RegExp(Object.keys(KEYBOARD).join('|'), 'g');

/** Reads Latvian as people type it without its letters: maaja, shodien. */
export const fromKeyboardSpelling = (cleaned: string): string =>
  cleaned.replace(KEYBOARD_PAIR, (pair) => KEYBOARD[pair] ?? pair);
