import { fold, tokenizeQuery } from '@/latvian/text';
import type { Bundle, Probe } from '../bundle';
import { spellingsOf, withoutLeadingWord } from '../equivalents';
import type { TargetLanguage } from '../languages';
import { equivalentOfPosting, KIND, wordOfPosting } from '../schema';
import { splitList, translationOf } from '../word';
import { stemsOfForm } from './foreign-stems';
import { IRREGULAR_FORMS } from './irregular-forms';
import type { Match } from './match';

/** 0 for a word's main translation, 1 for the rest of its first sense or the head of another, else 2. */
function prominence(packed: number): number {
  const { sense, index } = equivalentOfPosting(packed);
  return Math.sign(sense) + Math.sign(index);
}

export const mainTranslationFirst = (a: number, b: number): number => prominence(a) - prominence(b) || a - b;

export const translationKey = (cleaned: string, language: TargetLanguage): string =>
  fold(language === 'en' ? withoutLeadingWord(cleaned) : cleaned);

interface Hits {
  language: TargetLanguage;
  match: Match['match'];
  postings: number[];
}

/** Turns each list of postings into matches, with one query for them all. */
async function toMatches(bundle: Bundle, lists: Hits[]): Promise<Match[][]> {
  const words = await bundle.wordsAt(lists.flatMap(({ postings }) => postings.map(wordOfPosting)));
  const byPlace = new Map(words.map((word) => [word.n, word]));
  return lists.map(({ language, match, postings }) =>
    postings.flatMap((packed) => {
      const word = byPlace.get(wordOfPosting(packed));
      if (!word) return [];
      const { sense, index } = equivalentOfPosting(packed);
      const text = splitList(translationOf(word, language, sense))[index] ?? '';
      return { word, match, via: { language, text, sense } };
    }),
  );
}

const hasSpelling = ({ via }: Match, test: (spelling: string) => boolean) =>
  spellingsOf(via?.text ?? '').some(test);

/** Moves the matches that have such a spelling ahead of the rest. */
function preferring(matches: Match[], test: (spelling: string) => boolean): Match[] {
  const ahead = matches.filter((match) => hasSpelling(match, test));
  return [...ahead, ...matches.filter((match) => !ahead.includes(match))];
}

/** A Ukrainian, Russian or folded Lithuanian infinitive suffix, or else the last two letters. */
const LEMMA_ENDING = /(?:[ую]вати|[ое]вать|[аеиія]т[иь]|[eoy]ti|..?)$/;

/** Returns `lemma` without its ending and any fleeting Cyrillic vowel before it (день, дня). */
function getInvariantPrefix(lemma: string): string {
  return lemma.replace(LEMMA_ENDING, '').replace(/[оеі]$/, '');
}

export interface TranslationMatches {
  whole: Match[];
  /** The query is an inflected form of the translation. */
  inflected: Match[];
  /** The query stands inside a longer translation. */
  inner: Match[];
}

/** Words that the cleaned text translates, from one language. */
export async function matchTranslations(
  bundle: Bundle,
  typed: string,
  language: TargetLanguage,
  limit: number,
): Promise<TranslationMatches> {
  const kind = KIND[language];
  const key = translationKey(typed, language);
  const words = tokenizeQuery(key);
  const irregular = IRREGULAR_FORMS[language].get(key);
  const stems = words.length === 1 ? stemsOfForm(withoutLeadingWord(typed), language) : [];
  const [whole = [], ofIrregular = [], ...rest] = await bundle.exact([
    [kind.whole, key],
    [kind.whole, irregular ?? ''],
    ...words.map((word): Probe => [kind.inner, word]),
    ...stems.map((stem): Probe => [kind.stem, stem]),
  ]);
  const [ofRarestWord = []] = rest.splice(0, words.length).sort((a, b) => a.length - b.length);
  const [exact = [], inflected = [], inner = []] = await toMatches(bundle, [
    { language, match: 'translation', postings: whole },
    { language, match: 'translation', postings: [...ofIrregular, ...rest.flat().sort(mainTranslationFirst)] },
    { language, match: 'partial', postings: ofRarestWord.slice(0, words.length === 1 ? limit : undefined) },
  ]);
  return {
    // Nobody means a different word by leaving out "to" or the dots of ё.
    whole: preferring(exact, (text) =>
      [text, withoutLeadingWord(text), text.replaceAll('ё', 'е')].includes(typed),
    ),
    // Stemmers conflate "houses" with "housing", so lemmas that share a prefix with the query sort first.
    inflected: irregular
      ? inflected
      : preferring(inflected, (text) => key.startsWith(getInvariantPrefix(translationKey(text, language)))),
    inner: inner.filter(
      (match) => words.length === 1 || hasSpelling(match, (text) => fold(text).includes(key)),
    ),
  };
}

/** Words with a translation that begins with the cleaned text, language by language. */
export async function completeTranslations(
  bundle: Bundle,
  typed: string,
  languages: TargetLanguage[],
  limit: number,
): Promise<Match[]> {
  const found = await bundle.beginning(
    languages.map((language) => [KIND[language].whole, translationKey(typed, language)]),
  );
  const seen = new Set<number>();
  const isWanted = (n: number) => seen.size < limit && !seen.has(n) && seen.add(n);
  const lists = languages.map((language, index): Hits => {
    const postings = (found[index] ?? [])
      .sort(mainTranslationFirst)
      .filter((packed) => isWanted(wordOfPosting(packed)));
    return { language, match: 'prefix', postings };
  });
  return (await toMatches(bundle, lists)).flat();
}
