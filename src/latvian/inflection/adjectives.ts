import type { Grammar } from '../grammar';
import { harden } from './consonants';
import { cases, extend, genders, single, type Block, type Table } from './table';

export const masculine = (nominative: string): Table =>
  cases(`${nominative} a am u u ā`, 'i u iem us iem os');
export const feminine = (nominative: string): Table => cases(`${nominative} as ai u u ā`, 'as u ām as ām ās');
const indefinite = (m: string, f = 'a') => extend(genders(masculine(m), feminine(f)), { tags: 'indef' });

const DEFINITE_MASCULINE = cases('ais ā ajam o o ajā ais/o', 'ie o ajiem os ajiem ajos ie');
const definiteFeminine = (nominative: string) =>
  cases(
    `${nominative} ās ajai o o ajā ${nominative === '-' ? 'o' : `${nominative}/o`}`,
    'ās o ajām ās ajām ajās ās',
  );
const definite = (f: string) => extend(genders(DEFINITE_MASCULINE, definiteFeminine(f)), { tags: 'def' });

const DEFINITE = definite('ā');
export const POSITIVE = [...indefinite('s'), ...DEFINITE];
export const DEGREES = [
  ...extend(POSITIVE, { suffix: 'āk', tags: 'cmp' }),
  ...extend(DEFINITE, { prefix: 'vis', suffix: 'āk', tags: 'sup' }),
];
const ADJECTIVE_IN_S = [...POSITIVE, ...DEGREES];
const ADJECTIVE_IN_SH = [...indefinite('š'), ...DEFINITE, ...DEGREES];

/** The past active participle: the one form made from the soft stem (pircis), and the rest (pirkusi). */
export const PAST_ACTIVE = {
  soft: single('indef.m.nom.sg', 'is'),
  hard: [
    ...single('indef.f.nom.sg', 'usi'),
    ...extend(cases('usī - - - - - usī'), { tags: 'def.f' }),
    ...extend([...indefinite('-', '-'), ...definite('-')], { suffix: 'uš' }),
    ...extend(DEGREES, { suffix: 'uš', unlisted: true }),
  ],
};
export const PAST_REFLEXIVE = {
  soft: single('indef.m.nom.sg', 'ies'),
  hard: extend(
    genders(
      cases('- - - ušos ušos', 'ušies ušos - ušos'),
      cases('usies ušās - ušos ušos', 'ušās ušos - ušās'),
    ),
    { tags: 'indef' },
  ),
};

export function participleBlocks({ lemma, paradigm }: Grammar): Block[] {
  const { soft, hard } = paradigm === 'part-2' ? PAST_REFLEXIVE : PAST_ACTIVE;
  const stem = lemma.replace(/(?:ie?s|uši)$/, '');
  return [
    [stem, soft],
    [harden(stem), hard],
  ];
}

// After -ēj- and -am- the -aj- of an ending is usually dropped: pēdējam, nākamā gadā.
const CONTRACTED_MASCULINE = cases('- - am - - ā', '- - iem - iem os');
const CONTRACTED_FEMININE = cases('- - ai - - ā', '- - ām - ām ās');
const DEFINITE_WORDS = {
  agreeing: [DEFINITE, extend(genders(CONTRACTED_MASCULINE, CONTRACTED_FEMININE), { tags: 'def' })],
  masculine: [DEFINITE_MASCULINE, CONTRACTED_MASCULINE],
  feminine: [definiteFeminine('ā'), CONTRACTED_FEMININE],
} as const;
const UNLISTED_DEGREES = extend(DEGREES, { unlisted: true });

const withContracted = (stem: string, full: Table, contracted: Table): Block[] =>
  /[aāeēiīouū].*(?:ēj|[aā]m)$/.test(stem)
    ? [
        [stem, full],
        [stem, contracted],
      ]
    : [[stem, full]];

export const adjectiveBlocks = ({ lemma, paradigm }: Grammar): Block[] =>
  withContracted(
    lemma.slice(0, -1),
    paradigm === 'adj-2' ? ADJECTIVE_IN_SH : ADJECTIVE_IN_S,
    DEFINITE_WORDS.agreeing[1],
  );

/** Words with definite endings only: pēdējais, pirmais, and nouns such as apsūdzētais and mīļotā. */
export function definiteBlocks({ lemma, pos, paradigm }: Grammar): Block[] {
  const stem = lemma.replace(/(?:ais|ie|ās?)$/, '');
  const kind = paradigm === 'adjdef-f1' ? 'feminine' : pos === 'noun' ? 'masculine' : 'agreeing';
  const [full, contracted] = DEFINITE_WORDS[kind];
  const blocks = withContracted(stem, full, contracted);
  if (pos === 'adj') blocks.push([stem, UNLISTED_DEGREES]);
  return blocks;
}

const NOUN_IN_USI = [...cases('usī - - - - - usī'), ...extend(definiteFeminine('-'), { suffix: 'uš' })];

export const feminineParticipleBlocks = ({ lemma }: Grammar): Block[] => [
  [lemma.replace(/(?:usī|ušās)$/, ''), NOUN_IN_USI],
];

const ADVERB = single('', '0');
const ADVERB_DEGREES = [...single('cmp', 'āk'), ...extend(single('sup', 'āk'), { prefix: 'vis' })];

export function adverbBlocks({ lemma }: Grammar): Block[] {
  return [
    [lemma, ADVERB],
    [lemma === 'daudz' ? 'vair' : lemma.replace(/[iu]$/, ''), ADVERB_DEGREES],
  ];
}
