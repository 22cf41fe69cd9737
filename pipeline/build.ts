import { basename } from 'node:path';
import { byLanguage, TARGET_LANGUAGES } from '@/dictionary/languages';
import type { Meta } from '@/dictionary/schema';
import { translationOf } from '@/dictionary/word';
import { affixesOf } from '@/latvian/inflection/candidate-stems';
import { toBundleWords } from './bundle/content';
import { findRelatives } from './bundle/relatives';
import { indexWords } from './bundle/terms';
import { writeBundle } from './bundle/write';
import type { Report } from './faults';
import type { Lexicon } from './lexicon/lexicon';
import { readFrequencies, rerank } from './official/frequencies';
import { matchTezaurs } from './official/tezaurs-match';
import { readTezaurs } from './official/tezaurs-file';
import type { Translator } from './translator';

export type Progress = (step: string, fraction: number) => void;

export interface Build {
  lexicon: Lexicon;
  translator: Translator;
  out: string;
  tezaurs?: string | null;
  frequencies?: string | null;
  report: Report;
  progress: Progress;
}

/** Turns the lexicon, and any official exports, into the SQLite bundle. Returns its version. */
export async function buildBundle({
  translator,
  out,
  tezaurs,
  frequencies,
  report,
  progress,
  ...input
}: Build): Promise<string> {
  const lexicon = frequencies ? rerank(input.lexicon, readFrequencies(frequencies, report)) : input.lexicon;
  const lemmas = new Set(lexicon.lexemes.map(({ lemma }) => lemma));
  const official = tezaurs
    ? await readTezaurs(tezaurs, lemmas, report, (fraction) => progress('Reading Tēzaurs', fraction))
    : undefined;

  progress('Translating', 0.3);
  const words = toBundleWords(lexicon, translator, matchTezaurs(lexicon.lexemes, official?.entries ?? []));
  const relatives = findRelatives(words);

  progress('Indexing', 0.45);
  const meta: Omit<Meta, 'about'> = {
    affixes: affixesOf(words),
    catalogue: {
      ids: words.map(({ id }) => id),
      ranked: lexicon.ranked,
      untranslated: byLanguage(TARGET_LANGUAGES, (language) =>
        words.filter((word) => !translationOf(word, language)).map(({ id }) => id),
      ),
      decks: lexicon.decks.map(({ id, title, words: own }) => ({ id, title, words: own })),
    },
  };
  const { terms, busyPrefixes, vocabulary } = indexWords(words, meta.affixes);

  progress('Writing', 0.8);
  const json = JSON.stringify;
  const termRows = (rows: typeof terms) => rows.map(([kind, key, postings]) => [kind, key, postings.join()]);
  return writeBundle(
    out,
    {
      meta: Object.entries(meta).map(([key, value]) => [key, json(value)]),
      word: words.map((w) => [
        w.n,
        w.id,
        w.rank,
        w.lemma,
        w.pos,
        w.paradigm,
        w.gender ?? null,
        w.stems ?? null,
        w.lacks ?? null,
        w.ipa,
        json(w.translations),
      ]),
      entry: words.map((word) => [word.n, json(word.senses), json(relatives.get(word)), json(word.tezaurs)]),
      term: termRows(terms),
      busy_prefix: termRows(busyPrefixes),
      vocabulary,
    },
    {
      words: words.length,
      senses: words.reduce((sum, word) => sum + word.senses.length, 0),
      tezaurs: official?.edition ?? null,
      frequencies: frequencies ? basename(frequencies) : null,
    },
  );
}
