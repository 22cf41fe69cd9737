import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { nodeSql } from '../../dev/node-dictionary';
import { scratchFile, smallBundle, WORDS } from '../../test/support/small-lexicon';
import { installBundle } from './install-bundle';
import { StartError } from './start-error';

/** Installs over `existing`. Each of `copies` spoils one attempt. Resolves to the number of attempts. */
async function install(existing, copies = []) {
  const { out, dictionary } = await smallBundle();
  const asset = readFileSync(out);
  const file = scratchFile('installed.db', existing(asset));
  let attempts = 0;
  const copy = {
    open: async () => ({ sql: nodeSql(file), close: async () => {} }),
    replace: async () => writeFileSync(file, (copies[attempts++] ?? whole)(asset)),
  };
  const sql = await installBundle(copy, dictionary.about.version);
  assert.equal(await sql('SELECT count(*) FROM word'), String(WORDS.length));
  return attempts;
}

const whole = (asset) => asset;
const empty = () => '';
const cutShort = (asset) => asset.subarray(0, -100);
const full = () => assert.fail(new StartError('diskFull'));
const failing = () => assert.fail('write error');

test('a whole copy is used as it is', async () => assert.equal(await install(whole), 0));

test('an empty, interrupted or older copy is replaced', async () => {
  const older = readFileSync((await smallBundle({ rows: WORDS.slice(1) })).out);
  for (const existing of [empty, cutShort, () => older]) assert.equal(await install(existing), 1);
});

test('a copy that arrives broken is made again', async () =>
  assert.equal(await install(empty, [cutShort]), 2));

test('a full disk is told from other failures', async () => {
  await assert.rejects(install(empty, [full, full]), { fault: 'diskFull' });
  await assert.rejects(install(empty, [failing, failing]), { fault: 'dictionary' });
});
