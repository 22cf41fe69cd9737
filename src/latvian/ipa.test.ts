import assert from 'node:assert/strict';
import { test } from 'node:test';
import { respellingFits, toIpa } from './ipa';

const TRANSCRIPTIONS = {
  māja: 'ˈmaːja',
  væcs: 'ˈvæt͡s',
  dǣls: 'ˈdæːls',
  ruoka: 'ˈruoka',
  fōtō: 'ˈfoːtoː',
  palˈdies: 'palˈdies',
  labs: 'ˈlaps',
  atbilde: 'ˈadbilde',
  gads: 'ˈɡat͡s',
  mežs: 'ˈmeʃ',
  daudz: 'ˈdaud͡z',
  atzīt: 'ˈadziːt',
  izšķirt: 'ˈiʃʃcirt',
  banka: 'ˈbaŋka',
  nav: 'ˈnau̯',
  dzīvs: 'ˈd͡ziːvs',
  ģimene: 'ˈɟimene',
  ļaudis: 'ˈʎaudis',
  'cik tas maksā?': 'ˈt͡sik ˈtas ˈmaksaː',
};

for (const [respelling, ipa] of Object.entries(TRANSCRIPTIONS)) {
  test(`${respelling} is [${ipa}]`, () => assert.equal(toIpa(respelling), ipa));
}

test('a respelling may change only e, ē, o and the stress', () => {
  assert.deepEqual(
    ['ruokˈdarbi', 'rōkdarbi', 'ruogdarbi', 'ruokdārbi'].map((text) => respellingFits('rokdarbi', text)),
    [true, true, false, false],
  );
});
