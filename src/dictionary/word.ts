import type { Grammar } from '@/latvian/grammar';
import { TARGET_LANGUAGES, type TargetLanguage, type Texts } from './languages';

export const LABELS = [
  'colloquial',
  'slang',
  'vulgar',
  'offensive',
  'dated',
  'historical',
  'literary',
  'regional',
  'technical',
  'figurative',
  'diminutive',
] as const;
export type Label = (typeof LABELS)[number];

/** As much of a lexeme as a row of a list needs. */
export interface Word extends Grammar {
  /** Permanent: user records point to it. */
  id: number;
  /** Place in this bundle, commonest first, with unranked words last. */
  n: number;
  rank: number | null;
  ipa: string;
  /** For each sense, its equivalents in each target language. */
  translations: string[][];
}

export interface Sense {
  definition: Texts;
  example?: Texts;
  labels: Label[];
  government: string[];
}

/** An entry of Tēzaurs, under its own homonym number. A sense's number shows its nesting: 1, 1.1. */
export interface TezaursEntry {
  homonym: number;
  senses: { number: string; definition: Texts; examples: string[] }[];
}

export interface Entry {
  word: Word;
  senses: Sense[];
  related: Word[];
  tezaurs: TezaursEntry[];
}

export interface ThemeDeck {
  id: string;
  title: Texts;
  /** A lexeme's id, and the index of the sense that the deck means. */
  words: [id: number, sense: number][];
}

/** Splits a list cell at semicolons outside brackets. */
export const splitList = (text: string): string[] =>
  text
    .split(/;(?![^(]*\))/)
    .map((part) => part.trim())
    .filter(Boolean);

export const translationOf = (word: Word, language: TargetLanguage, sense = 0): string =>
  word.translations[sense]?.[TARGET_LANGUAGES.indexOf(language)] ?? '';
