import assert from 'node:assert/strict';
import { test } from 'node:test';
import { opening } from '../../../test/support/real-dictionary';
import { glossAt, vocabularyOf } from './gloss';
import { passagesOf } from './text';

const tap = async (text, word) => glossAt(await opening, text, text.indexOf(word));
const firstReading = async (text, word) => (await tap(text, word)).readings[0].word.lemma;

test('capitals and full stops tell abbreviations from words', async () => {
  assert.equal(await firstReading('Es dzīvoju ES.', 'Es'), 'es');
  assert.equal(await firstReading('Es dzīvoju ES.', 'ES'), 'ES');
  assert.equal(await firstReading('Rīt plkst. 10.00', 'plkst'), 'plkst.');
  for (const text of ['Āboli u. c. augļi', 'Āboli u.c. augļi'])
    assert.match(await firstReading(text, 'c.'), /^u\. ?c\.$/);
});

test('an inflected phrase is recognised from any of its words, within one sentence', async () => {
  assert.equal(
    (await tap('Man nav uzturēšanās atļaujas.', 'atļaujas')).phrases[0].lemma,
    'uzturēšanās atļauja',
  );
  assert.deepEqual((await tap('Ilga uzturēšanās. Atļauja ir.', 'Atļauja')).phrases, []);
});

test('a word list gives each headword once, and names what is missing', async () => {
  const { words, missing } = await vocabularyOf(
    await opening,
    '\ufeff1. zāles\r\n2. sniegs\r\n\r\nsuņiem un suns, blurmaksts',
  );
  assert.deepEqual(
    words.map(({ lemma }) => lemma),
    ['zāles', 'sniegs', 'suns', 'un'],
  );
  assert.deepEqual(missing, ['blurmaksts']);
});

test('passages keep lines and empty lines, and split a long line at a sentence', () => {
  assert.deepEqual(
    passagesOf('Labdien!\r\n\r\n  Paldies').map(({ text }) => text),
    ['Labdien!', '', '  Paldies'],
  );
  const long = 'Šis ir teikums. '.repeat(200).trim();
  const texts = passagesOf(long).map(({ text }) => text);
  assert.equal(texts.join(' '), long);
  assert.ok(texts.every((text) => text.length <= 600 && text.endsWith('.')));
});
