import { derivativesOf, feminineOf, prefixed } from '@/dictionary/derivation/derivatives';
import { translationOf, type Word } from '@/dictionary/word';
import { VERB_PREFIXES, type Grammar } from '@/latvian/grammar';
import { verbStems } from '@/latvian/inflection/verb-stems';
import { wordsOf } from '@/latvian/text';

/** Zāls and zāle look like a pair too, so the two must also share the root of a translation. */
function shareMeaning(a: Word, b: Word): boolean {
  const roots = (word: Word) =>
    wordsOf(`${translationOf(word, 'en')} ${translationOf(word, 'lt')}`)
      .filter((text) => text.length > 3)
      .map((text) => text.slice(0, 5));
  return roots(a).some((root) => roots(b).includes(root));
}

/** Homonymous verbs differ in their stems: dzīt, dzen, dzina against dzīt, dzīst, dzija. */
function conjugateAlike(a: Grammar, b: Grammar): boolean {
  const [first, second] = [verbStems(a), verbStems(b)];
  return first.present.some((stem) => second.present.includes(stem));
}

function expectedRelatives(word: Word): Grammar[] {
  if (word.pos === 'noun') return /^noun-[12]/.test(word.paradigm) ? [feminineOf(word)] : [];
  const suffixed = derivativesOf(word).filter(({ kind }) => kind === 'reflexive' || kind === 'adverb');
  const isVerb = word.paradigm.startsWith('verb');
  return [...suffixed, ...(isVerb ? VERB_PREFIXES.map((prefix) => prefixed(prefix, word)) : [])];
}

function isRelative(word: Word, expected: Grammar, found: Word): boolean {
  if (found.pos !== expected.pos || found === word) return false;
  if (found.pos === 'noun') return found.gender === 'f' && shareMeaning(word, found);
  return found.pos !== 'verb' || conjugateAlike(expected, found);
}

/** For each word, the places of its sure relatives, commonest first. */
export function findRelatives(words: Word[]): Map<Word, number[]> {
  const byLemma = Map.groupBy(words, (word) => word.lemma);
  const relatives = new Map(words.map((word) => [word, new Set<number>()]));
  for (const word of words) {
    for (const expected of expectedRelatives(word)) {
      for (const found of byLemma.get(expected.lemma) ?? []) {
        if (!isRelative(word, expected, found)) continue;
        relatives.get(word)?.add(found.n);
        relatives.get(found)?.add(word.n);
      }
    }
  }
  return new Map([...relatives].map(([word, places]) => [word, [...places].sort((a, b) => a - b)]));
}
