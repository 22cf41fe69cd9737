import { CASES, type Grammar } from '../grammar';
import { definiteBlocks, feminine, masculine } from './adjectives';
import { cases, extend, genders, row, single, type Block, type Table } from './table';

/** A suppletive table has no stem, so each of its forms is a stem of its own. */
const wholeForms = (table: Table): Block[] => table.map((rule) => [rule.ending, [{ ...rule, ending: '' }]]);

const HE = extend(masculine('š'), { tags: 'm' });
const SHE = extend(feminine('a'), { tags: 'f' });
const THREE = genders(
  cases('-', 'īs iju im/ijiem īs im/ijiem ijos/īs'),
  cases('-', 'īs iju im/ijām īs im/ijām ijās/īs'),
);
const plural = (table: Table) => table.filter((rule) => rule.tags.endsWith('pl'));

const IRREGULAR: Record<string, Block[]> = {
  vecaistēvs: wholeForms(
    cases(
      'vecaistēvs vecātēva vecajamtēvam/vecamtēvam vecotēvu vecotēvu vecajātēvā vecaistēvs',
      'vecietēvi vecotēvu vecajiemtēviem vecostēvus vecajiemtēviem vecajostēvos vecietēvi',
    ),
  ),
  vecāmāte: wholeForms(
    cases(
      'vecāmāte vecāsmātes vecajaimātei/vecaimātei vecomāti vecomāti vecajāmātē vecāmāte',
      'vecāsmātes vecomāšu vecajāmmātēm vecāsmātes vecajāmmātēm vecajāsmātēs vecāsmātes',
    ),
  ),
  es: wholeForms(cases('es manis man mani mani manī')),
  tu: wholeForms(cases('tu tevis tev tevi tevi tevī')),
  mēs: wholeForms(cases('-', 'mēs mūsu mums mūs mums mūsos')),
  jūs: wholeForms(cases('-', 'jūs jūsu jums jūs jums jūsos')),
  sevis: [['sev', row(CASES, '- is 0 i i ī')]],
  viņš: [['viņ', HE]],
  viņa: [['viņ', SHE]],
  viņi: [['viņ', plural(HE)]],
  tas: [
    [
      't',
      genders(
        cases('as ā am o o ajā/ai/anī', 'ie o iem os iem ajos/ais/anīs'),
        cases('ā ās ai o o ajā/ai/anī', 'ās o ām ās ām ajās/ais/anīs'),
      ),
    ],
  ],
  šis: [
    [
      'š',
      genders(
        cases('is ī/ā im o o ajā/ai/inī', 'ie o iem os iem ajos/ais/inīs'),
        cases('ī īs/ās ai o o ajā/ai/inī', 'īs o īm īs īm ajās/ais/inīs'),
      ),
    ],
  ],
  pats: [
    ['pat', genders(single('nom.sg', 's'), single('nom.sg', 'i'))],
    ['paš', genders(masculine('-'), feminine('-'))],
  ],
  trīs: [['tr', THREE]],
  pustrīs: [['pustr', THREE]],
};

const KAS = row(CASES, 'as ā am o o');
const IN_S = genders(masculine('s'), feminine('a'));
const BY_LAST_LETTER: Record<string, Table> = { s: IN_S, š: [...HE, ...SHE], i: plural(IN_S) };

/** Pronouns, cardinal numerals and the nouns in which both halves decline. Their lemma tells how they decline. */
export function pronounBlocks(word: Grammar): Block[] {
  const { lemma } = word;
  const irregular = IRREGULAR[lemma];
  if (irregular) return irregular;
  if (lemma.endsWith('kas')) return [[lemma.slice(0, -2), KAS]];
  if (lemma.endsWith('ais')) return definiteBlocks(word);
  // Both halves of "tas pats" decline, which only a phrase can do; kaut never changes.
  const table = /^(?:kaut )?\S+$/.test(lemma) && BY_LAST_LETTER[lemma.slice(-1)];
  return table ? [[lemma.slice(0, -1), table]] : [];
}
