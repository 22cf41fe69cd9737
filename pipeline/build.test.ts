import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';
import { createFileTranslator } from '../dev/file-translator';
import { BUNDLE } from '../dev/settings';
import { fakeTranslator } from '../test/support/fake-translator';
import { entryOf, opening } from '../test/support/real-dictionary';
import { HOUSE, scratchFile, smallBundle, smallLexicon } from '../test/support/small-lexicon';

test('the same input gives the same bytes', async () => {
  assert.deepEqual(readFileSync((await smallBundle()).out), readFileSync((await smallBundle()).out));
});

test('translated text comes only through the translator, and a missing pair stays empty', async () => {
  const { entry, dictionary } = await smallBundle({ translator: fakeTranslator({ māja: { en: 'abode' } }) });
  const { word, senses } = await entry(7);
  assert.deepEqual([word.translations, senses[0].definition.en], [[['abode', '', '', '']], '']);
  assert.deepEqual(
    ['en', 'ru'].map((language) => dictionary.catalogue.untranslated[language].includes(7)),
    [false, true],
  );
});

test('the file-backed translator answers by lemma, by sense and from a file of pairs', () => {
  const pairs = scratchFile('pairs.tsv', 'lv\ten\tru\tuk\tlt\nŽogs; sēta.\tA fence; a yard.\n');
  const { translate } = createFileTranslator(smallLexicon().lexemes, [pairs], assert.fail);
  assert.equal(translate('māja', 'lv', 'en'), 'house');
  assert.equal(translate('zāle', 'lv', 'en', '5.1'), 'grass');
  assert.equal(translate('Žogs; sēta.', 'lv', 'en'), 'A fence; a yard.');
  assert.equal(translate('nezināms', 'lv', 'en'), '');
});

test('a malformed row is logged and skipped', async () => {
  const { faults, dictionary } = await smallBundle({
    rows: [HOUSE, { ...HOUSE, id: '2', paradigm: 'noun-9' }],
  });
  assert.deepEqual([faults, dictionary.catalogue.ids], [['3: "noun-9" is not a paradigm'], [7]]);
});

test('the real bundle has 25,000 ranks, 1,500 more entries and 30 decks within 40 MB', async () => {
  const { ids, ranked, decks } = (await opening).catalogue;
  assert.deepEqual([ranked, decks.length], [25_000, 30]);
  assert.ok(ids.length >= 26_500 && statSync(BUNDLE).size <= 40e6);
});

test('an entry links to its sure relatives only', async () => {
  const isRelated = async (lemma, other) =>
    (await entryOf(lemma)).related.some((word) => word.lemma === other);
  for (const pair of [
    'pirkt nopirkt',
    'aiziet iet',
    'mācīt mācīties',
    'ātrs ātri',
    'skolotāja skolotājs',
    'latvietis latviete',
  ])
    assert.ok(await isRelated(...pair.split(' ')), pair);
  for (const pair of ['patikt tikt', 'kurss kurse', 'logs loģe', 'lauks lauce'])
    assert.ok(!(await isRelated(...pair.split(' '))), pair);
});
