import { CASES } from '../grammar';

/** A form is prefix + stem + ending. The prefix is ne, jā, vis or an auxiliary verb with its space. */
export interface Rule {
  prefix: string;
  ending: string;
  tags: string;
  /** Recognised in a text, but too marginal to teach in a table. */
  unlisted?: boolean;
}

export type Table = readonly Rule[];

/** One stem with the endings that it takes. A word's inflection is a few of these. */
export type Block = readonly [stem: string, table: Table];

const joinTags = (...tags: string[]) => tags.filter(Boolean).join('.');

/**
 * Reads space-separated endings, one for each slot. `/` parts variants, `0` is the bare stem,
 * and `-` is a form that this stem does not make.
 */
export function row(slots: readonly string[], endings: string): Table {
  return endings.split(' ').flatMap((cell, place) =>
    cell === '-'
      ? []
      : cell.split('/').map((ending) => ({
          prefix: '',
          ending: ending === '0' ? '' : ending,
          tags: slots[place] ?? '',
        })),
  );
}

export const single = (tags: string, endings: string): Table => row([tags], endings);

export const cases = (singular: string, plural = '-'): Table => [
  ...row(
    CASES.map((name) => `${name}.sg`),
    singular,
  ),
  ...row(
    CASES.map((name) => `${name}.pl`),
    plural,
  ),
];

interface Extension {
  prefix?: string;
  /** Goes between the stem and each ending. */
  suffix?: string;
  tags?: string;
  unlisted?: boolean;
}

export const extend = (table: Table, { prefix = '', suffix = '', tags = '', unlisted }: Extension): Table =>
  table.map((rule) => ({
    prefix: prefix + rule.prefix,
    ending: suffix + rule.ending,
    tags: joinTags(tags, rule.tags),
    unlisted: unlisted ?? rule.unlisted,
  }));

export const genders = (masculine: Table, feminine: Table): Table => [
  ...extend(masculine, { tags: 'm' }),
  ...extend(feminine, { tags: 'f' }),
];

/** Makes a function that rewrites the end of a stem by the longest of the given changes. */
export function alternation(changes: Record<string, string>): (stem: string) => string {
  const pattern = new RegExp(`(?:${Object.keys(changes).join('|')})$`);
  return (stem) => stem.replace(pattern, (end) => changes[end] ?? end);
}
