export const PARTS_OF_SPEECH = [
  'noun',
  'adj',
  'verb',
  'adv',
  'pron',
  'num',
  'prep',
  'conj',
  'part',
  'interj',
  'other',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

/** `mf` is the common gender of paziņa. */
export const GENDERS = ['m', 'f', 'mf'] as const;

/** What a word's table goes without. A verb that lacks `persons` has only the third. */
export const GAPS = ['singular', 'plural', 'degrees', 'persons'] as const;

/** All that inflection needs to know about a word. */
export interface Grammar {
  lemma: string;
  pos: PartOfSpeech;
  /** Tēzaurs's name for it, such as noun-4f. */
  paradigm: string;
  gender?: (typeof GENDERS)[number] | null;
  /** First conjugation only: `infinitive;present;past`, with commas between alternatives. */
  stems?: string | null;
  lacks?: (typeof GAPS)[number] | null;
}

export const CASES = ['nom', 'gen', 'dat', 'acc', 'ins', 'loc', 'voc'] as const;
export const PERSONS = ['1.sg', '2.sg', '3', '1.pl', '2.pl'] as const;

export const VERB_PREFIXES = ['aiz', 'ap', 'at', 'ie', 'iz', 'no', 'pa', 'pār', 'pie', 'sa', 'uz'] as const;
export type VerbPrefix = (typeof VERB_PREFIXES)[number];

export const isName = (lemma: string): boolean => lemma !== lemma.toLowerCase();

/** Whether dot-joined `tags` hold every one of the dot-joined `wanted`. */
export function hasTags(tags: string, wanted: string): boolean {
  const dotted = `.${tags}.`;
  return wanted.split('.').every((tag) => !tag || dotted.includes(`.${tag}.`));
}
