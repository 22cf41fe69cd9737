import type { Grammar } from '../grammar';
import { palatalise } from './consonants';
import { cases, single, type Block, type Table } from './table';

interface Declension {
  /** How the lemma ends in the singular, and in a plural-only noun. */
  ends: readonly [string, string];
  plain: Table;
  /** Endings that change the stem's last consonant, in the nouns that have the change. */
  changing?: Table;
}

const MASCULINE_PLURAL = 'i u iem us iem os i';
const first = (end: string): Declension => ({
  ends: [end, 'i'],
  plain: cases(`${end} a am u u ā ${end}/0`, MASCULINE_PLURAL),
});
const second = (end: string, plain: string, changing: string): Declension => ({
  ends: [end, 'i'],
  plain: cases(plain),
  changing: cases(changing, MASCULINE_PLURAL),
});
const fourth = (dative: string): Declension => ({
  ends: ['a', 'as'],
  plain: cases(`a as ${dative} u u ā a`, 'as u ām as ām ās as'),
});
const fifth = (dative: string): Declension => ({
  ends: ['e', 'es'],
  plain: cases(`e es ${dative} i i ē e`, 'es - ēm es ēm ēs es'),
  changing: cases('-', '- u'),
});
const SECOND = second('is', 'is - im i i ī i', '- a');
const SIXTH: Declension = {
  ends: ['s', 'is'],
  plain: cases('s s ij i i ī s', 'is - īm is īm īs is'),
  changing: cases('-', '- u'),
};
const REFLEXIVE_FEMININE: Declension = {
  ends: ['ās', 'ās'],
  plain: cases('ās ās - os os - ās', 'ās os - ās - - ās'),
};
const unchanging = ({ ends, plain, changing = [] }: Declension): Declension => ({
  ends,
  plain: [...plain, ...changing],
});

export const DECLENSIONS: Record<string, Declension> = {
  'noun-1a': first('s'),
  'noun-1b': first('š'),
  'noun-2a': SECOND,
  'noun-2b': unchanging(SECOND),
  'noun-2c': second('s', 's s im i i ī s/i', '-'),
  'noun-2d': second('s', 's - im i i ī i', '- a'),
  'noun-3m': { ends: ['us', 'i'], plain: cases('us us um u u ū us/u', MASCULINE_PLURAL) },
  'noun-3f': { ends: ['us', 'us'], plain: cases('us us ui u u ū us', 'us u ūm us ūm ūs us') },
  'noun-4f': fourth('ai'),
  'noun-4m': fourth('am'),
  'noun-5fa': fifth('ei'),
  'noun-5fb': unchanging(fifth('ei')),
  'noun-5ma': fifth('em'),
  'noun-5mb': unchanging(fifth('em')),
  'noun-6a': SIXTH,
  'noun-6b': unchanging(SIXTH),
  'noun-r1': { ends: ['ies', 'ies'], plain: cases('ies ās - os os - ies', 'ies os - os - - ies') },
  'noun-r2': REFLEXIVE_FEMININE,
  'noun-r3': REFLEXIVE_FEMININE,
};

/** A common-gender noun also takes the other gender's dative: paziņai, paziņam. */
const OTHER_DATIVE: Record<string, Table> = {
  '4f': single('dat.sg', 'am'),
  '4m': single('dat.sg', 'ai'),
  '5f': single('dat.sg', 'em'),
  '5m': single('dat.sg', 'ei'),
};
const SHORT_VOCATIVE = single('voc.sg', '0');
const TAKES_SHORT_VOCATIVE = /(?:[aāeēiīouū].*[^z]iņa|[aāeēiīouū].+īt(?:is|e)|tētis|mamma|māte|māsa)$/;

export function nounBlocks({ ends, plain, changing }: Declension, word: Grammar): Block[] {
  const { lemma, paradigm, gender, lacks } = word;
  const end = ends[lacks === 'singular' ? 1 : 0];
  const stem = lemma.slice(0, -end.length);
  const blocks: Block[] = [[stem, plain]];
  // A plural lemma in -i, such as ziemeļi, shows the changed consonant already.
  if (changing) blocks.push([end === 'i' ? stem : palatalise(stem), changing]);
  const dative = gender === 'mf' && OTHER_DATIVE[paradigm.slice(5, 7)];
  if (dative) blocks.push([stem, dative]);
  if (TAKES_SHORT_VOCATIVE.test(lemma)) blocks.push([stem, SHORT_VOCATIVE]);
  return blocks;
}
