import { isName, type Grammar } from '../grammar';
import { fold } from '../text';
import { blocksOf } from './paradigms';
import type { Rule, Table } from './table';

export interface Form {
  form: string;
  tags: string;
  prefix: string;
  stem: string;
  ending: string;
  unlisted: boolean;
}

const LACKED = {
  singular: /\bsg\b/,
  plural: /\bpl\b/,
  degrees: /\b(?:cmp|sup)\b/,
  persons: /\b[12]\b/,
};

/**
 * Writers do pluralise abstract nouns and compare absolute adjectives, so such forms are only
 * unlisted. The singular of durvis and the plural of Rīga do not exist at all.
 */
function makeForm(
  { lemma, lacks }: Grammar,
  stem: string,
  { prefix, ending, tags, unlisted }: Rule,
): Form | undefined {
  const lacked = lacks ? LACKED[lacks].test(tags) : false;
  if (lacked && (lacks === 'singular' || isName(lemma))) return undefined;
  return { form: prefix + stem + ending, tags, prefix, stem, ending, unlisted: lacked || unlisted === true };
}

export const inflects = (word: Grammar): boolean => blocksOf(word).length > 0;

/** Every form that the word's tables show. */
export function formsOf(word: Grammar): Form[] {
  const forms = new Map<string, Form>();
  for (const [stem, table] of blocksOf(word)) {
    for (const rule of table) {
      const form = !rule.unlisted && makeForm(word, stem, rule);
      if (form && !form.unlisted) forms.set(`${form.tags} ${form.form}`, form);
    }
  }
  return [...forms.values()];
}

/** The folded stems under which the word is indexed. */
export const stemsOf = (word: Grammar): string[] => [
  ...new Set(blocksOf(word).map(([stem]) => fold(stem.toLowerCase()))),
];

/** A table's rules by folded prefix, then by folded ending. */
type TableIndex = [prefix: string, endings: Map<string, Rule[]>][];
const indexes = new WeakMap<Table, TableIndex>();

export function indexOf(table: Table): TableIndex {
  const known = indexes.get(table);
  if (known) return known;
  const byPrefix = new Map<string, Map<string, Rule[]>>();
  for (const rule of table) {
    const [prefix, ending] = [fold(rule.prefix), fold(rule.ending)];
    const endings = byPrefix.get(prefix) ?? new Map<string, Rule[]>();
    byPrefix.set(prefix, endings.set(ending, [...(endings.get(ending) ?? []), rule]));
  }
  const index = [...byPrefix];
  indexes.set(table, index);
  return index;
}

/** The word's forms that fold to this text. */
export function readingsOf(word: Grammar, folded: string): Form[] {
  const forms: Form[] = [];
  for (const [stem, table] of blocksOf(word)) {
    const foldedStem = fold(stem.toLowerCase());
    if (!folded.includes(foldedStem)) continue;
    for (const [prefix, endings] of indexOf(table)) {
      if (!folded.startsWith(prefix) || !folded.startsWith(foldedStem, prefix.length)) continue;
      for (const rule of endings.get(folded.slice(prefix.length + stem.length)) ?? []) {
        const form = makeForm(word, stem, rule);
        if (form) forms.push(form);
      }
    }
  }
  return forms;
}

/** A listed form that begins with the cleaned text: as typed if there is one, or else after folding. */
export function completionOf(word: Grammar, typed: string): Form | undefined {
  const folded = fold(typed);
  let fallback: Form | undefined;
  for (const [stem, table] of blocksOf(word)) {
    const foldedStem = fold(stem.toLowerCase());
    for (const [prefix, endings] of indexOf(table)) {
      // A bare ne or jā begins a form of every verb, and so points to none.
      if (folded.length <= prefix.length || !folded.startsWith(prefix)) continue;
      const rest = folded.slice(prefix.length);
      if (!foldedStem.startsWith(rest) && !rest.startsWith(foldedStem)) continue;
      const begun = rest.slice(stem.length);
      for (const [ending, rules] of endings) {
        if (!ending.startsWith(begun)) continue;
        const forms = rules
          .flatMap((rule) => makeForm(word, stem, rule) ?? [])
          .filter((form) => !form.unlisted);
        const exact = forms.find(({ form }) => form.toLowerCase().startsWith(typed));
        if (exact) return exact;
        fallback ??= forms[0];
        if (forms.length > 0 && !begun) break;
      }
    }
  }
  return fallback;
}
