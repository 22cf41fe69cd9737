import { createStemmer } from '@/latvian/inflection/candidate-stems';
import { createBatchLoader } from './batch-loader';
import { byLanguage, LANGUAGES, type Language } from './languages';
import type { Meta, StoredSense } from './schema';
import type { Entry, Sense, TezaursEntry, Word } from './word';

/**
 * Runs a query that yields one text. A trip to SQLite costs more than most of our queries do, and
 * rows cross slowly, so each query gathers its whole answer into one JSON value.
 */
export type Sql = (query: string, ...parameters: (string | number)[]) => Promise<string>;

export type Probe = readonly [kind: number, key: string];

const WORD_JSON = `json_object('n', w.n, 'id', w.id, 'rank', rank, 'lemma', lemma, 'pos', pos, 'paradigm', paradigm,
  'gender', gender, 'stems', stems, 'lacks', lacks, 'ipa', ipa, 'translations', json(translations))`;
const wordsBy = (column: string, list: string) =>
  `SELECT json_group_array(${WORD_JSON}) FROM json_each(${list}) wanted CROSS JOIN word w ON w.${column} = wanted.value`;
const eachProbe = (postings: string) =>
  `SELECT '[' || group_concat('[' || coalesce(${postings}, '') || ']') || ']' FROM json_each(?) p`;
const exactIn = (table: string) =>
  `(SELECT postings FROM ${table} t WHERE kind = p.value ->> 0 AND t.key = p.value ->> 1)`;

const QUERIES = {
  meta: 'SELECT value FROM meta WHERE key = ?',
  exact: eachProbe(exactIn('term')),
  // A prefix that begins many keys has its answer stored, so no scan is long.
  prefix: eachProbe(`${exactIn('busy_prefix')}, (SELECT group_concat(postings) FROM term t
    WHERE kind = p.value ->> 0 AND t.key BETWEEN p.value ->> 1 AND (p.value ->> 1) || char(1114111))`),
  byIndex: wordsBy('n', '?'),
  byId: wordsBy('id', '?'),
  entries: `SELECT json_group_array(json_array(${WORD_JSON}, json(senses), json((${wordsBy('n', 'related')})), json(tezaurs)))
    FROM json_each(?) ids CROSS JOIN word w ON w.id = ids.value CROSS JOIN entry USING (n)`,
  vocabulary: `SELECT coalesce((SELECT words FROM vocabulary WHERE language = ? AND length = ?), '')`,
};

const toTexts = (texts: string[]) => byLanguage(LANGUAGES, (_, index) => texts[index] ?? '');

const toSense = ([definition, example = [], labels = [], government = []]: StoredSense): Sense => ({
  definition: toTexts(definition),
  example: example.length > 0 ? toTexts(example) : undefined,
  labels,
  government,
});

/** Typed reads of the bundle. Lists come back in the order asked for, without the ids that it lacks. */
export async function openBundle(sql: Sql) {
  const meta = async <K extends keyof Meta>(key: K) => JSON.parse(await sql(QUERIES.meta, key)) as Meta[K];
  const list = async <T>(query: string, wanted: readonly unknown[]) =>
    wanted.length > 0 ? (JSON.parse(await sql(query, JSON.stringify(wanted))) as T[]) : [];

  const loadWordsByIndex = createBatchLoader<number, Word>((indexes) => list(QUERIES.byIndex, indexes));

  return {
    meta,
    stemmer: createStemmer(await meta('affixes')),
    exact: createBatchLoader<Probe, number[]>((probes) => list(QUERIES.exact, probes)),
    beginning: (probes: Probe[]) => list<number[]>(QUERIES.prefix, probes),
    wordsAt: (indexes: Iterable<number>) => loadWordsByIndex([...new Set(indexes)]),
    words: (ids: readonly number[]) => list<Word>(QUERIES.byId, ids),
    async entries(ids: readonly number[]): Promise<Entry[]> {
      const rows = await list<[Word, StoredSense[], Word[], TezaursEntry[]]>(QUERIES.entries, ids);
      return rows.map(([word, senses, related, tezaurs]) => ({
        word,
        senses: senses.map(toSense),
        related,
        tezaurs,
      }));
    },
    /** The language's words of one length, commonest first, run together. */
    vocabulary: (language: Language, length: number) => sql(QUERIES.vocabulary, language, length),
  };
}

export type Bundle = Awaited<ReturnType<typeof openBundle>>;
