import { CASES, PERSONS } from '../grammar';
import type { Form } from './engine';

/** The choices that split a big table into pages. An empty option is the unmarked one. */
const FACETS = {
  section: ['', 'tenses', 'moods', 'participles'],
  participle: ['', 'ptcp.pst.act', 'ptcp.pst.pass', 'ptcp.prs.act', 'ptcp.prs.pass'],
  polarity: ['', 'neg'],
  degree: ['', 'cmp', 'sup'],
  definiteness: ['', 'indef', 'def'],
  gender: ['', 'm', 'f'],
} as const;
export type Facet = keyof typeof FACETS;
export type Choices = { [Name in Facet]: (typeof FACETS)[Name][number] };
export const FACET_NAMES = Object.keys(FACETS) as Facet[];

/** A cell has the tags of its grid, its row and its column. */
interface Layout {
  title?: Choices['participle'] | 'perf' | 'imp' | 'cond' | 'deb' | 'rel' | 'unchanging';
  tags: string;
  rows: readonly string[];
  columns: readonly string[];
}

export interface Grid extends Layout {
  cell: (row: string, column: string) => Form[];
}

export interface Page {
  choices: Choices;
  grids: Grid[];
}

const TENSES = ['prs', 'pst', 'fut'];
const list = (title: Layout['title'], tags: string, rows: readonly string[]): Layout => ({
  title,
  tags,
  rows,
  columns: [''],
});

function layoutsOf({ section, participle, polarity, degree, definiteness, gender }: Choices): Layout[] {
  const agreement = [participle, degree, definiteness, gender].filter(Boolean).join('.');
  const declension = {
    title: participle,
    tags: `${polarity}.${agreement}`,
    rows: CASES,
    columns: ['', 'sg', 'pl'],
  };
  if ((section === 'participles') !== Boolean(participle)) return [];
  if (participle)
    return [
      declension,
      list('unchanging', polarity, [
        'inf',
        'conv',
        'conv2',
        'semi.m',
        'semi.f',
        'semi.m.sg',
        'semi.f.sg',
        'semi.m.pl',
        'semi.f.pl',
      ]),
    ];
  if (!section) return [declension];
  if (agreement) return [];
  if (section === 'tenses') {
    return [
      { tags: `${polarity}.ind`, rows: PERSONS, columns: TENSES },
      { title: 'perf', tags: `${polarity}.ind.perf`, rows: PERSONS, columns: TENSES },
    ];
  }
  return [
    list('imp', `${polarity}.imp`, PERSONS),
    list('cond', `${polarity}.cond`, ['', 'perf']),
    list('deb', `${polarity}.deb`, ['', 'pst', 'fut', 'cond', 'rel']),
    list('rel', `${polarity}.rel`, ['prs', 'fut', 'prs.perf', 'fut.perf']),
  ];
}

const PLAIN: Choices = {
  section: '',
  participle: '',
  polarity: '',
  degree: '',
  definiteness: '',
  gender: '',
};

const cellKeyCache = new Map<string, string>();

/** Returns `tags` in canonical order. Memoized, because all words share a fixed set of tag strings. */
function getCellKey(tags: string): string {
  let key = cellKeyCache.get(tags);
  if (key === undefined) {
    key = tags.split('.').filter(Boolean).sort().join('.');
    cellKeyCache.set(tags, key);
  }
  return key;
}

/** Lays a word's forms out in pages. Rows, columns and pages without a form are left out. */
export function pagesOf(forms: Form[]): Page[] {
  const cells = new Map<string, Form[]>();
  for (const form of forms)
    cells.set(getCellKey(form.tags), [...(cells.get(getCellKey(form.tags)) ?? []), form]);

  function fill(layout: Layout): Grid {
    const cell = (row: string, column: string) =>
      cells.get(getCellKey(`${layout.tags}.${row}.${column}`)) ?? [];
    const columns = layout.columns.filter((column) =>
      layout.rows.some((row) => cell(row, column).length > 0),
    );
    return {
      ...layout,
      cell,
      columns,
      rows: layout.rows.filter((row) => columns.some((column) => cell(row, column).length > 0)),
    };
  }
  if (cells.has('cmp')) return [{ choices: PLAIN, grids: [fill(list(undefined, '', FACETS.degree))] }];

  const used = new Set([
    '',
    ...[...cells.keys()].flatMap((key) => key.split('.')),
    ...(cells.has('inf') ? [...FACETS.section, ...FACETS.participle] : []),
  ]);
  const combinations = FACET_NAMES.reduce(
    (sofar, name) =>
      sofar.flatMap((choices) =>
        FACETS[name].filter((option) => used.has(option)).map((option) => ({ ...choices, [name]: option })),
      ),
    [PLAIN],
  );
  return combinations.flatMap((choices) => {
    const grids = layoutsOf(choices)
      .map(fill)
      .filter(({ rows }) => rows.length > 0);
    return grids.some(({ title }) => title !== 'unchanging') ? { choices, grids } : [];
  });
}

const sharesEarlierChoices = (a: Page, b: Page, facet: Facet) =>
  FACET_NAMES.slice(0, FACET_NAMES.indexOf(facet)).every((name) => a.choices[name] === b.choices[name]);

/** For each option that a facet offers on this page, the page with that option that differs least. */
export function turnsFrom(pages: Page[], current: Page, facet: Facet): Map<Choices[Facet], Page> {
  const likeness = (page?: Page) =>
    FACET_NAMES.filter((name) => page?.choices[name] === current.choices[name]).length;
  const turns = new Map<Choices[Facet], Page>();
  for (const page of pages.filter((each) => sharesEarlierChoices(each, current, facet))) {
    const best = turns.get(page.choices[facet]);
    if (!best || likeness(page) > likeness(best)) turns.set(page.choices[facet], page);
  }
  return turns;
}

export const formsOnPage = ({ grids }: Page): Form[] =>
  grids.flatMap(({ rows, columns, cell }) =>
    rows.flatMap((row) => columns.flatMap((column) => cell(row, column))),
  );
