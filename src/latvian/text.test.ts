import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sortLatvian } from './collation';
import { clean, fold } from './text';

test('cleaning drops what rides along with a copied word', () => {
  const copied = [
    'MA\u0304JA ',
    '„mājās?”',
    'ie\u00adsnie\u200bgums',
    'молоко\u0301',
    'п’ять',
    'nãmas',
    'labu\u00a0 nakti',
    '100%',
    'e\u2011pasts',
    '?!',
  ];
  assert.deepEqual(copied.map(clean), [
    'māja',
    'mājās',
    'iesniegums',
    'молоко',
    "п'ять",
    'namas',
    'labu nakti',
    '100%',
    'e-pasts',
    '',
  ]);
});

test('folding strips Latvian and Lithuanian marks, and keeps й, ї and ґ', () => {
  assert.equal(fold(clean('āčēģīķļņšūž ąęėįų ёйїґ')), 'acegiklnsuz aeeiu ейїґ');
});

test('the alphabet is Latvian', () => {
  const sorted = ['ābols', 'acs', 'cukurs', 'čau', 'kaza', 'kāzas', 'Rīga', 'zupa', 'žogs'];
  assert.deepEqual(sortLatvian([...sorted].reverse(), String), sorted);
});
