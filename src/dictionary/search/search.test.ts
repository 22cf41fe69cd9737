import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { formsOf } from '@/latvian/inflection/engine';
import { clean, fold } from '@/latvian/text';
import { lemmasFor, opening, search } from '../../../test/support/real-dictionary';
import { spellingsOf } from '../equivalents';
import { TARGET_LANGUAGES } from '../languages';
import { splitList, translationOf } from '../word';

/** Query, preferred language, lemma, and the rows within which it must be. */
const CASES = `
  mājās|en|māja|1, maja|en|māja|1, MĀJA |en|māja|1, ma\u0304ja|en|māja|1, "māja|en|māja|1, house|en|māja|1, Дом|ru|māja|2, namas|en|māja|3,
  молоко\u0301|ru|piens|1, п’ять|uk|pieci|1, мед|ru|medus|1, ie\u00adsniegums|en|iesniegums|1, e-pasts|en|e-pasts|1,
  no|en|nē|3, pie|en|pīrāgs|3, to run|en|skriet|3, bill|en|rēķins|3, я|ru|es|1, I|en|es|1, į|lt|uz|1, купить|ru|pirkt|3,
  nav|en|būt|1, jāiet|en|iet|1, gāju|en|iet|1, vislabākajiem|en|labs|2, suņu|en|suns|1, man|ru|es|1, udenim|en|ūdens|1,
  esmu pircis|en|pirkt|1, maaja|en|māja|1, shodien|en|šodien|1, auksto zupu|en|aukstā zupa|1, cik tas maksa|en|cik tas maksā?|1,
  plkst.|en|plkst.|1, aizgāj|en|aiziet|5, nepērka|en|pirkt|3, zin|en|zināt|1, pasau|lt|pasaule|1,
  pens|en|pildspalva|2, pieno|lt|piens|1, працюю|uk|strādāt|3, kalbame|lt|runāt|3, u.c.|en|u. c.|1, epasts|en|e-pasts|1, lab dien|en|labdien|1,
  houses|en|māja|3, went|en|iet|3, children|en|bērns|2, cheaper|en|lēts|3, квартиру|ru|dzīvoklis|2, дня|ru|diena|3, окон|ru|logs|3, кровати|ru|gulta|3,
  квитки|uk|biļete|3, столи|uk|galds|3, днів|uk|diena|3, namuose|lt|māja|3, bilietų|lt|biļete|2`;

for (const [query, language, lemma, limit] of CASES.trim()
  .split(/,\s+/)
  .map((row) => row.split('|'))) {
  test(`${query} finds ${lemma}`, async () => {
    const lemmas = await lemmasFor(query, { language, limit: Number(limit) });
    assert.ok(lemmas.includes(lemma), lemmas.join());
  });
}

const forAnyWord = (check) =>
  fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat()), fc.noBias(fc.nat()), async (place, choice) => {
      const {
        words,
        catalogue: { ids },
      } = await opening;
      const [word] = await words([ids[place % ids.length]]);
      await check(word, (items) => items[choice % items.length]);
    }),
    { seed: 1, numRuns: 1500 },
  );

test('every form that a table shows finds its word, with or without diacritics', () =>
  forAnyWord(async (word, pick) => {
    const form = pick(formsOf(word))?.form ?? word.lemma;
    for (const query of [form, fold(clean(form))])
      assert.ok((await lemmasFor(query, { limit: 15 })).includes(word.lemma), query);
  }));

test('every main translation finds its word', () =>
  forAnyWord(async (word, pick) => {
    const language = pick(TARGET_LANGUAGES);
    for (const query of spellingsOf(splitList(translationOf(word, language))[0]))
      assert.ok((await lemmasFor(query, { language })).includes(word.lemma), query);
  }));

test('any text gets at most 50 rows, one for each word', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.string({ maxLength: 4 }),
        fc.constantFrom('constructor', '__proto__', 'a\ud800b'),
      ),
      async (query) => {
        const ids = (await search(query)).results.map(({ word }) => word.id);
        assert.ok(ids.length <= 50 && new Set(ids).size === ids.length);
      },
    ),
    { seed: 2, numRuns: 400 },
  ));

test('whole words come before prefixes', async () => {
  const kinds = (await search('pie')).results.map(({ match }) => match);
  assert.deepEqual([...new Set(kinds)], ['lemma', 'translation', 'partial', 'prefix']);
});

test('the spelling as typed beats a commoner word that only folds to it', async () => {
  assert.equal((await lemmasFor('kazas'))[0], 'kaza');
  assert.equal((await lemmasFor('kāzas'))[0], 'kāzas');
});

test('one character gives only prefixes, commonest first', async () => {
  const { results } = await search('ķ');
  const frequencyIndexes = results.map(({ word }) => word.n);
  assert.deepEqual([...new Set(results.map(({ match }) => match))], ['prefix']);
  assert.deepEqual(
    frequencyIndexes,
    [...frequencyIndexes].sort((a, b) => a - b),
  );
});

test('a row lists every reading of the form', async () => {
  const { forms } = (await search('grāmatas')).results[0];
  assert.deepEqual(
    forms.map(({ tags }) => tags),
    ['gen.sg', 'nom.pl', 'acc.pl', 'voc.pl'],
  );
});

test('several words that are no phrase match word by word', async () => {
  assert.deepEqual(await lemmasFor('suns grauž burkānu', { limit: 3 }), ['suns', 'grauzt', 'burkāns']);
});

test('SQL wildcards are plain text', async () => {
  for (const query of ['%', '_', 'm%', 'māj_']) assert.deepEqual(await lemmasFor(query), [], query);
});

test('no match suggests near words in the language of the query', async () => {
  assert.equal((await search('gramtaa')).suggestions[0], 'grāmata');
  assert.equal((await search('beutiful')).suggestions[0], 'beautiful');
  assert.equal((await search('квортира', { language: 'ru' })).suggestions[0], 'квартира');
});

test('a direction without results offers the other one', async () => {
  assert.equal((await search('house', { direction: 'lvToX' })).otherDirection, 'xToLv');
  assert.equal((await search('qqqq', { direction: 'lvToX' })).otherDirection, undefined);
});

test('a query past the limit is refused', async () => {
  assert.deepEqual(await search('māja '.repeat(2000)), { results: [], suggestions: [], tooLong: true });
});
