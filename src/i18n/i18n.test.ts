import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formsOf, readingsOf } from '@/latvian/inflection/engine';
import { pagesOf } from '@/latvian/inflection/pages';
import { textFault } from '../../pipeline/checks/text';
import { grammar } from '../../test/support/grammar';
import {
  describeForce,
  describeForms,
  describeGovernment,
  describeGridHeader,
  describeTask,
  principalParts,
} from './grammar-terms';
import { CATALOGUES, createI18n } from './i18n';

const { t } = createI18n('en');
const argumentsOf = (message) =>
  new Set(message.replace(/\b(?:zero|one|few|other|sg|pl|\d) \{[^{}]*\}/g, '').match(/(?<=\{)\w+/g));

test('every message has the arguments of the English one, and is in its own script', () => {
  for (const [language, catalogue] of Object.entries(CATALOGUES)) {
    for (const [id, message] of Object.entries(catalogue)) {
      assert.deepEqual(argumentsOf(message), argumentsOf(CATALOGUES.en[id]), `${language} ${id}`);
      const hasLetters = /\p{L}/u.test(message.replace(/\{\w+\}/g, ''));
      if (hasLetters) assert.equal(textFault(message, language), undefined, `${language} ${id}`);
    }
  }
});

test('plurals follow each language', () => {
  const words = (language) =>
    [1, 2, 11, 21].map((count) => createI18n(language).t('words', { count })).join();
  assert.deepEqual(['lv', 'en', 'ru', 'uk', 'lt'].map(words), [
    '1 vārds,2 vārdi,11 vārdu,21 vārds',
    '1 word,2 words,11 words,21 words',
    '1 слово,2 слова,11 слов,21 слово',
    '1 слово,2 слова,11 слів,21 слово',
    '1 žodis,2 žodžiai,11 žodžių,21 žodis',
  ]);
});

test('readings are put into words', () => {
  assert.equal(
    describeForms(t, readingsOf(grammar('māja noun-4f'), 'maju'), 'māja'),
    'accusative / instrumental singular; genitive plural of māja',
  );
  assert.equal(
    describeForms(createI18n('lt').t, [{ tags: 'loc.pl' }], 'māja'),
    'žodžio māja forma: daugiskaitos vietininkas',
  );
  assert.equal(describeTask(t, 'ind.pst.1.sg'), 'es, past');
});

test('every table row has a header', () => {
  for (const word of ['lasīt verb-3a', 'māja noun-4f', 'labs adj-1', 'ātri adverb-2', 'šis pron']) {
    const grids = pagesOf(formsOf(grammar(word))).flatMap((page) => page.grids);
    for (const grid of grids) {
      const unlabelledRows = grid.rows.filter((row) => describeGridHeader(t, grid, row) === '');
      assert.deepEqual(unlabelledRows, [], word);
    }
  }
});

test('negation and necessity are shown plainly', () => {
  const force = (form) => describeForce(t, readingsOf(grammar('maksāt verb-2'), form));
  assert.deepEqual(['maksat', 'nemaksat', 'jamaksa', 'nav jamaksa'].map(force), [
    undefined,
    'not',
    'must',
    'need not',
  ]);
});

test('an entry gives principal parts and government', () => {
  assert.equal(principalParts(grammar('pirkt verb-1 stems=pirk;pērk;pirk')), 'pērku, pērc, pērk; pirku');
  assert.deepEqual(
    [
      describeGovernment(t, 'patikt', 'dat.'),
      describeGovernment(t, 'baidīties', 'no + gen.'),
      describeGovernment(t, 'dēļ', 'gen. +'),
    ],
    ['patikt + dative', 'baidīties no + genitive', 'genitive + dēļ'],
  );
});
