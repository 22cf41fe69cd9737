import * as v from 'valibot';
import { LANGUAGES, TARGET_LANGUAGES } from '@/dictionary/languages';
import { DeckName } from '@/study/decks';
import { CARD_DIRECTIONS, GRADES, LAST_BOX } from '@/study/leitner';

export const THEMES = ['system', 'light', 'dark'] as const;
export const DAILY_NEW = { min: 5, max: 50, usual: 10 };

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const isRealDate = v.check(
  (text: string) =>
    !Number.isNaN(Date.parse(text)) && new Date(text).toISOString().startsWith(text.slice(0, 10)),
);
const time = v.pipe(v.string(), v.isoTimestamp());
const day = v.pipe(v.string(), v.isoDate(), isRealDate);
const card = { lexemeId: count, direction: v.picklist(CARD_DIRECTIONS) };
const grade = v.picklist(GRADES);

const SETTINGS = {
  uiLang: v.picklist(LANGUAGES),
  targetLang: v.picklist(TARGET_LANGUAGES),
  theme: v.picklist(THEMES),
  dailyNew: v.pipe(count, v.minValue(DAILY_NEW.min), v.maxValue(DAILY_NEW.max)),
  cardDirection: card.direction,
  dataVersion: v.string(),
};
export type Settings = { [Name in keyof typeof SETTINGS]: v.InferOutput<(typeof SETTINGS)[Name]> };

/** A table's row, and the columns that identify one. */
const table = <Entries extends v.ObjectEntries>(entries: Entries, ...key: (keyof Entries & string)[]) => ({
  schema: v.object(entries),
  columns: Object.keys(entries),
  key: key as string[],
});

const setting = table(
  { name: v.picklist(Object.keys(SETTINGS) as (keyof Settings)[]), value: v.union([v.string(), v.number()]) },
  'name',
);

export const TABLES = {
  settings: {
    ...setting,
    schema: v.pipe(
      setting.schema,
      v.check(({ name, value }) => v.is(SETTINGS[name], value)),
    ),
  },
  favourites: table({ lexemeId: count, addedAt: time }, 'lexemeId'),
  recents: table({ lexemeId: count, query: v.string(), at: time }, 'lexemeId'),
  decks: table({ id, title: DeckName, createdAt: time }, 'id'),
  deckWords: table({ deckId: id, lexemeId: count, position: count }, 'deckId', 'lexemeId'),
  cards: table(
    {
      ...card,
      box: v.pipe(count, v.maxValue(LAST_BOX)),
      dueAt: day,
      lapses: count,
      reviews: count,
      lastGrade: grade,
    },
    'lexemeId',
    'direction',
  ),
  /** Running totals of the log, so that no screen has to read it. */
  days: table({ day, reviews: count, introduced: count }, 'day'),
  reviews: table({ id, ...card, grade, at: time, day }, 'id'),
};

export type TableName = keyof typeof TABLES;
export type Row<Name extends TableName> = v.InferOutput<(typeof TABLES)[Name]['schema']>;
export type Records = { [Name in TableName]: Row<Name>[] };

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** The review log stays in SQL. Every other table is also held in memory. */
export type HeldTable = Exclude<TableName, 'reviews'>;
export const HELD_TABLES = TABLE_NAMES.filter((name) => name !== 'reviews');

/** A change to one table: it is cleared, then loses rows, then gains or replaces rows. */
export type Change<Name extends TableName = TableName> = {
  [Each in Name]: { table: Each; clear?: boolean; remove?: readonly Row<Each>[]; put?: readonly Row<Each>[] };
}[Name];

export const keyOf = (name: TableName, row: object): string =>
  TABLES[name].key.map((column) => (row as Record<string, unknown>)[column]).join(' ');
