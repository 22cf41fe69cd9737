import { WORD } from '@/latvian/text';

export const MAX_TEXT_LENGTH = 100_000;
const PASSAGE_LENGTH = 600;

export interface Token {
  text: string;
  start: number;
  end: number;
}

/** A stretch of the text that is drawn as one row of a list. */
export interface Passage {
  text: string;
  start: number;
}

/** The words of a text. Numbers are not words. */
export const tokensOf = (text: string): Token[] =>
  [...text.matchAll(WORD)]
    .filter(([word]) => /\p{L}/u.test(word))
    .map(({ 0: word, index }) => ({ text: word, start: index, end: index + word.length }));

/** Where to end a passage: at a line's end, or failing that a sentence's, or failing that a word's. */
function passageLength(window: string): number {
  const lineEnd = window.indexOf('\n');
  if (lineEnd >= 0) return lineEnd + 1;
  if (window.length < PASSAGE_LENGTH) return window.length;
  const sentenceEnd = [...window.matchAll(/[.!?] (?=\p{Lu})/gu)].at(-1);
  return sentenceEnd ? sentenceEnd.index + 2 : window.lastIndexOf(' ') + 1 || window.length;
}

/** Splits a text into its lines, and a long line further, so that only what is on screen is drawn. */
export function passagesOf(text: string): Passage[] {
  const passages: Passage[] = [];
  for (let start = 0; start < text.length;) {
    const end = start + passageLength(text.slice(start, start + PASSAGE_LENGTH));
    passages.push({ text: text.slice(start, end).trimEnd(), start });
    start = end;
  }
  return passages;
}
