import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entryOf, opening } from '../../test/support/real-dictionary';
import { judgeForm, makeExercise } from './endings';
import { judgeWord } from './typed-answer';

const judge = async (answer, lemma) => judgeWord(await opening, answer, (await entryOf(lemma)).word, 0, 'en');

test('a typed word is right, nearly right without diacritics, or wrong', async () => {
  assert.deepEqual(await Promise.all([' Māja ', 'maja', 'suns', ''].map((answer) => judge(answer, 'māja'))), [
    'right',
    'diacritics',
    'wrong',
    'wrong',
  ]);
});

test('a true synonym passes, and a word that only shares an English homonym does not', async () => {
  assert.equal(await judge('nams', 'māja'), 'synonym');
  assert.equal(await judge('avots', 'pavasaris'), 'wrong');
});

test('an exercise accepts every variant, and never asks for the dictionary form', async () => {
  const entry = await entryOf('pirkt');
  const exercises = Array.from({ length: 100 }, (_, step) => makeExercise(entry, 0, () => step / 100));
  assert.deepEqual(exercises.find(({ tags }) => tags === 'ind.fut.2.pl').accepted, ['pirksiet', 'pirksit']);
  assert.ok(exercises.every(({ accepted }) => !accepted.includes('pirkt')));
  assert.equal(
    makeExercise(await entryOf('un'), 0, () => 0),
    undefined,
  );
});

test('an example is blanked where it has the form', async () => {
  const entry = { ...(await entryOf('suns')), senses: [{ example: { lv: 'Es baidos no suņiem.' } }] };
  const { sentence, accepted } = makeExercise(entry, 0, () => 0);
  assert.deepEqual([sentence.before, accepted, sentence.after], ['Es baidos no ', ['suņiem'], '.']);
});

test('a missing macron that makes another form is a miss', async () => {
  const exercise = { word: (await entryOf('māja')).word, accepted: ['mājās'] };
  assert.deepEqual(
    ['mājās', 'majās', 'mājas'].map((answer) => judgeForm(answer, exercise)),
    ['right', 'diacritics', 'wrong'],
  );
});
