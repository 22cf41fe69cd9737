import { isName, type Grammar, type PartOfSpeech } from '@/latvian/grammar';
import { harden, soften } from '@/latvian/inflection/consonants';
import { blocksOf } from '@/latvian/inflection/paradigms';
import { verbStems } from '@/latvian/inflection/verb-stems';

export type SuffixKind =
  | 'diminutive'
  | 'feminine'
  | 'action'
  | 'agent'
  | 'femaleAgent'
  | 'person'
  | 'result'
  | 'reflexive'
  | 'active'
  | 'adverb'
  | 'quality'
  | 'adjective';

export interface Derivative extends Grammar {
  kind: SuffixKind;
  suffix: string;
}

const POS_OF_PARADIGM: Record<string, PartOfSpeech> = { nou: 'noun', adj: 'adj', adv: 'adv', ver: 'verb' };

const make = (
  kind: SuffixKind,
  stem: string,
  suffix: string,
  paradigm: string,
  more?: Partial<Grammar>,
): Derivative => ({
  kind,
  suffix,
  lemma: stem + suffix,
  paradigm,
  pos: POS_OF_PARADIGM[paradigm.slice(0, 3)] ?? 'other',
  ...more,
});

/** By the base's declension: the suffix in the singular and in the plural, and the diminutive's paradigm. */
const DIMINUTIVES: [declension: RegExp, string, string, string][] = [
  [/-[13]/, 'iņš', 'iņi', 'noun-1b'],
  [/-2/, 'ītis', 'īši', 'noun-2a'],
  [/-2c/, 'tiņš', 'tiņi', 'noun-1b'],
  [/-3/, 'utiņš', 'utiņi', 'noun-1b'],
  [/-[46]/, 'iņa', 'iņas', 'noun-4f'],
  [/-5/, 'īte', 'ītes', 'noun-5fa'],
  [/-6/, 'tiņa', 'tiņas', 'noun-4f'],
];

/** Ends that name a man, and so have a feminine: students and latvietis, but not galds. */
const PERSON = /(?:nieks|ietis|ists|[ae]nts|[ts]ors|logs|grāfs|eris|ieris|ārs|āts|ānis)$/;

export function feminineOf({ lemma }: Grammar): Derivative {
  const stem = lemma.replace(/i?s$/, '');
  if (/[āē]js$/.test(lemma)) return make('feminine', stem, 'a', 'noun-4f');
  return make(
    'feminine',
    stem.replace(/k$/, 'c').replace(/g$/, 'ģ'),
    'e',
    stem.endsWith('f') ? 'noun-5fb' : 'noun-5fa',
  );
}

function ofNoun(word: Grammar, stem: string): Derivative[] {
  const { lemma, paradigm, lacks } = word;
  const plural = lacks === 'singular';
  return [
    ...DIMINUTIVES.filter(([declension]) => declension.test(paradigm)).map(([, one, many, own]) =>
      make('diminutive', soften(stem), plural ? many : one, own, plural ? { lacks } : {}),
    ),
    ...(PERSON.test(lemma) || /(?:tāj|ēj)s$/.test(lemma) ? [feminineOf(word)] : []),
    make('person', stem, 'nieks', 'noun-1a'),
    make('person', stem, 'niece', 'noun-5fa'),
    make('person', stem, 'ists', 'noun-1a'),
    make('person', stem, 'iste', 'noun-5fb'),
    make('adjective', soften(stem), 'īgs', 'adj-1'),
    make('adjective', soften(stem.replace(/i[jk]$/, '')), 'isks', 'adj-1'),
    make('adjective', stem, 'ains', 'adj-1'),
  ];
}

function ofVerb(word: Grammar): Derivative[] {
  const { lemma, paradigm, stems } = word;
  const {
    infinitive,
    past: [past = ''],
  } = verbStems(word);
  // Mest, mešana: the suffix swallows a final s or z.
  const action = infinitive.replace(/[sz]$/, '');
  const [doer, agent] = paradigm.startsWith('verb-1') ? [soften(past), 'ēj'] : [infinitive, 'tāj'];
  return [
    make('action', action, 'šanās', 'noun-r3'),
    make('action', action, 'šana', 'noun-4f'),
    make('agent', doer, `${agent}s`, 'noun-1a'),
    make('femaleAgent', doer, `${agent}a`, 'noun-4f'),
    make('result', harden(past), 'ums', 'noun-1a'),
    make('quality', infinitive, 'tība', 'noun-4f'),
    lemma.endsWith('ties')
      ? make('active', infinitive, 't', paradigm.replace(/r$/, ''), { stems })
      : make('reflexive', infinitive, 'ties', paradigm === 'verb-1i' ? paradigm : `${paradigm}r`, { stems }),
  ];
}

/** The words that Latvian can freely make from this one with a suffix. */
export function derivativesOf(word: Grammar): Derivative[] {
  if (word.paradigm.startsWith('verb')) return ofVerb(word);
  const stem = blocksOf(word)[0]?.[0];
  if (!stem || isName(word.lemma)) return [];
  if (word.paradigm.startsWith('noun')) return ofNoun(word, stem);
  if (!word.paradigm.startsWith('adj-')) return [];
  return [
    make('adverb', stem, 'i', 'adverb-2'),
    make('quality', stem, 'ums', 'noun-1a'),
    make('quality', soften(stem.replace(/īg$/, '')), 'ība', 'noun-4f'),
  ];
}

/** The same word with something joined to its front, stems included. */
export function prefixed<T extends Grammar>(front: string, word: T): T {
  return {
    ...word,
    lemma: front + word.lemma,
    stems: word.stems?.replace(/[^;,]+/g, (stem) => front + stem),
  };
}
