import { PERSONS, type Grammar } from '../grammar';
import { DEGREES, PAST_ACTIVE, PAST_REFLEXIVE, POSITIVE } from './adjectives';
import { harden, soften } from './consonants';
import { extend, row, single, type Block, type Table } from './table';
import { verbStems } from './verb-stems';

const persons = (tags: string, endings: string) => extend(row(PERSONS, endings), { tags });

function negatable(...tables: Table[]): Table {
  const table = tables.flat();
  return [...table, ...extend(table, { prefix: 'ne', tags: 'neg' })];
}

/** The auxiliary of a compound form carries its negation: esmu pircis, neesmu pircis. */
const after = (auxiliary: string, table: Table): Table => [
  ...extend(table, { prefix: `${auxiliary} ` }),
  ...extend(table, { prefix: auxiliary === 'ir' ? 'nav ' : `ne${auxiliary} `, tags: 'neg' }),
];

const AUXILIARIES = [
  ...persons('ind.prs.perf', 'esmu esi ir esam esat'),
  ...persons('ind.pst.perf', 'biju biji bija bijām bijāt'),
  ...persons('ind.fut.perf', 'būšu būsi būs būsim būsiet'),
  ...row(['cond.perf', 'rel.prs.perf', 'rel.fut.perf'], 'būtu esot būšot'),
];

const perfect = (number: 'sg' | 'pl', endings: string): Table =>
  AUXILIARIES.filter(({ tags }) => !tags.endsWith(number === 'sg' ? 'pl' : 'sg')).flatMap(
    ({ ending: auxiliary, tags }) => after(auxiliary, single(tags, endings)),
  );

function debitive(ending: string): Table {
  const form = (tags: string) => extend(single(tags, ending), { prefix: 'jā' });
  return [
    ...form('deb'),
    ...extend(form('deb'), { prefix: 'nav ', tags: 'neg' }),
    ...extend(form('deb'), { prefix: 'ir ', unlisted: true }),
    ...after('bija', form('deb.pst')),
    ...after('būs', form('deb.fut')),
    ...after('būtu', form('deb.cond')),
    ...after('esot', form('deb.rel')),
  ];
}

/** The endings of one voice, grouped by the stem that takes them. */
function voice(reflexive: boolean) {
  const pick = (active: string, middle: string) => (reflexive ? middle : active);
  const past = reflexive ? PAST_REFLEXIVE : PAST_ACTIVE;
  // A reflexive verb borrows these participles from the active one: smieties, smejošs.
  const participle = (tags: string, suffix: string) => [
    ...extend(POSITIVE, { tags, suffix, unlisted: reflexive }),
    ...extend(DEGREES, { tags, suffix, unlisted: true }),
  ];
  const present = (a: string) =>
    negatable(
      persons('ind.prs', pick(`- - - ${a}m ${a}t`, `- - - ${a}mies ${a}ties`)),
      row(['conv', 'rel.prs', 'conv2'], pick(`ot ot ${a}m`, `oties oties ${a}mies`)),
      participle('ptcp.prs.pass', `${a}m`),
    );
  const second = (ending: string) => negatable(row(['ind.prs.2.sg', 'imp.2.sg'], `${ending} ${ending}`));
  const third = (ending: string) => [
    ...negatable(single('ind.prs.3', ending)),
    ...extend(negatable(single('imp.3', ending)), { prefix: 'lai ' }),
    ...debitive(ending),
  ];
  return {
    infinitive: negatable(row(['inf', 'cond'], pick('t tu', 'ties tos')), participle('ptcp.pst.pass', 't')),
    semi: negatable(
      reflexive
        ? row(['semi.m', 'semi.f'], 'damies damās')
        : row(['semi.m.sg', 'semi.f.sg', 'semi.m.pl', 'semi.f.pl'], 'dams dama dami damas'),
    ),
    future: negatable(
      persons('ind.fut', pick('šu si s sim siet/sit', 'šos sies sies simies sieties/sities')),
      row(['imp.1.pl', 'rel.fut'], pick('sim šot', 'simies šoties')),
    ),
    first: negatable(single('ind.prs.1.sg', pick('u', 'os'))),
    present: { short: present('a'), long: present('ā') },
    presentActive: negatable(participle('ptcp.prs.act', 'oš')),
    second: { bare: second(pick('0', 'ies')), withI: second(pick('i', 'ies')) },
    imperative: negatable(single('imp.2.pl', pick('iet', 'ieties'))),
    third: { short: third(pick('0', 'as')), long: third(pick('a', 'ās')) },
    past: negatable(persons('ind.pst', pick('u i a ām āt', 'os ies ās āmies āties'))),
    pastSoft: [
      ...negatable(extend(past.soft, { tags: 'ptcp.pst.act' })),
      ...perfect('sg', pick('is', 'ies')),
    ],
    pastHard: [
      ...negatable(extend(past.hard, { tags: 'ptcp.pst.act' })),
      ...(reflexive ? extend(PAST_ACTIVE.hard, { tags: 'ptcp.pst.act', unlisted: true }) : []),
      ...perfect('sg', pick('usi', 'usies')),
      ...perfect('pl', pick('uši/ušas', 'ušies/ušās')),
    ],
  };
}

const ACTIVE = voice(false);
const REFLEXIVE = voice(true);

const IS = [...single('ind.prs.3', '0'), ...extend(single('imp.3', '0'), { prefix: 'lai ' })];
const IR_AND_NAV: Block[] = [
  ['ir', IS],
  ['nav', extend(IS, { tags: 'neg' })],
];
const MUST_BE = debitive('t');

function buildConjugationBlocks(word: Grammar): Block[] {
  const endings = word.lemma.endsWith('ties') ? REFLEXIVE : ACTIVE;
  const stems = verbStems(word);
  const length = stems.long ? 'long' : 'short';
  const isBe = stems.third.length === 0;
  const each = (variants: string[], table: Table) => variants.map((stem): Block => [stem, table]);
  return [
    [stems.infinitive, endings.infinitive],
    ...each(isBe ? stems.present.map((stem) => `${stem}m`) : stems.present, endings.first),
    ...each(stems.third, endings.third[length]),
    ...(word.lemma === 'būt' ? IR_AND_NAV : []),
    ...each(isBe ? [stems.infinitive] : [], MUST_BE),
    ...stems.second.flatMap(([stem, addsI]): Block[] => [
      [stem, endings.second[addsI ? 'withI' : 'bare']],
      [word.paradigm === 'verb-2' ? `${stem}j` : stem, endings.imperative],
    ]),
    ...each(stems.present, endings.present[length]),
    ...each(
      stems.present.map((stem) => stem.replace(/sēž$/, 'sēd')),
      endings.presentActive,
    ),
    // An s that stands for t or d is written z before -dams: vest, veda, vezdams.
    [/[td]$/.test(stems.past.join()) ? stems.infinitive.replace(/s$/, 'z') : stems.infinitive, endings.semi],
    ...each(stems.past, endings.past),
    ...each(stems.future, endings.future),
    ...each(stems.past.map(soften), endings.pastSoft),
    ...each(stems.past.map(harden), endings.pastHard),
  ];
}

/** Verbs, with any prefix, whose present is standard in both conjugation 2 and 3: pētīju or pētu. */
const DUAL_CONJUGATION = /(?:cien|dēst|mēr|peln|pest|pēt|velt|vēst|vēt)īt(?:ies)?$/;
const ALTERNATE_PARADIGMS: Record<string, string> = {
  'verb-2': 'verb-3a',
  'verb-2r': 'verb-3ar',
  'verb-3a': 'verb-2',
  'verb-3ar': 'verb-2r',
};

export function buildVerbBlocks(word: Grammar): Block[] {
  const blocks = buildConjugationBlocks(word);
  const alternateParadigm = ALTERNATE_PARADIGMS[word.paradigm];
  if (!alternateParadigm || !DUAL_CONJUGATION.test(word.lemma)) return blocks;
  const alternateBlocks = buildConjugationBlocks({ ...word, paradigm: alternateParadigm });
  const isDuplicate = ([stem, table]: Block) =>
    blocks.some((block) => block[0] === stem && block[1] === table);
  return [...blocks, ...alternateBlocks.filter((block) => !isDuplicate(block))];
}
