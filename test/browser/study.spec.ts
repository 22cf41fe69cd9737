import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { drive, test } from './app';

const BACKUP = readFileSync('test/fixtures/backup-format-1.json', 'utf8');

test('grades show their intervals, a double tap grades once, and undo takes it back', async ({
  app,
  page,
}) => {
  await app.learn();
  await app.press('review.show');
  await expect(page.getByRole('button', { name: /^(Again|Hard|Good|Easy)/ })).toHaveText([
    'Again1 min',
    'Hard1 day',
    'Good1 day',
    'Easy3 days',
  ]);
  await app.button(/^Good/).evaluate((button) => [button.click(), button.click()]);
  await app.grade('again');
  await app.press('review.undo');
  await expect(app.cardWord).toHaveText('un');
  expect(await app.storedRecords()).toMatchObject({
    cards: [{ box: 1, reviews: 1 }],
    reviews: [{ grade: 'good' }],
  });
});

test('a page killed mid-review keeps what was graded', async ({ app, page, context }) => {
  await app.learn();
  for (const grade of ['good', 'again']) await app.grade(grade);
  const crashed = page.waitForEvent('crash');
  (await context.newCDPSession(page)).send('Page.crash').catch(() => {});
  await crashed;
  await page.close();

  const reopened = drive(await context.newPage());
  expect((await reopened.storedRecords()).reviews).toMatchObject([{ grade: 'good' }, { grade: 'again' }]);
  await reopened.back();
  await expect(reopened.page.getByRole('tab', { name: 'Study 1 due' })).toBeVisible();
});

test('a custom deck is made, renamed, exported, emptied, deleted and brought back', async ({ app }) => {
  await app.read('suns\nkaķis');
  await app.choose('Word list');
  await app.button('Add 2 words to a deck').click();
  await app.nameDeck('Pets');
  await app.back();
  await app.tab('study');
  await app.press('deck.new');
  await app.nameDeck(' PETS ');
  await expect(app.text('You already have a deck with this name.')).toBeVisible();
  await app.press('close');

  await app.button(/^Pets/).click();
  await app.press('deck.rename');
  await app.nameDeck('<b>Mine</b>', 'save');
  expect(await app.download('deck.export')).toMatch(/\nsuns\t"?dog.*\nkaķis\t"?cat/);
  await app.press('deck.removeWord', { name: 'suns' });
  await expect.poll(app.lemmas).toEqual(['kaķis']);
  await app.press('deck.delete');
  await expect(app.text('Removed: <b>Mine</b>')).toBeVisible();
  await expect(app.button('<b>Mine</b>')).toBeHidden();
  await app.press('undo');
  await expect(app.button('<b>Mine</b>')).toContainText('1 word');
});

test('a bad backup changes nothing, and a good one replaces everything after asking', async ({
  app,
  page,
}) => {
  await app.star('ābols');
  await app.press('settings');
  await app.offerBackup(BACKUP.slice(0, 500));
  await expect(app.text('This backup is incomplete')).toBeVisible();
  await app.offerBackup(BACKUP);
  await expect(page.getByRole('dialog')).toContainText(/Favourites: 1 .*Favourites: 3 /);
  await app.confirm('backup.replace');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await app.back();
  await app.tab('favourites');
  await expect.poll(app.lemmas).toEqual(['suns', 'pirkt', 'māja']);
  await app.choose('A–Z');
  await expect.poll(app.lemmas).toEqual(['māja', 'pirkt', 'suns']);
});
