import type { Grammar, PartOfSpeech } from '@/latvian/grammar';
import { InputError } from '../faults';

export interface Element {
  name: string;
  attributes: Record<string, string | undefined>;
  children: (Element | string)[];
}

export interface SourceForm extends Partial<Grammar> {
  lemma: string;
  respelling?: string;
}

export interface SourceEntry {
  homonym: number;
  /** The headword, then its variants and derivatives. */
  forms: SourceForm[];
  senses: { number: string; definition: string; examples: string[] }[];
}

const PARTS: Record<string, PartOfSpeech> = {
  Lietvārds: 'noun',
  'Darbības vārds': 'verb',
  'Īpašības vārds': 'adj',
  'Apstākļa vārds': 'adv',
  Vietniekvārds: 'pron',
  'Skaitļa vārds': 'num',
  Prievārds: 'prep',
  Saiklis: 'conj',
  Partikula: 'part',
  'Izsauksmes vārds': 'interj',
  Saīsinājums: 'other',
};
const GENDERS: Record<string, 'm' | 'f'> = { Vīriešu: 'm', Sieviešu: 'f' };

const childrenOf = (parents: Element[], name: string, type?: string): Element[] =>
  parents.flatMap(({ children }) =>
    children.filter(
      (child): child is Element =>
        typeof child !== 'string' && child.name === name && (!type || child.attributes.type === type),
    ),
  );

const rawText = (node: Element | string): string =>
  typeof node === 'string' ? node : node.children.map(rawText).join('');

const raised = (text: string, signs: string) =>
  text.replace(/[\d+-]/g, (sign) => signs.charAt('0123456789+-'.indexOf(sign)));

/** An element's text, without the editors' markup that survives in the export. */
export const textOf = (element?: Element): string =>
  (element ? rawText(element) : '')
    .replace(/\[([^\]]*)\]\{[^}]*\}/g, '$1')
    .replace(/<\/?(?:i|b|u|em|strong|su[bp])>/g, '')
    .replace(/~([^~\s]+)~/g, (_, text: string) => raised(text, '₀₁₂₃₄₅₆₇₈₉₊₋'))
    .replace(/\^([^^\s]+)\^/g, (_, text: string) => raised(text, '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻'))
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');

/** Tēzaurs marks a broad e with a cedilla, and tones with accents that we do not show. */
function toRespelling(pronunciation: string): string | undefined {
  const respelling = pronunciation
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u0303ʲ[\]]/g, '')
    .replaceAll('e\u0327', 'æ')
    .normalize('NFC');
  return /^[a-zāčēģīķļņōšūžæǣŋˈ -]+$/.test(respelling) ? respelling : undefined;
}

/** Only a group's own properties count: those inside a restriction describe something else. */
const flags = (groups: Element[], name: string) =>
  childrenOf(childrenOf(groups, 'gramGrp', 'properties'), 'gram', name).map(textOf);

function toForm(form: Element, ofEntry: Element[]): SourceForm {
  const groups = childrenOf([form], 'gramGrp');
  const flag = (name: string) => flags([...groups, ...ofEntry], name)[0] ?? '';
  const [paradigm, stems] = textOf(childrenOf(groups, 'iType', 'computational')[0]).split(':');
  const only = childrenOf(groups, 'gramGrp', 'Formā/atvasinājumā').filter(
    ({ attributes }) => (attributes.subtype ?? 'Tikai') === 'Tikai',
  );
  const numbers = flags(only, 'Skaitlis');
  return {
    lemma: textOf(childrenOf([form], 'orth')[0]),
    pos: PARTS[flag('Vārdšķira')],
    paradigm: paradigm || undefined,
    stems,
    gender: flags(groups, 'Locīšanas_īpatnības').includes('Kopdzimte') ? 'mf' : GENDERS[flag('Dzimte')],
    lacks: numbers.includes('Daudzskaitlis')
      ? 'singular'
      : numbers.includes('Vienskaitlis')
        ? 'plural'
        : undefined,
    respelling: toRespelling(textOf(childrenOf([form], 'pron')[0])),
  };
}

function sensesOf(parent: Element, outer = ''): SourceEntry['senses'] {
  return childrenOf([parent], 'sense').flatMap((sense, index) => {
    const number = `${outer}${index + 1}`;
    const definition = textOf(childrenOf([sense], 'def')[0]);
    const examples = childrenOf(childrenOf([sense], 'cit', 'example'), 'quote')
      .map(textOf)
      .filter(Boolean)
      .slice(0, 1);
    return [...(definition ? [{ number, definition, examples }] : []), ...sensesOf(sense, `${number}.`)];
  });
}

/** Reads one `entry`, whose hidden parts are already gone, if it has one of the wanted lemmas. */
export function toSourceEntry(entry: Element, wanted: Set<string>): SourceEntry | undefined {
  const forms = childrenOf([entry], 'form');
  const lemmas = childrenOf(forms, 'orth').map(textOf).filter(Boolean);
  if (lemmas.length === 0) throw new InputError('it has no lemma');
  const homonym = Number(entry.attributes.n ?? 1);
  if (!Number.isInteger(homonym)) throw new InputError(`its homonym number is "${entry.attributes.n}"`);
  if (entry.attributes.type === 'affix' || !lemmas.some((lemma) => wanted.has(lemma))) return undefined;
  return {
    homonym,
    forms: forms.map((form) => toForm(form, childrenOf([entry], 'gramGrp'))),
    senses: sensesOf(entry),
  };
}
