import { spellingsOf, withoutLeadingWord } from '@/dictionary/equivalents';
import { byLanguage, LANGUAGES, TARGET_LANGUAGES } from '@/dictionary/languages';
import {
  KIND,
  MAX_EQUIVALENTS,
  MAX_RESULTS,
  placeOfEquivalent,
  posting,
  wordOfPosting,
} from '@/dictionary/schema';
import { stemsOfLemma } from '@/dictionary/search/foreign-stems';
import { matchCandidates, probesFor } from '@/dictionary/search/latvian-words';
import { phraseKeys } from '@/dictionary/search/phrases';
import { mainTranslationFirst, translationKey } from '@/dictionary/search/translations';
import { likeliestFirst } from '@/dictionary/reader/likelihood';
import { splitList, translationOf, type Word } from '@/dictionary/word';
import { createStemmer, type Affixes } from '@/latvian/inflection/candidate-stems';
import { stemsOf } from '@/latvian/inflection/engine';
import { clean, fold, removeSeparators, wordsOf } from '@/latvian/text';

type TermRow = [kind: number, key: string, postings: number[]];

/** A prefix with more postings under it than this has its best ones stored. */
const LONGEST_SCAN = 200;
const SEARCHED_BY_PREFIX: number[] = [
  KIND.lemma,
  KIND.typedLemma,
  KIND.stem,
  ...TARGET_LANGUAGES.map((language) => KIND[language].whole),
];

/** The best posting of each word, for as many words as a search can show. */
function bestOf(postings: number[]): number[] {
  const seen = new Set<number>();
  return postings
    .sort(mainTranslationFirst)
    .filter(
      (packed) =>
        seen.size < MAX_RESULTS && !seen.has(wordOfPosting(packed)) && seen.add(wordOfPosting(packed)),
    );
}

/** Returns the rows sorted by key, because SQLite inserts fastest in primary-key order. */
function buildTermRows(kind: number, postingsByKey: Map<string, number[]>): TermRow[] {
  // Stem and phrase lookups filter their postings afterwards, so the Latvian indexes are never truncated.
  const isLatvianIndex = kind <= KIND.inPhrase;
  return [...postingsByKey.keys()].sort().map((key) => {
    const postings = postingsByKey.get(key) ?? [];
    return [kind, key, isLatvianIndex || postings.length === 1 ? postings : bestOf(postings)];
  });
}

/** All `rows` must have the same kind. */
function busyPrefixes(rows: TermRow[], length = 1): TermRow[] {
  const groups = Map.groupBy(
    rows.filter(([, key]) => key.length >= length),
    ([, key]) => key.slice(0, length),
  );
  return [...groups.values()].flatMap((group): TermRow[] => {
    const [first] = group;
    const postings = group.flatMap((row) => row[2]);
    if (!first || postings.length <= LONGEST_SCAN) return [];
    return [[first[0], first[1].slice(0, length), bestOf(postings)], ...busyPrefixes(group, length + 1)];
  });
}

/** Builds every index that search reads. Words must be in the order of their `n`. */
export function indexWords(words: Word[], affixes: Affixes) {
  const postingsByKind = new Map<number, Map<string, number[]>>();
  const vocabulary = byLanguage(LANGUAGES, () => new Set<string>());
  function add(kind: number, key: string, packed: number) {
    const postingsByKey = postingsByKind.get(kind) ?? new Map<string, number[]>();
    postingsByKind.set(kind, postingsByKey);
    const postings = postingsByKey.get(key);
    if (postings) postings.push(packed);
    else if (key) postingsByKey.set(key, [packed]);
  }

  function addTranslations(word: Word) {
    for (const language of TARGET_LANGUAGES) {
      const equivalents = word.translations.flatMap((_, sense) =>
        splitList(translationOf(word, language, sense))
          .slice(0, MAX_EQUIVALENTS)
          .map((text, index) => ({ text, packed: posting(word.n, placeOfEquivalent(sense, index)) })),
      );
      for (const { text, packed } of equivalents) {
        for (const spelling of spellingsOf(text)) {
          const key = translationKey(spelling, language);
          const parts = wordsOf(key);
          add(KIND[language].whole, key, packed);
          if (parts.length > 1) {
            for (const part of parts) add(KIND[language].inner, part, packed);
          } else {
            vocabulary[language].add(withoutLeadingWord(spelling));
            for (const stem of stemsOfLemma(withoutLeadingWord(spelling), language))
              add(KIND[language].stem, stem, packed);
          }
        }
      }
    }
  }

  for (const word of words) {
    vocabulary.lv.add(word.lemma);
    add(KIND.typedLemma, clean(word.lemma), posting(word.n));
    const foldedLemma = fold(clean(word.lemma));
    for (const key of new Set([foldedLemma, removeSeparators(foldedLemma)]))
      add(KIND.lemma, key, posting(word.n));
    for (const stem of stemsOf(word)) add(KIND.stem, stem, posting(word.n));
    addTranslations(word);
  }

  const stemmer = createStemmer(affixes);
  for (const phrase of words.filter(({ lemma, paradigm }) => lemma.includes(' ') && paradigm !== 'abbr')) {
    for (const [place, part] of wordsOf(clean(phrase.lemma)).entries()) {
      const found = probesFor(stemmer, part).flatMap(
        ([kind, key]) => postingsByKind.get(kind)?.get(key) ?? [],
      );
      const candidates = [...new Set(found)].flatMap((packed) => words[wordOfPosting(packed) - 1] ?? []);
      const readings = likeliestFirst(matchCandidates(candidates, part), part).slice(0, 1);
      for (const key of phraseKeys(part, readings)) add(KIND.inPhrase, key, posting(phrase.n, place));
    }
  }

  const indexes = [...postingsByKind]
    .sort(([a], [b]) => a - b)
    .map(([kind, postingsByKey]) => ({ kind, rows: buildTermRows(kind, postingsByKey) }));
  return {
    terms: indexes.flatMap(({ rows }) => rows),
    busyPrefixes: indexes
      .filter(({ kind }) => SEARCHED_BY_PREFIX.includes(kind))
      .flatMap(({ rows }) => busyPrefixes(rows)),
    vocabulary: LANGUAGES.flatMap((language) =>
      [...Map.groupBy(vocabulary[language], (text) => text.length)].map(([length, texts]) => [
        language,
        length,
        texts.join(''),
      ]),
    ),
  };
}
