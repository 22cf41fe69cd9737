import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after } from 'node:test';
import { createFileTranslator } from '../../dev/file-translator';
import { openInNode } from '../../dev/node-dictionary';
import { buildBundle } from '../../pipeline/build';
import { ENTRY_COLUMNS } from '../../pipeline/lexicon/entries';
import { readLexicon } from '../../pipeline/lexicon/lexicon';

const root = mkdtempSync(join(tmpdir(), 'dictionary-test-'));
after(() => rmSync(root, { recursive: true }));

export function scratchFile(name, content = '', folder = mkdtempSync(join(root, 'case-'))) {
  const file = join(folder, name);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
  return file;
}

export const HOUSE = {
  id: '7',
  lemma: 'māja',
  pos: 'noun',
  paradigm: 'noun-4f',
  gender: 'f',
  sense: '1',
  en: 'house; building',
  ru: 'дом',
  uk: 'будинок',
  lt: 'namas',
  def_lv: 'Ēka, kurā dzīvo.',
  def_en: 'A building to "live" in.',
  def_ru: 'Здание для жилья.',
  def_uk: 'Будівля для житла.',
  def_lt: 'Pastatas gyventi.',
};

const word = (id, lemma, paradigm, en, more) => ({ ...HOUSE, id, lemma, paradigm, en, ...more });
export const WORDS = [
  HOUSE,
  word('3', 'pirkt', 'verb-1', 'to buy', { pos: 'verb', gender: '', stems: 'pirk;pērk;pirk' }),
  word('9', 'zāle', 'noun-5fa', 'hall'),
  word('4', 'sēta', 'noun-4f', 'fence', { respelling: 'sēta' }),
  word('5', 'zāle', 'noun-5fa', 'grass'),
  word('6', 'ātri', 'adverb', 'quickly', { pos: 'adv', gender: '' }),
  word('8', 'pase', 'noun-5fa', 'passport'),
];

export const entryTable = (rows) => [
  ENTRY_COLUMNS,
  ...rows.map((row) => ENTRY_COLUMNS.map((column) => row[column] ?? '')),
];
export const toTsv = (table) => table.map((cells) => `${cells.join('\t')}\n`).join('');

/** A lexicon of these rows, in which all but the last have a rank. */
export function smallLexicon(rows = WORDS, report = () => {}) {
  const folder = dirname(
    scratchFile(
      'ranks.tsv',
      toTsv([['id', 'lemma'], ...rows.slice(0, -1).map(({ id, lemma }) => [id, lemma])]),
    ),
  );
  scratchFile('entries/001.tsv', toTsv(entryTable(rows)), folder);
  scratchFile('decks.tsv', 'deck\tlv\ten\tru\tuk\tlt\n', folder);
  scratchFile('deck-words.tsv', 'deck\tid\tlemma\tsense\n', folder);
  scratchFile('rejected.tsv', 'lemma\njānis\n', folder);
  return readLexicon(folder, report);
}

export async function smallBundle({ rows, out = scratchFile('bundle.db'), ...options } = {}) {
  const faults = [];
  const report = ({ line }, cause) => faults.push(`${line}: ${cause}`);
  const lexicon = smallLexicon(rows, report);
  await buildBundle({
    lexicon,
    translator: createFileTranslator(lexicon.lexemes, [], report),
    out,
    report,
    progress() {},
    ...options,
  });
  const dictionary = await openInNode(out);
  return { out, faults, dictionary, entry: async (id) => (await dictionary.entries([id]))[0] };
}
