import { completionOf, readingsOf } from '@/latvian/inflection/engine';
import { clean, fold, removeSeparators } from '@/latvian/text';
import type { Bundle, Probe } from '../bundle';
import { KIND, wordOfPosting } from '../schema';
import type { Word } from '../word';
import { inTiers, type Match } from './match';

/** Lemma, then form, as typed; then the same after folding; then the lemma without separators. */
function matchWord(word: Word, typed: string, folded: string): readonly [number, Match] | undefined {
  const lemma = clean(word.lemma);
  const readings = readingsOf(word, folded);
  const asTyped = readings.filter(({ form }) => form.toLowerCase() === typed);
  const found = asTyped.length > 0 ? asTyped : readings;
  const listed = found.filter((form) => !form.unlisted);
  const forms = listed.length > 0 ? listed : found;
  const tier = [
    lemma === typed,
    asTyped.length > 0,
    fold(lemma) === folded,
    readings.length > 0,
    removeSeparators(fold(lemma)) === removeSeparators(folded),
  ].indexOf(true);
  return tier < 0 ? undefined : [tier, { word, match: tier % 2 ? 'form' : 'lemma', forms }];
}

const isMarginal = ({ match, forms }: Match) => match === 'form' && forms?.[0]?.unlisted === true;

/** Those of the candidates that the cleaned text is a form of, best first. */
export function matchCandidates(candidates: Word[], typed: string): Match[] {
  const folded = fold(typed);
  const tiered = candidates
    .map((word) => matchWord(word, typed, folded))
    .filter((found) => found !== undefined);
  // A form that no table lists counts only where no listed one is spelled as well.
  const bestListed = Math.min(...tiered.map(([tier, match]) => (isMarginal(match) ? Infinity : tier)));
  return inTiers(tiered.filter(([tier, match]) => !isMarginal(match) || tier < bestListed));
}

export function probesFor(stemmer: Bundle['stemmer'], typed: string): Probe[] {
  const folded = fold(typed);
  const lemmaKeys = [...new Set([folded, removeSeparators(folded)])];
  return [
    ...lemmaKeys.map((key): Probe => [KIND.lemma, key]),
    ...stemmer.ofWholeForm(folded).map((stem): Probe => [KIND.stem, stem]),
  ];
}

/** The words that each group of probes finds, in two queries however many groups there are. */
export async function wordsByProbes(bundle: Bundle, groups: Probe[][]): Promise<Word[][]> {
  const postings = await bundle.exact(groups.flat());
  const words = await bundle.wordsAt(postings.flat().map(wordOfPosting));
  const byPlace = new Map(words.map((word) => [word.n, word]));
  let next = 0;
  return groups.map(({ length }) => {
    const places = postings
      .slice(next, (next += length))
      .flat()
      .map(wordOfPosting);
    return [...new Set(places)].flatMap((n) => byPlace.get(n) ?? []);
  });
}

/** For each cleaned text, the words that it is a lemma or form of. */
export async function matchLatvian(bundle: Bundle, texts: string[]): Promise<Match[][]> {
  const candidates = await wordsByProbes(
    bundle,
    texts.map((text) => probesFor(bundle.stemmer, text)),
  );
  return texts.map((text, index) => matchCandidates(candidates[index] ?? [], text));
}

const commonestFirst = (postings: number[]) => postings.sort((a, b) => a - b).map(wordOfPosting);

/** Words whose lemma, or else one of whose forms, begins with the cleaned text. */
export async function completeLatvian(bundle: Bundle, typed: string, limit: number): Promise<Match[]> {
  const folded = fold(typed);
  // After a space come phrases, not the compound tenses of every verb.
  const inflected = typed.includes(' ') ? '' : folded;
  const [[asTyped = [], ...others], inEnding] = await Promise.all([
    bundle.beginning([
      [KIND.typedLemma, typed],
      [KIND.lemma, folded],
      ...bundle.stemmer.unprefixed(inflected).map((rest): Probe => [KIND.stem, rest]),
    ]),
    bundle.exact(bundle.stemmer.ofBegunEnding(inflected).map((stem) => [KIND.stem, stem])),
  ]);
  const places = new Set([...commonestFirst(asTyped), ...commonestFirst([...others, ...inEnding].flat())]);
  // Some stems will prove not to take the ending, so fetch spares unless lemmas fill the list.
  const words = await bundle.wordsAt([...places].slice(0, asTyped.length >= limit ? limit : limit * 1.5));
  return inTiers(
    words.flatMap((word): [number, Match][] => {
      const lemma = clean(word.lemma);
      if (lemma.startsWith(typed)) return [[0, { word, match: 'prefix' }]];
      const completion = inflected ? completionOf(word, typed) : undefined;
      if (completion?.form.toLowerCase().startsWith(typed))
        return [[1, { word, match: 'prefix', completion }]];
      if (fold(lemma).startsWith(folded)) return [[2, { word, match: 'prefix' }]];
      return completion ? [[3, { word, match: 'prefix', completion }]] : [];
    }),
  );
}
