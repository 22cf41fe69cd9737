import type { Grammar } from '../grammar';
import {
  adjectiveBlocks,
  adverbBlocks,
  definiteBlocks,
  feminineParticipleBlocks,
  participleBlocks,
} from './adjectives';
import { DECLENSIONS, nounBlocks } from './nouns';
import { pronounBlocks } from './pronouns';
import type { Block } from './table';
import { buildVerbBlocks } from './verbs';

interface Paradigm {
  /** Patterns for the lemma's end: the usual one, then that of a plural-only word. */
  ends: readonly [string, string?];
  blocks: (word: Grammar) => Block[];
}

const named = (names: string, blocks: Paradigm['blocks'], ...ends: Paradigm['ends']) =>
  names.split(' ').map((name) => [name, { ends, blocks }] as const);

const PARADIGMS = new Map<string, Paradigm>([
  ...Object.entries(DECLENSIONS).flatMap(([name, declension]) =>
    named(name, (word) => nounBlocks(declension, word), ...declension.ends),
  ),
  ...named('adj-1', adjectiveBlocks, 's', 'i'),
  ...named('adj-2', adjectiveBlocks, 'š', 'i'),
  ...named('adjdef-m ord', definiteBlocks, 'ais', 'ie'),
  ...named('adjdef-f1', definiteBlocks, 'ā', 'ās'),
  ...named('adjdef-f2', feminineParticipleBlocks, 'usī', 'ušās'),
  ...named('part-1', participleBlocks, 'is', 'uši'),
  ...named('part-2', participleBlocks, 'ies'),
  ...named('adverb-2', adverbBlocks, '(?<!āk)'),
  ...named('pron card-1 card-2 card-irreg', pronounBlocks, '', ''),
  ...named('hardcoded', pronounBlocks, 'vec(?:aistēvs|āmāte)'),
  ...named('verb-1', buildVerbBlocks, 't'),
  ...named('verb-1r', buildVerbBlocks, 'ties'),
  ...named('verb-1i', buildVerbBlocks, '(?:būt|iet|ieties)'),
  ...named('verb-2', buildVerbBlocks, '[āēīoū]t'),
  ...named('verb-2r', buildVerbBlocks, '[āēīoū]ties'),
  ...named('verb-3a verb-3b', buildVerbBlocks, '[āēī]t'),
  ...named('verb-3ar verb-3br', buildVerbBlocks, '[āēī]ties'),
  ...named(
    'noun-0 noun-g adj-infl part-3 part-4 card-infl adverb prep conj particle excl abbr foreign phrase',
    () => [],
    '',
    '',
  ),
]);

export const blocksOf = (word: Grammar): Block[] => PARADIGMS.get(word.paradigm)?.blocks(word) ?? [];

/** Why this grammar cannot inflect this lemma, or undefined if it can. */
export function grammarFault({ lemma, paradigm, stems, lacks }: Grammar): string | undefined {
  const known = PARADIGMS.get(paradigm);
  if (!known) return `"${paradigm}" is not a paradigm`;
  const end = known.ends[lacks === 'singular' ? 1 : 0];
  if (end === undefined || !new RegExp(`${end}$`).test(lemma)) {
    return `"${lemma}" does not end like a ${lacks === 'singular' ? 'plural-only ' : ''}word of ${paradigm}`;
  }
  if (!/^verb-1r?$/.test(paradigm)) return stems ? `${paradigm} takes no stems` : undefined;
  const [, infinitive] = /^(\p{L}+)(?:;\p{L}+(?:,\p{L}+)*){2}$/u.exec(stems ?? '') ?? [];
  return `${infinitive}${end}` === lemma
    ? undefined
    : `${paradigm} needs the stems of "${lemma}" as infinitive;present;past`;
}
