import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scratchFile, smallBundle } from '../../test/support/small-lexicon';

async function ranksFrom(text) {
  const { dictionary, faults } = await smallBundle({ frequencies: scratchFile('list.tsv', text) });
  const words = await dictionary.words(dictionary.catalogue.ids);
  return [words.map(({ rank, lemma, id }) => `${rank} ${lemma}#${id}`).join(), ...faults];
}

const HEADER = 'lemma\tpos\tper thousand\n';

test('listed words take its order, a rarer homonym does not, and the rest keep their places', async () => {
  assert.deepEqual(await ranksFrom(`${HEADER}zāle\tn\t3\npirkt\tn\t2,5\nbroken row\nmāja\tn\t1.5\n`), [
    '1 zāle#9,2 pirkt#3,3 māja#7,4 sēta#4,5 zāle#5,6 ātri#6,null pase#8',
    '4: the row is not a lemma, a part-of-speech letter and a number, separated by tabs',
  ]);
});

test('an unranked word on the list gains a rank, without a gap or an extra rank', async () => {
  assert.deepEqual(await ranksFrom(`${HEADER}māja\tn\t3\npase\tn\t2\nsēta\tn\t1\n`), [
    '1 māja#7,2 pirkt#3,3 zāle#9,4 pase#8,5 sēta#4,6 zāle#5,null ātri#6',
  ]);
});

test('a count in scientific notation parses like a decimal', async () => {
  const expected = await ranksFrom(`${HEADER}zāle\tn\t32.5\nmāja\tn\t0.05\n`);
  assert.deepEqual(await ranksFrom(`${HEADER}zāle\tn\t3.25E+01\nmāja\tn\t5E-02\n`), expected);
});

test('another kind of file is refused', async () => {
  for (const text of ['', 'māja,95\nbūt,1\n', '<TEI/>'])
    await assert.rejects(ranksFrom(text), /is not the frequency list/);
});
