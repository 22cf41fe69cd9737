import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { GRADES } from '@/study/leitner';
import { openStore } from '../../test/support/user-store';
import { HELD_TABLES } from './records';
import { defaultSettings } from './settings';

const card = (lexemeId) => ({ lexemeId, direction: 'lvToX' });
const ids = (rows) => rows.map(({ lexemeId }) => lexemeId).sort((a, b) => a - b);
const sorted = (rows) => rows.map((row) => JSON.stringify(row, Object.keys(row).sort())).sort();

/** What is on disk, which must also be what the screens read. */
async function snapshot(user) {
  const records = await user.everything();
  for (const table of HELD_TABLES)
    assert.deepEqual(sorted(user.stored(table)), sorted(records[table]), table);
  return Object.values(records).map(sorted);
}

test('undo is exact, on disk and on screen', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(3), fc.constantFrom(...GRADES))), async (answers) => {
      const { user, actions } = await openStore();
      const history = [];
      for (const [id, grade] of answers)
        history.unshift([await snapshot(user), await actions.grade(card(id), grade)]);
      for (const [before, undo] of history) {
        await undo();
        assert.deepEqual(await snapshot(user), before);
      }
    }),
    { seed: 1, numRuns: 40 },
  ));

test('a failed write is reported, retried and counted once', async () => {
  const { user, actions, troubles, fail } = await openStore();
  fail(/INTO days/, 1);
  assert.ok(await actions.grade(card(1), 'good'));
  const { cards, reviews } = await user.everything();
  assert.deepEqual([troubles, cards[0].box, reviews.length], [['retrying'], 1, 1]);
});

for (const statement of [/BEGIN/, /INTO reviews/, /COMMIT/]) {
  test(`two failures at ${statement} store and show nothing, and later writes work`, async () => {
    const { user, actions, troubles, fail } = await openStore();
    await actions.grade(card(1), 'good');
    const before = await snapshot(user);
    fail(statement, 2);
    assert.equal(await actions.grade(card(1), 'easy'), undefined);
    assert.deepEqual([troubles, await snapshot(user)], [['retrying', 'failed'], before]);
    await actions.grade(card(1), 'good');
    assert.equal(user.rows('cards')[0].box, 2);
  });
}

test('a failed load writes nothing', async () => {
  const { disk, actions } = await openStore();
  await actions.setFavourite(1, true);
  await assert.rejects(openStore({ disk, failing: [/FROM cards/, 1] }), { fault: 'records' });
  assert.deepEqual(ids((await openStore({ disk })).user.rows('favourites')), [1]);
});

test('a database from a newer version is left alone', async () => {
  const { disk } = await openStore();
  disk.database.exec('PRAGMA user_version = 99');
  await assert.rejects(openStore({ disk }), { fault: 'newerRecords' });
});

test('a corrupt row is set aside, and costs only itself', async () => {
  const { disk, actions } = await openStore();
  for (const id of [1, 2, 3, 4]) await actions.grade(card(id), 'good');
  disk.database.exec(
    `UPDATE cards SET box = 9 WHERE lexemeId = 2; UPDATE cards SET dueAt = x'ff' WHERE lexemeId = 3; UPDATE cards SET dueAt = '2027-02-31' WHERE lexemeId = 4`,
  );
  assert.deepEqual(ids((await openStore({ disk })).user.rows('cards')), [1]);
  assert.deepEqual(
    ids(
      disk.database
        .prepare('SELECT row FROM setAside')
        .all()
        .map(({ row }) => JSON.parse(row)),
    ),
    [2, 3, 4],
  );
});

test('an invalid value is not saved', async () => {
  const { user, actions } = await openStore();
  await actions.changeSettings({ dailyNew: 51 });
  assert.deepEqual((await user.everything()).settings, []);
});

test('records of a dropped word vanish, and return with the word', async () => {
  const { disk, actions } = await openStore();
  await Promise.all(
    [1, 2].flatMap((id) => [
      actions.setFavourite(id, true),
      actions.grade(card(id), 'good'),
      actions.recordSearch('q', id),
    ]),
  );
  await actions.createDeck('Mine', [1, 2]);
  const shown = ({ user }) =>
    ['favourites', 'cards', 'recents', 'deckWords'].map((table) => ids(user.rows(table)).join());

  const without = await openStore({ disk, has: (id) => id !== 2 });
  assert.deepEqual(shown(without), ['1', '1', '1', '1']);
  assert.deepEqual(await without.user.hiddenReviews(), { '2027-01-07': 1 });
  await without.actions.restore(await without.user.everything());
  assert.deepEqual(shown(await openStore({ disk })), ['1,2', '1,2', '1,2', '1,2']);
});

test('recents keep the newest 50 words, each once', async () => {
  const { user, actions } = await openStore();
  const fifty = Array.from({ length: 50 }, (_, id) => id);
  await Promise.all([...fifty, 0, 50].map((id) => actions.recordSearch(`'); DROP TABLE recents; --`, id)));
  assert.deepEqual(ids((await user.everything()).recents), [0, ...fifty.slice(2), 50]);
});

test('deleting a deck keeps its cards, and can be undone', async () => {
  const { user, actions } = await openStore();
  await actions.createDeck(' 007 ', [1, 2]);
  await actions.grade(card(1), 'good');
  const before = await snapshot(user);
  const undo = await actions.deleteDeck(user.rows('decks')[0].id);
  assert.deepEqual([user.rows('deckWords'), ids(user.rows('cards'))], [[], [1]]);
  await undo();
  assert.deepEqual([await snapshot(user), user.rows('decks')[0].title], [before, '007']);
});

test("the first launch takes the device's language", () => {
  const languages = (...device) => Object.values(defaultSettings(device)).slice(0, 2).join();
  assert.deepEqual(
    [languages('uk'), languages('lv'), languages('de'), languages('de', 'lt')],
    ['uk,uk', 'lv,en', 'en,en', 'lt,lt'],
  );
});
