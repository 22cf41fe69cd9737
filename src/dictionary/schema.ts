import type { TargetLanguage } from './languages';
import type { Label, ThemeDeck } from './word';
import type { Affixes } from '@/latvian/inflection/candidate-stems';

export const SCHEMA = `
  CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE word (
    n INTEGER PRIMARY KEY, id INTEGER NOT NULL UNIQUE, rank INTEGER, lemma TEXT NOT NULL, pos TEXT NOT NULL,
    paradigm TEXT NOT NULL, gender TEXT, stems TEXT, lacks TEXT, ipa TEXT NOT NULL, translations TEXT NOT NULL
  );
  CREATE TABLE entry (n INTEGER PRIMARY KEY, senses TEXT NOT NULL, related TEXT NOT NULL, tezaurs TEXT NOT NULL);
  CREATE TABLE term (kind INTEGER, key TEXT, postings TEXT NOT NULL, PRIMARY KEY (kind, key)) WITHOUT ROWID;
  CREATE TABLE busy_prefix (kind INTEGER, key TEXT, postings TEXT NOT NULL, PRIMARY KEY (kind, key)) WITHOUT ROWID;
  CREATE TABLE vocabulary (language TEXT, length INTEGER, words TEXT NOT NULL, PRIMARY KEY (language, length));
`;

/** Nothing writes to the bundle, so SQLite can keep its read lock and skip the checks before each query. */
export const READ_ONLY_PRAGMAS =
  'PRAGMA query_only = 1; PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -24000';

export const MAX_RESULTS = 50;

/** The indexes that share the `term` table. Keys are folded, except those of `typedLemma`. */
export const KIND = {
  lemma: 0,
  stem: 1,
  typedLemma: 2,
  /** The lemma of a word inside a Latvian phrase. */
  inPhrase: 3,
  en: { whole: 10, inner: 11, stem: 12 },
  ru: { whole: 20, inner: 21, stem: 22 },
  uk: { whole: 30, inner: 31, stem: 32 },
  lt: { whole: 40, inner: 41, stem: 42 },
} as const;

/**
 * A posting packs a word's `n` with a place inside it, so that plain numeric order is frequency
 * order. The place is a position in a phrase, or a sense and one of its equivalents.
 */
export const posting = (n: number, place = 0): number => n * 64 + place;
export const wordOfPosting = (packed: number): number => packed >> 6;
export const placeOfPosting = (packed: number): number => packed & 63;

export const MAX_SENSES = 6;
export const MAX_EQUIVALENTS = 8;
export const placeOfEquivalent = (sense: number, index: number): number => sense * MAX_EQUIVALENTS + index;
export const equivalentOfPosting = (packed: number) => ({
  sense: Math.floor(placeOfPosting(packed) / MAX_EQUIVALENTS),
  index: packed % MAX_EQUIVALENTS,
});

/** A sense as the `entry` table holds it. Texts are in the order of LANGUAGES, and empty tails are left off. */
export type StoredSense = [definition: string[], example?: string[], labels?: Label[], government?: string[]];

export interface Meta {
  about: {
    version: string;
    words: number;
    senses: number;
    /** The edition of each official export that went into this bundle. */
    tezaurs: string | null;
    frequencies: string | null;
  };
  affixes: Affixes;
  catalogue: {
    /** Every lexeme id, commonest first. The first `ranked` of them have a rank. */
    ids: number[];
    ranked: number;
    untranslated: Record<TargetLanguage, number[]>;
    decks: ThemeDeck[];
  };
}
