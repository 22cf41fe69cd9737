import { clean, fold, fromKeyboardSpelling, isCyrillic, tokenizeQuery } from '@/latvian/text';
import type { Bundle } from '../bundle';
import { explain, type Explanation } from '../derivation/explain';
import { spellingsOf } from '../equivalents';
import { TARGET_LANGUAGES, writtenInCyrillic, type Language, type TargetLanguage } from '../languages';
import { MAX_RESULTS } from '../schema';
import { isPlausibleInflection } from './foreign-stems';
import { completeLatvian, matchLatvian } from './latvian-words';
import { oneRowPerWord, type Match } from './match';
import { matchPhrases } from './phrases';
import { createSuggester } from './suggestions';
import { completeTranslations, matchTranslations } from './translations';

export const DIRECTIONS = ['auto', 'lvToX', 'xToLv'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const MAX_QUERY_LENGTH = 200;
const MAX_SUGGESTIONS = 6;

export interface SearchOptions {
  language: TargetLanguage;
  direction?: Direction;
  limit?: number;
}

export interface Answer {
  results: Match[];
  suggestions: string[];
  /** The likely make-up of a word that is no headword. Its parts lead the results. */
  explanation?: Explanation;
  /** Set when the chosen direction finds nothing and this one finds something. */
  otherDirection?: Direction;
  tooLong?: boolean;
}

/** A cleaned query, and the languages that it may be in, the preferred one first. */
interface Query {
  typed: string;
  latvian: boolean;
  languages: TargetLanguage[];
  preferred: TargetLanguage;
  limit: number;
}

function toQuery(typed: string, { language, direction = 'auto', limit = MAX_RESULTS }: SearchOptions): Query {
  const cyrillic = isCyrillic(typed);
  const inOrder = direction === 'lvToX' ? [] : [...new Set([language, ...TARGET_LANGUAGES])];
  return {
    typed,
    latvian: direction !== 'xToLv' && !cyrillic,
    languages: inOrder.filter((each) => writtenInCyrillic(each) === cyrillic),
    preferred: language,
    limit,
  };
}

async function wholeWordMatches(bundle: Bundle, { typed, latvian, languages, preferred, limit }: Query) {
  const words = tokenizeQuery(typed);
  async function inLatvian() {
    const [own = [], ...ofWords] = await matchLatvian(bundle, words.length > 1 ? [typed, ...words] : [typed]);
    return [
      ...own,
      ...(await matchPhrases(bundle, words, words.length > 1 ? ofWords : [own.slice(0, 1)], limit)),
    ];
  }
  const [fromLatvian, ...translated] = await Promise.all([
    latvian ? inLatvian() : [],
    ...languages.map((language) => matchTranslations(bundle, typed, language, limit)),
  ]);
  const whole = oneRowPerWord([
    ...fromLatvian.filter(({ match }) => match !== 'partial'),
    ...translated.flatMap((each) => each.whole),
  ]);
  const ofPreferred = translated[languages.indexOf(preferred)];
  // "no" and "pie" are Latvian too, and must not bury their English readings.
  const best = whole.findIndex(({ word }) => word.n === ofPreferred?.whole[0]?.word.n);
  if (best > 2) whole.splice(2, 0, ...whole.splice(best, 1));
  // Nearly any word is some language's inflected form, so other languages are guessed at last.
  const inflected =
    whole.length === 0 ? translated.flatMap((each) => each.inflected) : (ofPreferred?.inflected ?? []);
  return {
    whole,
    inflected: /[āēīģķļņ]/.test(typed) ? [] : inflected,
    sure: whole.length > 0,
    inner: [
      ...fromLatvian.filter(({ match }) => match === 'partial'),
      ...translated.flatMap((each) => each.inner),
    ],
  };
}

async function findPrefixMatches(bundle: Bundle, { typed, latvian, languages, limit }: Query) {
  const rows = latvian ? await completeLatvian(bundle, typed, limit) : [];
  return rows.length < limit
    ? [...rows, ...(await completeTranslations(bundle, typed, languages, limit))]
    : rows;
}

/**
 * When the query is a prefix of a Latvian lemma, keeps only the `stemMatches` that are plausible
 * inflections in the preferred language: "zin" stems to Lithuanian žinia, but is an incomplete zināt.
 */
function filterStemMatches(
  stemMatches: Match[],
  prefixMatches: Match[],
  { typed, preferred }: Query,
): Match[] {
  const isLemmaPrefix = prefixMatches.some(({ word }) => word.lemma.toLowerCase().startsWith(typed));
  if (!isLemmaPrefix) return stemMatches;
  return stemMatches.filter(
    ({ via }) =>
      via?.language === preferred &&
      spellingsOf(via.text).some((lemma) => isPlausibleInflection(typed, lemma, preferred)),
  );
}

const partsOf = (explanation?: Explanation): Match[] =>
  explanation?.parts.map((word) => ({ word, match: 'derived' })) ?? [];

/** Each word's best match in the order typed, then their other matches. */
async function wordByWord(bundle: Bundle, words: string[], options: SearchOptions): Promise<Match[]> {
  const lists = await Promise.all(
    [...new Set(words)].map(async (word) => {
      const query = toQuery(word, { ...options, limit: 0 });
      const { whole, inflected } = await wholeWordMatches(bundle, query);
      const matches = [...whole, ...inflected];
      return matches.length === 0 && query.latvian ? partsOf(await explain(bundle, word)) : matches;
    }),
  );
  return [...lists.flatMap((list) => list.slice(0, 1)), ...lists.flatMap((list) => list.slice(1, 3))];
}

export function createSearch(bundle: Bundle) {
  const suggest = createSuggester(bundle);

  async function find(typed: string, options: SearchOptions): Promise<Answer & { sure: boolean }> {
    const query = toQuery(typed, options);
    const [{ whole, inflected, inner, sure }, prefixMatches] = await Promise.all([
      wholeWordMatches(bundle, query),
      findPrefixMatches(bundle, query),
    ]);
    if (typed.length === 1) {
      const exactMatches = whole
        .filter(({ word, via }) => (via ? word.paradigm !== 'abbr' : clean(word.lemma) === typed))
        .map((match): Match => ({ ...match, match: 'prefix' }));
      return { results: [...exactMatches, ...prefixMatches], suggestions: [], sure };
    }
    const words = tokenizeQuery(typed);
    const stemMatches = filterStemMatches(inflected, prefixMatches, query);
    const rows = [...whole, ...stemMatches, ...inner, ...prefixMatches];
    // Skip the per-word search when the query matched a translation ("to run") or has no space (e-pasts).
    const isOneWord = words.length < 2 || (sure && (whole[0]?.via || !typed.includes(' ')));
    if (!isOneWord) rows.push(...(await wordByWord(bundle, words, options)));
    if (sure) return { results: rows, suggestions: [], sure };

    const spoken: Language[] = query.latvian ? ['lv', ...query.languages.slice(0, 1)] : query.languages;
    const [guess, near] = await Promise.all([
      query.latvian ? explain(bundle, typed) : undefined,
      rows.length === stemMatches.length ? suggest(fold(typed), spoken) : [],
    ]);
    // One slip away from a headword, two words that happen to fit are chance.
    const isTypo = guess && guess.parts.length > 1 && near.some(({ cost }) => cost <= 1);
    const explanation = isTypo ? undefined : guess;
    const suggestions = [...new Set(near.map(({ text }) => text))].slice(0, MAX_SUGGESTIONS);
    return { results: [...partsOf(explanation), ...rows], suggestions, explanation, sure };
  }

  return async function search(text: string, options: SearchOptions): Promise<Answer> {
    if (text.trim().length > MAX_QUERY_LENGTH) return { results: [], suggestions: [], tooLong: true };
    const typed = clean(text);
    if (!typed) return { results: [], suggestions: [] };

    let found = await find(typed, options);
    const respelled = fromKeyboardSpelling(typed);
    if (!found.sure && respelled !== typed && options.direction !== 'xToLv') {
      const other = await find(respelled, { ...options, direction: 'lvToX' });
      if (other.sure)
        found = { ...other, results: [...other.results, ...found.results.filter(({ via }) => via)] };
      else if (other.results.length > found.results.length)
        found = { ...other, results: [...found.results, ...other.results] };
    }
    const { suggestions, explanation } = found;
    const results = oneRowPerWord(found.results).slice(0, options.limit ?? MAX_RESULTS);
    if (results.length > 0 || (options.direction ?? 'auto') === 'auto')
      return { results, suggestions, explanation };

    const direction = options.direction === 'lvToX' ? 'xToLv' : 'lvToX';
    const other = await find(typed, { ...options, direction, limit: 1 });
    return { results, suggestions, otherDirection: other.results.length > 0 ? direction : undefined };
  };
}
