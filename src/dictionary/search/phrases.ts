import { clean, fold, wordsOf } from '@/latvian/text';
import type { Bundle } from '../bundle';
import { KIND, placeOfPosting, wordOfPosting } from '../schema';
import type { Match } from './match';

/** The keys of a word in a phrase: itself, and each lemma that it may be a form of. */
export const phraseKeys = (typed: string, readings: Match[]): string[] => [
  ...new Set([typed, ...readings.map(({ word }) => clean(word.lemma))].map(fold)),
];

/** For each word of a text, the places in phrases where it may stand. */
export async function phrasePostings(
  bundle: Bundle,
  words: string[],
  readings: Match[][],
): Promise<Set<number>[]> {
  const keys = words.map((word, index) => phraseKeys(word, readings[index] ?? []));
  const postings = await bundle.exact(keys.flat().map((key) => [KIND.inPhrase, key]));
  return keys.map(({ length }) => new Set(postings.splice(0, length).flat()));
}

/** Phrases that hold these words in a row, in any form: "auksto zupu" is aukstā zupa. */
export async function matchPhrases(
  bundle: Bundle,
  words: string[],
  readings: Match[][],
  limit: number,
): Promise<Match[]> {
  const [first = [], ...rest] = await phrasePostings(bundle, words, readings);
  const starts = [...first].filter((start) =>
    rest.every((postings, index) => postings.has(start + index + 1)),
  );
  starts.sort((a, b) => placeOfPosting(a) - placeOfPosting(b) || a - b);
  const phrases = await bundle.wordsAt(starts.slice(0, limit).map(wordOfPosting));
  return phrases
    .sort((a, b) => a.n - b.n)
    .map((word) => ({ word, match: wordsOf(word.lemma).length === words.length ? 'form' : 'partial' }));
}
