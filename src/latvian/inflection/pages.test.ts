import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grammar } from '../../../test/support/grammar';
import { opening } from '../../../test/support/real-dictionary';
import { formsOf } from './engine';
import { formsOnPage, pagesOf, turnsFrom } from './pages';

test('every form of every kind of word is on some page', async () => {
  const dictionary = await opening;
  const words = await dictionary.words(dictionary.catalogue.ids);
  const kinds = new Map(
    words.map((word) => [
      word.pos === 'pron' ? word.lemma : [word.pos, word.paradigm, word.lacks].join(),
      word,
    ]),
  );
  for (const word of kinds.values()) {
    const forms = formsOf(word);
    const shown = new Set(pagesOf(forms).flatMap(formsOnPage));
    assert.deepEqual(
      forms.filter((form) => !shown.has(form)),
      [],
      word.lemma,
    );
  }
});

test('a noun is one grid of seven cases, without the number that it lacks', () => {
  const shape = (word) =>
    pagesOf(formsOf(grammar(word))).flatMap(({ grids }) =>
      grids.map(({ rows, columns }) => [rows.length, ...columns]),
    );
  assert.deepEqual(shape('māja noun-4f'), [[7, 'sg', 'pl']]);
  assert.deepEqual(shape('durvis noun-6a lacks=singular'), [[7, 'pl']]);
});

test('turning to the superlative keeps the gender and makes the form definite', () => {
  const pages = pagesOf(formsOf(grammar('labs adj-1')));
  const feminine = turnsFrom(pages, pages[0], 'gender').get('f');
  assert.equal(formsOnPage(turnsFrom(pages, feminine, 'degree').get('sup'))[0].form, 'vislabākā');
});
