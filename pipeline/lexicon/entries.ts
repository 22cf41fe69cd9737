import * as v from 'valibot';
import { byLanguage, LANGUAGES, TARGET_LANGUAGES, type Texts } from '@/dictionary/languages';
import { MAX_SENSES } from '@/dictionary/schema';
import { LABELS, splitList, type Sense } from '@/dictionary/word';
import { GAPS, GENDERS, PARTS_OF_SPEECH, type Grammar } from '@/latvian/grammar';
import { grammarFault } from '@/latvian/inflection/paradigms';
import { InputError, type Place, type Report } from '../faults';
import { readTable, type Row } from '../tsv';

const GRAMMAR_COLUMNS = ['pos', 'paradigm', 'gender', 'stems', 'lacks', 'respelling'] as const;
export const ENTRY_COLUMNS = [
  'id', 'lemma', ...GRAMMAR_COLUMNS, 'sense', 'labels', 'government', ...TARGET_LANGUAGES,
  ...LANGUAGES.map((language) => `def_${language}` as const),
  ...LANGUAGES.map((language) => `ex_${language}` as const),
] as const;
type EntryRow = Row<(typeof ENTRY_COLUMNS)[number]>;

export interface LexiconSense extends Sense, Place {
  /** Stable within its lexeme, however the senses are reordered. */
  key: string;
  /** The lemma and its equivalents. */
  equivalents: Texts;
}

export interface Lexeme extends Grammar, Place {
  id: number;
  respelling: string;
  senses: LexiconSense[];
}

function oneOf<const T extends readonly string[]>(column: string, options: T, value: string): T[number] {
  if (v.is(v.picklist(options), value)) return value;
  throw new InputError(`${column} "${value}" is not one of ${options.join(', ')}`);
}

function toLexeme({ file, line, id, lemma, pos, paradigm, gender, stems, lacks, respelling }: EntryRow): Lexeme {
  const lexeme = {
    file, line, id: Number(id), lemma, paradigm, respelling,
    pos: oneOf('pos', PARTS_OF_SPEECH, pos),
    gender: gender ? oneOf('gender', GENDERS, gender) : null,
    stems: stems || null,
    lacks: lacks ? oneOf('lacks', GAPS, lacks) : null,
    senses: [],
  };
  const fault = grammarFault(lexeme);
  if (fault) throw new InputError(fault);
  return lexeme;
}

function toSense(row: EntryRow): LexiconSense {
  for (const column of ['id', 'sense'] as const) {
    if (!/^[1-9]\d{0,8}$/.test(row[column])) throw new InputError(`${column} "${row[column]}" is not a whole number`);
  }
  for (const column of ['lemma', 'def_lv'] as const) if (!row[column]) throw new InputError(`${column} is empty`);
  const example = byLanguage(LANGUAGES, (language) => row[`ex_${language}`]);
  return {
    file: row.file,
    line: row.line,
    key: row.sense,
    labels: splitList(row.labels).map((label) => oneOf('label', LABELS, label)),
    government: splitList(row.government),
    equivalents: byLanguage(LANGUAGES, (language) => (language === 'lv' ? row.lemma : row[language])),
    definition: byLanguage(LANGUAGES, (language) => row[`def_${language}`]),
    example: Object.values(example).some(Boolean) ? example : undefined,
  };
}

/** A word's first row gives its grammar. A later one may repeat that, but not contradict it. */
function addRow(lexemes: Map<string, Lexeme>, row: EntryRow): void {
  const sense = toSense(row);
  const lexeme = lexemes.get(row.id) ?? toLexeme(row);
  const differing = (['lemma', ...GRAMMAR_COLUMNS] as const).find((column) => row[column] && row[column] !== lexeme[column]);
  if (differing) throw new InputError(`id ${row.id} has another ${differing} at ${lexeme.file}:${lexeme.line}`);
  if (lexeme.senses.some(({ key }) => key === sense.key)) throw new InputError(`${row.lemma} already has a sense ${sense.key}`);
  if (lexeme.senses.length === MAX_SENSES) throw new InputError(`${row.lemma} has more than ${MAX_SENSES} senses`);
  lexeme.senses.push(sense);
  lexemes.set(row.id, lexeme);
}

/** Reads entry files. A malformed row is reported and skipped. */
export function readEntries(files: string[], report: Report): Lexeme[] {
  const lexemes = new Map<string, Lexeme>();
  for (const row of files.flatMap((file) => readTable(file, ENTRY_COLUMNS, report))) {
    try {
      addRow(lexemes, row);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      report(row, error.message);
    }
  }
  return [...lexemes.values()];
}
