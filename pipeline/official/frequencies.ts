import { statSync } from 'node:fs';
import type { PartOfSpeech } from '@/latvian/grammar';
import { InputError, type Report } from '../faults';
import type { Lexeme } from '../lexicon/entries';
import type { Lexicon } from '../lexicon/lexicon';
import { readLines } from '../tsv';

export interface FrequentWord {
  lemma: string;
  pos: PartOfSpeech;
}

const PARTS = new Map<string, PartOfSpeech>(
  Object.entries({
    n: 'noun',
    v: 'verb',
    a: 'adj',
    r: 'adv',
    p: 'pron',
    m: 'num',
    s: 'prep',
    c: 'conj',
    q: 'part',
    i: 'interj',
    y: 'other',
    x: 'other',
  } as const),
);
const MAX_BYTES = 20_000_000;

const isNumber = (text = '') => /^\d*[.,]?\d+(?:e[-+]?\d+)?$/i.test(text);

/** Reads the CLARIN list by position: lemma, part of speech, occurrences. Row order is the rank. */
export function readFrequencies(file: string, report: Report): FrequentWord[] {
  const refusal = `${file} is not the frequency list`;
  if (statSync(file).size > MAX_BYTES) throw new InputError(`${refusal}: it is over 20 MB`);
  const lines = readLines(file);
  if (!isNumber(lines[0]?.cells[2])) lines.shift();
  const rows = lines.map(({ line, cells: [lemma, code = '', count] }) => {
    const pos = PARTS.get(code.toLowerCase());
    return { line, word: lemma && pos && isNumber(count) ? { lemma, pos } : undefined };
  });
  const words = rows.flatMap(({ word }) => word ?? []);
  const shape = 'a lemma, a part-of-speech letter and a number, separated by tabs';
  if (words.length <= rows.length / 2) throw new InputError(`${refusal}: its rows are not ${shape}`);
  for (const { line, word } of rows) if (!word) report({ file, line }, `the row is not ${shape}`);
  return words;
}

/** Makes a function that finds our commonest lexeme for a row, with the same capitals if there is one. */
export function lexemeFinder(lexemes: Lexeme[]): (word: FrequentWord) => Lexeme | undefined {
  const keyOf = ({ lemma, pos }: FrequentWord) => `${lemma.toLowerCase()} ${pos}`;
  const homonyms = Map.groupBy(lexemes, keyOf);
  return (word) => {
    const found = homonyms.get(keyOf(word));
    return found?.find(({ lemma }) => lemma === word.lemma) ?? found?.[0];
  };
}

/**
 * Listed words trade ranks among themselves, so the others keep their places. An unranked word on
 * the list goes in ahead of the next listed one, and the last ranked word makes room for it.
 */
export function rerank(lexicon: Lexicon, list: FrequentWord[]): Lexicon {
  const listed = new Set(list.map(lexemeFinder(lexicon.lexemes)).filter((lexeme) => lexeme !== undefined));
  const ranked = new Set(lexicon.lexemes.slice(0, lexicon.ranked));
  const runs: Lexeme[][] = [[]];
  for (const lexeme of listed) {
    runs.at(-1)?.push(lexeme);
    if (ranked.has(lexeme)) runs.push([]);
  }
  const tail = runs.pop() ?? [];
  runs.at(-1)?.push(...tail);
  let next = 0;
  const order = [...ranked].flatMap((lexeme) => (listed.has(lexeme) ? (runs[next++] ?? []) : lexeme));
  return { ...lexicon, lexemes: [...new Set([...order, ...tail, ...lexicon.lexemes])] };
}
