import { hasTags, isName, VERB_PREFIXES, type Grammar, type VerbPrefix } from '@/latvian/grammar';
import { harden } from '@/latvian/inflection/consonants';
import { readingsOf, type Form } from '@/latvian/inflection/engine';
import { blocksOf } from '@/latvian/inflection/paradigms';
import { fold } from '@/latvian/text';
import type { Bundle, Probe } from '../bundle';
import { KIND } from '../schema';
import { probesFor, wordsByProbes } from '../search/latvian-words';
import type { Word } from '../word';
import { derivativesOf, prefixed, type Derivative, type SuffixKind } from './derivatives';

type PrefixKind = VerbPrefix | 'ne' | 'bez' | 'rather' | 'borrowed';

/** The likely make-up of a word that is no headword. */
export interface Explanation {
  /** What the word's dictionary form would be. */
  lemma: string;
  forms: Form[];
  prefixes: { kind: PrefixKind; text: string }[];
  parts: Word[];
  suffix?: { kind: SuffixKind; text: string };
}

/** Whatever stands before the last headword: nothing, prefixes, or the first word of a compound. */
interface Front extends Pick<Explanation, 'prefixes' | 'parts'> {
  text: string;
  cost: number;
  joins: (base: Word, made: Grammar, form: Form) => boolean;
}

const LENGTHS = { min: 5, max: 40, part: 3 };
/** Costs add to the logarithms of the parts' ranks: an extra step must bring far commoner parts. */
const COST = { prefix: 2, suffix: 2, unusualSuffix: 4, letterOfBase: -0.6, dictionaryForm: -2.5 };
/** A part with a stem of three letters or fewer fits by chance, unless it is this common. */
const COMMON_RANK = 6000;

const BORROWED =
  'agro anti avio bio eko eks elektro etno ģeo hidro hiper inter kiber makro mega mikro mini mono multi nano neiro neo poli post pseido psiho super tele termo trans ultra vice'.split(
    ' ',
  );

const isNominal: Front['joins'] = (_, { pos }, { tags }) =>
  pos === 'noun' || pos === 'adj' || hasTags(tags, 'ptcp');
const prefix = (kind: PrefixKind, text: string, joins: Front['joins']): Front => ({
  text,
  cost: COST.prefix,
  prefixes: [{ kind, text }],
  parts: [],
  joins,
});

const NE = prefix('ne', 'ne', (_, { pos }) => pos !== 'verb');
const ON_VERBS = VERB_PREFIXES.map((text) => prefix(text, text, ({ pos }) => pos === 'verb'));
const PREFIXES: Front[] = [
  { text: '', cost: 0, prefixes: [], parts: [], joins: (base, made) => base !== made },
  NE,
  ...ON_VERBS,
  ...ON_VERBS.map((front): Front => ({
    ...front,
    text: `ne${front.text}`,
    cost: 2 * COST.prefix,
    prefixes: [...NE.prefixes, ...front.prefixes],
    joins: (...made) => NE.joins(...made) && front.joins(...made),
  })),
  prefix('bez', 'bez', (_, { pos }) => pos === 'noun' || pos === 'adj'),
  prefix('rather', 'pa', ({ pos }, made) => pos === 'adj' && made.pos !== 'noun'),
  ...BORROWED.map((text) => prefix('borrowed', text, isNominal)),
];

const stemOf = (word: Word) => blocksOf(word)[0]?.[0] ?? word.lemma;
const isSurePart = (word: Word) =>
  !/^(?:abbr|phrase|conj|particle|excl)$/.test(word.paradigm) &&
  (stemOf(word).length > 3 || word.n <= COMMON_RANK);

/** A word begins a compound as its bare stem (kartupeļ-), its genitive (darba-) or, if it has no ending, whole. */
function asFirstPart(word: Word, folded: string): Front[] {
  if (
    !isSurePart(word) ||
    word.pos === 'verb' ||
    isName(word.lemma) ||
    (word.pos === 'pron' && word.lemma !== 'pats')
  )
    return [];
  const genitives =
    word.pos === 'noun' ? readingsOf(word, folded).filter(({ tags }) => hasTags(tags, 'gen')) : [];
  const stems = blocksOf(word).map(([stem]) => stem);
  const whole = stems.length === 0 || word.paradigm === 'card-irreg' ? [word.lemma] : [];
  // After a noun, -is forms an agent noun (puķkopis), not a past active participle.
  const joins: Front['joins'] = (base, derivative, form) =>
    isNominal(base, derivative, form) && !(word.pos === 'noun' && hasTags(form.tags, 'ptcp.pst.act'));
  // Several spellings can fold to the same key: kartupel-, kartupeļ-.
  const spellings = new Set([...stems, ...whole, ...genitives.map(({ form }) => form)]);
  return [...spellings]
    .filter((text) => fold(text) === folded)
    .map((text) => ({ text, cost: Math.log(word.n), prefixes: [], parts: [word], joins }));
}

async function compoundFronts(bundle: Bundle, folded: string): Promise<Front[]> {
  const heads: string[] = [];
  for (let cut = LENGTHS.part; cut < folded.length - LENGTHS.part; cut++) heads.push(folded.slice(0, cut));
  const words = await wordsByProbes(
    bundle,
    heads.map((head) => probesFor(bundle.stemmer, head)),
  );
  return heads.flatMap((head, index) => (words[index] ?? []).flatMap((word) => asFirstPart(word, head)));
}

/** A base's stem begins the text, perhaps with its last consonant changed or swallowed by the suffix. */
function baseProbes(text: string): Probe[] {
  const stems = new Set<string>();
  for (let cut = Math.max(2, text.length - 12); cut <= text.length; cut++) {
    const [stem, rest] = [text.slice(0, cut), text.slice(cut)];
    stems.add(stem).add(harden(stem));
    if (rest.startsWith('san')) stems.add(`${stem}s`).add(`${stem}z`);
    if (rest.startsWith('isk')) stems.add(`${stem}ij`).add(`${stem}ik`);
    if (rest.startsWith('ib')) stems.add(`${stem}ig`);
  }
  return [...stems].map((stem) => [KIND.stem, stem]);
}

function costOfSuffix(base: Word, { kind, suffix }: Derivative): number {
  const crossesVoice = kind === 'action' && base.lemma.endsWith('ties') !== (suffix === 'šanās');
  return crossesVoice || kind === 'adjective' || kind === 'active' ? COST.unusualSuffix : COST.suffix;
}

/** Explains cleaned text from the fewest, longest and commonest parts, or not at all. */
export async function explain(bundle: Bundle, typed: string): Promise<Explanation | undefined> {
  const folded = fold(typed);
  if (folded.length < LENGTHS.min || folded.length > LENGTHS.max || !/^[a-z]+$/.test(folded))
    return undefined;

  const splits = [
    // Inflection's own ne-, jā- and vis- stand outside a prefix: jāpārlasa.
    ...bundle.stemmer
      .unprefixed(folded)
      .flatMap((rest) =>
        PREFIXES.filter(({ text }) => rest.startsWith(fold(text))).map((front) => ({ front, rest })),
      ),
    ...(await compoundFronts(bundle, folded)).map((front) => ({ front, rest: folded })),
  ].map(({ front, rest }) => ({ front, tail: rest.slice(front.text.length) }));
  const bases = await wordsByProbes(
    bundle,
    splits.map(({ tail }) => baseProbes(tail)),
  );

  let best: { cost: number; explanation: Explanation } | undefined;
  for (const [index, { front, tail }] of splits.entries()) {
    for (const base of bases[index] ?? []) {
      if (isName(base.lemma) || base.pos === 'pron' || (front.parts.length > 0 && !isSurePart(base)))
        continue;
      for (const derivative of [undefined, ...derivativesOf(base)]) {
        if (derivative && derivative.pos !== 'verb' && !tail.startsWith(fold(derivative.lemma.slice(0, -3))))
          continue;
        const made = derivative ?? base;
        const whole = prefixed(front.text, made);
        const readings = readingsOf(whole, folded).filter(
          (form) => !form.unlisted && !hasTags(form.tags, 'voc') && front.joins(base, made, form),
        );
        const asTyped = readings.filter(({ form }) => form === typed);
        // Someone who types one diacritic types them all.
        const forms = asTyped.length > 0 || typed !== folded ? asTyped : readings;
        const cost =
          front.cost +
          Math.log(base.n) +
          (derivative ? costOfSuffix(base, derivative) : 0) +
          COST.letterOfBase * stemOf(base).length +
          (whole.lemma === typed ? COST.dictionaryForm : 0) +
          (asTyped.length > 0 ? 0 : 5);
        if (forms.length === 0 || (best && best.cost <= cost)) continue;
        const suffix = derivative && { kind: derivative.kind, text: derivative.suffix };
        best = {
          cost,
          explanation: {
            lemma: whole.lemma,
            forms,
            prefixes: front.prefixes,
            parts: [...front.parts, base],
            suffix,
          },
        };
      }
    }
  }
  return best?.explanation;
}
