import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { exportDeck } from './deck-export';
import { deckNameFault } from './decks';

test('deck names have 1 to 40 characters, and differ by more than case or spaces', () => {
  const names = ['  ', 'x'.repeat(41), ' ĒDIENS ', 'e\u0304diens', '🙂'.repeat(40)];
  assert.deepEqual(
    names.map((name) => deckNameFault(name, ['Ēdiens'])),
    ['empty', 'long', 'taken', 'taken', undefined],
  );
});

test("an export has the deck's sense, and no cell that a spreadsheet would run", () => {
  const word = { id: 1, lemma: '=1+1', ipa: '@a', translations: [['first'], ['-ish; "so"']] };
  const text = exportDeck(
    { senses: new Map([[1, 1]]) },
    [{ word, senses: [{}, { definition: { en: '+x' } }] }],
    'en',
  );
  assert.ok(text.startsWith('\ufeff#separator:Tab\n'));
  assert.deepEqual(parse(text, { bom: true, delimiter: '\t', comment: '#' }), [
    ["'=1+1", `'-ish; "so"`, "'@a", "'+x", '', ''],
  ]);
});
