import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { nodeConnection } from '../../dev/node-connection';
import { opening } from '../../test/support/real-dictionary';
import { scratchFile } from '../../test/support/small-lexicon';
import { openStore } from '../../test/support/user-store';
import { readBackup, writeBackup } from './backup';

const FIXTURE = readFileSync('test/fixtures/backup-format-1.json', 'utf8');
const { records: RECORDS } = JSON.parse(FIXTURE);
const read = (text) => readBackup(new Blob([text]));

test('a database in format 1 opens whole, and its ids still mean the same words', async () => {
  const { user } = await openStore({
    disk: nodeConnection(scratchFile('user.db', readFileSync('test/fixtures/user-format-1.db'))),
  });
  assert.deepEqual(await user.everything(), RECORDS);
  const words = await (await opening).words(user.rows('favourites').map(({ lexemeId }) => lexemeId));
  assert.deepEqual(
    words.map(({ lemma }) => lemma),
    ['māja', 'pirkt', 'suns'],
  );
});

test('a backup in format 1 replaces everything, and survives a round trip', async () => {
  const { user, actions } = await openStore();
  await actions.setFavourite(1, true);
  await actions.restore((await read(FIXTURE)).records);
  assert.deepEqual((await read(writeBackup(await user.everything(), new Date()))).records, RECORDS);
});

test('a backup saved again by an editor reads the same', async () => {
  assert.deepEqual(
    (await read(`\ufeff${JSON.stringify(JSON.parse(FIXTURE), null, 2).replaceAll('\n', '\r\n')}\r\n`))
      .records,
    RECORDS,
  );
});

test('a restore that fails halfway changes nothing', async () => {
  const { user, actions, fail } = await openStore();
  await actions.setFavourite(1, true);
  const before = await user.everything();
  fail(/INTO reviews/, 2);
  await actions.restore(RECORDS);
  assert.deepEqual(
    [await user.everything(), user.rows('favourites').map(({ lexemeId }) => lexemeId)],
    [before, [1]],
  );
});

test('a bad file is refused by its cause', async () => {
  const files = [
    FIXTURE.slice(0, -40),
    '',
    '{"decks":[]}',
    'null',
    FIXTURE.replace('"format":1', '"format":2'),
    FIXTURE.replace(/"box":\d/, '"box":6'),
  ];
  assert.deepEqual(await Promise.all(files.map(read)), [
    'truncated',
    'foreign',
    'foreign',
    'foreign',
    'newer',
    'damaged',
  ]);
  assert.equal(await readBackup({ size: 101e6, text: assert.fail }), 'oversized');
});
