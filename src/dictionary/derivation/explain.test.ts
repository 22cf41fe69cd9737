import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeExplanation } from '../../../dev/lookup-rows';
import { opening, search } from '../../../test/support/real-dictionary';
import { explain } from './explain';

const EXPLANATIONS = {
  kafijiņu: 'kafijiņa = kafija + -iņa (diminutive)',
  kafijinu: 'kafijiņa = kafija + -iņa (diminutive)',
  zābaciņos: 'zābaciņš = zābaks + -iņš (diminutive)',
  gludināšanai: 'gludināšana = gludināt + -šana (action)',
  ķemmēšanos: 'ķemmēšanās = ķemmēties + -šanās (action)',
  gludinātājiem: 'gludinātājs = gludināt + -tājs (agent)',
  gludinātājai: 'gludinātāja = gludināt + -tāja (femaleAgent)',
  skūterniekiem: 'skūternieks = skūteris + -nieks (person)',
  telefonistiem: 'telefonists = telefons + -ists (person)',
  sabojāšanās: 'sabojāšanās = sabojāties + -šanās (action)',
  visgaršīgāk: 'garšīgi = garšīgs + -i (adverb)',
  nesulīgam: 'nesulīgs = ne- + sulīgs',
  bezkartupeļu: 'bezkartupelis = bez- + kartupelis',
  jāpārgludina: 'pārgludināt = pār- + gludināt',
  gludinājos: 'gludināties = gludināt + -ties (reflexive)',
  kartupeļpankūkas: 'kartupeļpankūka = kartupelis + pankūka',
};

for (const [word, expected] of Object.entries(EXPLANATIONS)) {
  test(`${word} is ${expected}`, async () =>
    assert.equal(describeExplanation(await explain(await opening, word)), expected));
}

test('the parts of an explained word lead the results', async () => {
  const { results } = await search('kartupeļpankūkas');
  assert.deepEqual(
    results.map(({ word, match }) => `${word.lemma} ${match}`),
    ['kartupelis derived', 'pankūka derived'],
  );
});

test('an agent noun in -is is not parsed as a participle', async () => {
  assert.equal(await explain(await opening, 'sprīžmetis'), undefined);
});

test('headwords, typos and nonsense get no explanation', async () => {
  for (const query of ['dzelzceļš', 'grāmtaa', 'dzīvokils', 'blurmaksts', 'asdfghjkl'])
    assert.equal((await search(query)).explanation, undefined, query);
});
