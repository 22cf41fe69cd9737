import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fakeTranslator } from '../../test/support/fake-translator';
import { scratchFile, smallBundle, smallLexicon } from '../../test/support/small-lexicon';
import { draftMissingWords, reportDifferences } from './compare';
import { readTezaurs } from './tezaurs-file';

const tezaurs = 'test/fixtures/tezaurs.xml';
const XML = readFileSync(tezaurs, 'utf8');
const sensesOf = (entry) =>
  entry.tezaurs.flatMap(({ homonym, senses }) =>
    senses.map(({ number, definition, examples }) => [homonym, number, definition.lv, ...examples].join(' ')),
  );

test('an entry gains its nested senses, without markup or hidden material', async () => {
  const { entry, out, faults, dictionary } = await smallBundle({ tezaurs });
  assert.deepEqual(sensesOf(await entry(7)), [
    '1 1 Liela ēka ar ūdeni (H₂O), ap 90 m². Te ir māja.',
    '1 1.1 Tās iemītnieki.',
  ]);
  assert.ok(!readFileSync(out).includes('SLĒPTS'));
  assert.deepEqual(faults, ['19: entry odd: it has no lemma']);
  assert.equal(dictionary.about.tezaurs, 'Test edition');
  assert.match(dictionary.about.version, /-tezaurs$/);
});

test('a derivative form matches, and a hidden one does not', async () => {
  const { entry } = await smallBundle({ tezaurs });
  assert.deepEqual([sensesOf(await entry(6)), sensesOf(await entry(3))], [['1 1 Straujš.'], []]);
});

test('a paradigm that differs only in consonant alternation matches', async () => {
  const { entry } = await smallBundle({ tezaurs });
  assert.deepEqual(sensesOf(await entry(8)), ['1 1 Dokuments.']);
});

test('a paradigm of another declension does not match', async () => {
  const { entry } = await smallBundle({ tezaurs: scratchFile('t.xml', XML.replace('noun-5fb', 'noun-0')) });
  assert.deepEqual((await entry(8)).tezaurs, []);
});

test('homonyms keep their own numbers, and only a sure match changes the pronunciation', async () => {
  const { entry } = await smallBundle({ tezaurs });
  assert.deepEqual(sensesOf(await entry(9)), ['1 1 Augi.', '2 1 Telpa.']);
  assert.deepEqual([(await entry(9)).word.ipa, (await entry(4)).word.ipa], ['ˈzaːle', 'ˈsæːta']);
});

test('a sense appears in the languages for which the translator has a pair', async () => {
  const { entry } = await smallBundle({
    tezaurs,
    translator: fakeTranslator({ 'Žogs.': { en: 'A fence.' } }),
  });
  assert.deepEqual((await entry(4)).tezaurs[0].senses[0].definition, {
    lv: 'Žogs.',
    en: 'A fence.',
    ru: '',
    uk: '',
    lt: '',
  });
});

test('a zip, and a copy with a BOM and CRLF, give the same bundle', async () => {
  const bytes = async (file) => readFileSync((await smallBundle({ tezaurs: file })).out);
  for (const file of [`${tezaurs}.zip`, scratchFile('t.xml', `\ufeff${XML.replaceAll('\n', '\r\n')}`)])
    assert.deepEqual(await bytes(file), await bytes(tezaurs));
});

const withEntity = XML.replace(
  '<TEI',
  `<!DOCTYPE TEI [<!ENTITY x SYSTEM "file://${scratchFile('note.txt', 'outside')}">]><TEI`,
).replace('Žogs.', '&x;');

for (const [name, content, cause] of [
  ['truncated.xml', XML.slice(0, 1500), /truncated/],
  ['truncated.zip', readFileSync(`${tezaurs}.zip`).subarray(0, 300), /truncated/],
  ['old.xml', XML.replace(/ xmlns="[^"]*"/, ''), /older format/],
  ['forms.xml', XML.replaceAll('"main"', '"supplemental"'), /word-forms export/],
  ['page.xml', '<html></html>', /root element is <html>/],
  ['list.tsv', 'būt\tv\t30.1\n', /not an XML file/],
  ['novel.xml', XML.replace(/<entry.*<\/entry>/s, ''), /no dictionary entries/],
  ['entity.xml', withEntity, /undefined entity/],
]) {
  test(`${name} is refused by its cause, and the last bundle stays`, async () => {
    const out = scratchFile('bundle.db', 'last good');
    await assert.rejects(
      smallBundle({ out, tezaurs: scratchFile(name.replace(/^\w+/, 'input'), content) }),
      cause,
    );
    assert.equal(readFileSync(out, 'utf8'), 'last good');
  });
}

test('a comparison reports differing grammar, and drafts what is neither present nor rejected', async () => {
  const lexicon = smallLexicon();
  const list = ['māja', 'Jānis', 'brilles'].map((lemma) => ({ lemma, pos: 'noun' }));
  const { entries } = await readTezaurs(
    tezaurs,
    new Set(['māja', 'pirkt', 'pase', 'brilles']),
    () => {},
    () => {},
  );
  const differences = [];
  reportDifferences(lexicon, entries, (_, cause) => differences.push(cause));
  assert.deepEqual(differences, [
    'pirkt: stems is pirk;pērk;pirk, but Tēzaurs has pirk;pirc,pirkst;pirk',
    'pase: paradigm is noun-5fa, but Tēzaurs has noun-5fb',
    'pase: gender is f, but Tēzaurs has m',
  ]);
  assert.deepEqual(
    draftMissingWords(lexicon, list, entries).map(({ lemma, paradigm, lacks }) => [lemma, paradigm, lacks]),
    [['brilles', 'noun-5fa', 'singular']],
  );
});
