import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entryTable, HOUSE, scratchFile, toTsv, WORDS } from '../../test/support/small-lexicon';
import { checkEntries } from '../checks/entries';
import { readEntries } from './entries';

const TABLE = entryTable(WORDS);
const TEXT = toTsv(TABLE);
const read = (content) => JSON.stringify(readEntries([scratchFile('a.tsv', content)], assert.fail), (key, value) => (key === 'file' || key === 'line' ? undefined : value));

const SAVED_FILES = {
  'a BOM and CRLF': `\ufeff${TEXT.replaceAll('\n', '\r\n')}`,
  "Excel's Unicode text": Buffer.from(`\ufeff${TEXT.replaceAll('\n', '\r\n')}`, 'utf16le'),
  'quoted cells': toTsv(TABLE.map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`))),
  'empty rows': `\n${TEXT.replaceAll('\n', '\n\t\t\n\n')}`,
  'trimmed line ends': TEXT.replace(/\t+$/gm, '').trimEnd(),
  'decomposed letters': TEXT.normalize('NFD'),
  'moved and added columns': toTsv(TABLE.map((cells) => ['note', ...cells].reverse())),
};

for (const [name, content] of Object.entries(SAVED_FILES)) {
  test(`a file with ${name} reads like a clean one`, () => assert.equal(read(content), read(TEXT)));
}

test('a file in another encoding or with commas is refused by its cause', () => {
  assert.throws(() => read(Buffer.from(TEXT.replace('ā', 'â'), 'latin1')), /a\.tsv:2: this is not UTF-8/);
  assert.throws(() => read(TEXT.replaceAll('\t', ',')), /a\.tsv:1: the first row must be a tab-separated header/);
});

function faultsOf(rows) {
  const faults = [];
  const report = ({ line }, cause) => faults.push(`${line}: ${cause}`);
  checkEntries(readEntries([scratchFile('a.tsv', toTsv(entryTable(rows)))], report), report);
  return faults.join('\n');
}

const EXAMPLE = { ex_lv: 'Eju uz mājām.', ex_en: 'Home.', ex_ru: 'Домой.', ex_uk: 'Додому.', ex_lt: 'Namo.' };

test('a sound entry has no faults', () => assert.equal(faultsOf([{ ...HOUSE, ...EXAMPLE }]), ''));

for (const [change, fault] of [
  [{ lt: '' }, 'māja: lt is empty'],
  [{ ru: 'dom' }, 'māja: ru is in the wrong script'],
  [{ ru: 'дoм' }, 'māja: ru mixes Latin and Cyrillic letters in one word'],
  [{ uk: 'домы' }, 'māja: uk has the Russian letter ы'],
  [{ ru: 'дім' }, 'māja: ru has the Ukrainian letter і'],
  [{ en: '=house' }, 'māja: en begins like a spreadsheet formula'],
  [{ respelling: 'muoja' }, 'māja: respelling "muoja" does not fit the lemma'],
  [{ lemma: 'roka' }, 'roka: respelling is empty'],
  [{ def_en: 'House.' }, 'māja: def_en only repeats its word'],
  [{ ...EXAMPLE, ex_lv: 'Te ir mājīgi.' }, 'māja: ex_lv lacks a form of its word: Te ir mājīgi.'],
  [{ id: '7.0' }, 'id "7.0" is not a whole number'],
  [{ gender: 'n' }, 'gender "n" is not one of m, f, mf'],
]) {
  test(`the checker finds that ${fault}`, () => assert.equal(faultsOf([{ ...HOUSE, ...change }]), `2: ${fault}`));
}

test('the checker finds a reused id, a reused sense key and a definition shared by many', () => {
  assert.match(faultsOf([HOUSE, { ...HOUSE, lemma: 'kāja' }]), /^3: id 7 has another lemma at .*a\.tsv:2$/);
  assert.equal(faultsOf([HOUSE, HOUSE]), '3: māja already has a sense 1');
  assert.match(faultsOf(WORDS), /^2: māja: def_lv is shared by 7 words/);
});
