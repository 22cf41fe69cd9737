import type { Grammar } from '../grammar';
import { soften } from './consonants';
import { alternation } from './table';

/** The stems from which every form of a verb is made. A list holds variants. */
export interface VerbStems {
  infinitive: string;
  future: string[];
  present: string[];
  /** Of the second person singular and the imperative, and whether the active singular adds -i. */
  second: (readonly [stem: string, addsI: boolean])[];
  third: string[];
  past: string[];
  /** The present of lasīt (lasa, lasām) against that of gribēt (grib, gribam). */
  long: boolean;
}

const dropJ = alternation({ bj: 'b', mj: 'm', pj: 'p', ļ: 'l' });

function secondPerson(present: string, past: string): VerbStems['second'][number] {
  // The past shows which consonant hides behind š or ž: laiž, laid; griež, griez.
  if (/[šž]$/.test(present)) return [present.slice(0, -1) + past.slice(-1), false];
  // Kļūsti, krīti and atrodi, but met, cērt and dod.
  const addsI = /(?<![rm])[tdp]$/.test(present) && present !== past && !present.endsWith('dod');
  return [soften(dropJ(present)), addsI];
}

function firstConjugation(stems: string): VerbStems {
  const [[infinitive = ''] = [], present = [], past = []] = stems.split(';').map((stem) => stem.split(','));
  return {
    infinitive,
    future: /[sz]$/.test(infinitive) ? past.map((stem) => `${stem}ī`) : [infinitive],
    present,
    second: present.map((stem) => secondPerson(stem, past[0] ?? '')),
    third: present,
    past,
    long: false,
  };
}

const changePresent = alternation({ c: 'k', dz: 'g', l: 'ļ', d: 'ž' });

export function verbStems({ lemma, paradigm, stems }: Grammar): VerbStems {
  if (stems) return firstConjugation(stems);
  const infinitive = lemma.replace(/t(?:ies)?$/, '');
  const withJ = `${infinitive}j`;
  const regular = { infinitive, future: [infinitive], past: [withJ], long: false };

  if (paradigm === 'verb-1i') {
    const prefix = infinitive.slice(0, -2);
    const goes = infinitive.endsWith('ie');
    const present = prefix + (goes ? 'ej' : 'es');
    const past = prefix + (goes ? 'gāj' : 'bij');
    return {
      ...regular,
      present: [present],
      second: [[present, !goes]],
      third: goes ? [`${prefix}iet`] : [],
      past: [past],
    };
  }
  if (paradigm.startsWith('verb-2')) {
    const short = lemma.endsWith('ties') ? withJ : infinitive;
    const variantStems = infinitive.endsWith('dabū') ? [`${infinitive}n`] : [];
    return {
      ...regular,
      present: [withJ, ...variantStems],
      second: [[short, false]],
      third: [short, ...variantStems],
    };
  }
  const base = infinitive.slice(0, -1);
  const present = paradigm.startsWith('verb-3b') ? changePresent(base) : base;
  const long = /(?:ī|inā|sargā)$/.test(infinitive);
  // Saki and māki keep the changed consonant; guli, sēdi and teci do not.
  const second = long || base.endsWith('māc') ? present : base;
  return { ...regular, present: [present], second: [[second, true]], third: [present], long };
}
