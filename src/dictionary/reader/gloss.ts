import { clean, fold, isCyrillic, wordsOf } from '@/latvian/text';
import type { Bundle } from '../bundle';
import { explain, type Explanation } from '../derivation/explain';
import { placeOfPosting, wordOfPosting } from '../schema';
import { matchCandidates, matchLatvian } from '../search/latvian-words';
import type { Match } from '../search/match';
import { phrasePostings } from '../search/phrases';
import type { Word } from '../word';
import { likeliestFirst } from './likelihood';
import { tokensOf, type Token } from './text';

/** What one word of a text may be. */
export interface Gloss {
  token: Token;
  /** Likeliest first. */
  readings: Match[];
  /** Phrases that the word is part of here, longest first. */
  phrases: Word[];
  /** Only for a word that has no reading. */
  explanation?: Explanation;
}

const LONGEST_PHRASE = 8;
const isAbbreviation = ({ word }: Match) => word.paradigm === 'abbr';

/** "piem." is an abbreviation only with its full stop, and "ES" only in capitals. */
function inContext(matches: Match[], token: Token, text: string): Match[] {
  const ordered = likeliestFirst(matches, token.text);
  const dotted = ordered.filter((match) => isAbbreviation(match) && match.word.lemma.endsWith('.'));
  const others = ordered.filter((match) => !dotted.includes(match));
  const stopsMidSentence = /^\.(?!\s+\p{Lu}|\s*$)/u.test(text.slice(token.end, token.end + 4));
  return stopsMidSentence ? [...dotted, ...others] : [...others, ...dotted];
}

/** Abbreviations of several words are written with or without spaces: u. c., u.c. */
async function addSpacedAbbreviations(bundle: Bundle, text: string, glosses: Gloss[]) {
  const runs = glosses.flatMap((_, start) =>
    [2, 3]
      .map((length) => glosses.slice(start, start + length))
      .filter((run) => run.length > 1 && run.every(({ token }) => text[token.end] === '.')),
  );
  const spellings = runs.map((run) => run.map(({ token }) => clean(token.text)).join('. '));
  const found = await matchLatvian(bundle, spellings);
  for (const [index, run] of runs.entries()) {
    const matches = found[index]?.filter(isAbbreviation) ?? [];
    if (matches.length > 0) for (const gloss of run) gloss.readings = matches;
  }
}

/** A compound form is read whole, or "nav jāmaksā" would be "must pay". */
function addCompoundForms(text: string, glosses: Gloss[]) {
  for (const [index, gloss] of glosses.entries()) {
    const auxiliary = glosses[index - 1];
    if (auxiliary?.readings[0]?.word.lemma !== 'būt') continue;
    const typed = clean(text.slice(auxiliary.token.start, gloss.token.end));
    gloss.readings = gloss.readings.map((reading) => matchCandidates([reading.word], typed)[0] ?? reading);
  }
}

async function addPhrases(
  bundle: Bundle,
  text: string,
  glosses: Gloss[],
  postings: (Set<number> | undefined)[],
) {
  const continues = (at: number) =>
    /^[^\n.!?;:]*$/.test(text.slice(glosses[at - 1]?.token.end, glosses[at]?.token.start));
  const runs = glosses.flatMap((_, start) =>
    [...(postings[start] ?? [])]
      .filter((packed) => placeOfPosting(packed) === 0)
      .flatMap((packed) => {
        let length = 1;
        while (postings[start + length]?.has(packed + length) && continues(start + length)) length++;
        return length > 1 ? { start, length, n: wordOfPosting(packed) } : [];
      }),
  );
  const phrases = new Map((await bundle.wordsAt(runs.map(({ n }) => n))).map((word) => [word.n, word]));
  for (const { start, length, n } of runs.sort((a, b) => b.length - a.length)) {
    const phrase = phrases.get(n);
    const own = wordsOf(fold(clean(phrase?.lemma ?? '')));
    const run = glosses.slice(start, start + length);
    // Only a noun or verb phrase inflects: "tam kas" is not "tā kā".
    const fits =
      phrase?.pos === 'noun' ||
      phrase?.pos === 'verb' ||
      run.every(({ token }, at) => fold(clean(token.text)) === own[at]);
    if (phrase && fits && own.length === length) for (const gloss of run) gloss.phrases.push(phrase);
  }
}

/** Reads consecutive words of a text. Each distinct word is looked up once. */
export async function glossWords(bundle: Bundle, text: string, tokens = tokensOf(text)): Promise<Gloss[]> {
  const typed = tokens.map((token) => clean(token.text));
  const distinct = [...new Set(typed)];
  const matches = await matchLatvian(bundle, distinct);
  const postings = await phrasePostings(bundle, distinct, matches);
  const known = new Map<string, { matches: Match[]; postings?: Set<number>; explanation?: Explanation }>();
  for (const [index, word] of distinct.entries()) {
    const own = matches[index] ?? [];
    const explanation = own.length > 0 || isCyrillic(word) ? undefined : await explain(bundle, word);
    known.set(word, { matches: own, postings: postings[index], explanation });
  }
  const found = typed.map((word) => known.get(word));
  const glosses = tokens.map((token, index): Gloss => ({
    token,
    readings: inContext(found[index]?.matches ?? [], token, text),
    phrases: [],
    explanation: found[index]?.explanation,
  }));
  addCompoundForms(text, glosses);
  await Promise.all([
    addSpacedAbbreviations(bundle, text, glosses),
    addPhrases(
      bundle,
      text,
      glosses,
      found.map((each) => each?.postings),
    ),
  ]);
  return glosses;
}

/** Reads the word that starts at this offset, with enough of its neighbours to see a phrase. */
export async function glossAt(bundle: Bundle, text: string, start: number): Promise<Gloss | undefined> {
  const tokens = tokensOf(text);
  const place = tokens.findIndex((token) => token.start === start);
  const glosses = await glossWords(
    bundle,
    text,
    tokens.slice(Math.max(0, place - LONGEST_PHRASE), place + LONGEST_PHRASE),
  );
  return glosses.find(({ token }) => token.start === start);
}

/** The headwords of a text in the order of their first use, and the words that have none. */
export async function vocabularyOf(
  bundle: Bundle,
  text: string,
): Promise<{ words: Word[]; missing: string[] }> {
  const glosses = await glossWords(bundle, text);
  const areApart = (a?: Token, b?: Token) => !a || !b || /[\n\t,;:=(–—]| - /.test(text.slice(a.end, b.start));
  const words = glosses.flatMap(({ token, phrases, readings }, index) => {
    // In a word list, each line gives a dictionary form: there "zāles" is the medicine.
    const alone = areApart(glosses[index - 1]?.token, token) && areApart(token, glosses[index + 1]?.token);
    const listed = alone && readings.find(({ word }) => clean(word.lemma) === clean(token.text));
    return [...phrases, ...(listed ? [listed] : readings.slice(0, 1)).map(({ word }) => word)];
  });
  const missing = glosses
    .filter(({ readings, phrases }) => readings.length + phrases.length === 0)
    .map(({ token }) => token.text);
  return {
    words: [...new Map(words.map((word) => [word.id, word])).values()],
    missing: [...new Set(missing)],
  };
}
