import { expect } from '@playwright/test';
import { entryOf, opening } from '../support/real-dictionary';
import { drive, test } from './app';

test('1. a fresh install in airplane mode opens māja with IPA and four translations', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.open('māja');
  for (const text of ['[ˈmaːja]', /^house/, /^дом/, /^будинок/, /^namas/, 'machine-translated'])
    await expect(app.text(text)).toBeVisible();
  await expect(app.button('Audio coming later')).toBeDisabled();
});

test('2. mājās shows māja, tagged as a form of it', async ({ app }) => {
  await app.field.fill('mājās');
  await expect(app.row('māja')).toContainText('locative plural of māja');
});

test('3. house has māja among the top 3 results', async ({ app }) => {
  await app.field.fill('house');
  await expect.poll(async () => (await app.lemmas()).slice(0, 3)).toContain('māja');
});

test('4. maja without diacritics returns māja', async ({ app }) => {
  await app.field.fill('maja');
  await expect(app.row('māja')).toBeVisible();
});

test("5. a noun's Inflection is a grid of 7 cases × 2 numbers", async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open('māja');
  await app.press('inflection');
  await expect(page.getByRole('rowheader')).toHaveCount(7);
  await expect(page.getByRole('columnheader')).toHaveText(['singular', 'plural']);
  await expect(page.getByRole('table').getByRole('button')).toHaveCount(14);
  await app.button('mājai').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('mājai');
});

test('6. a starred word is listed, and swiping it away shows the empty message', async ({ app, page }) => {
  await app.star('māja');
  await app.tab('favourites');
  const { x, y } = await app.row('māja').boundingBox();
  await page.mouse.move(x + 260, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(app.text('Star a word to keep it here')).toBeVisible();
  await app.press('undo');
  await expect(app.row('māja')).toBeInViewport();
});

test('7. a card graded Again reappears before the session ends', async ({ app }) => {
  await app.learn();
  const missed = await app.grade('again');
  const later = [];
  for (let card = 0; card < 10; card++) later.push(await app.grade('good'));
  expect(later).toContain(missed);
  await expect(app.text('Correct: 9 · Missed: 1')).toBeVisible();
  await app.press('done');
  await expect(app.text(/^Nothing due\. Next review \d/)).toBeVisible();
});

test('8. a new card graded Good is in box 1, due tomorrow', async ({ app, page }) => {
  await page.clock.setSystemTime('2027-03-27T23:30:00+02:00');
  await app.learn();
  await app.grade('good');
  expect((await app.storedRecords()).cards).toMatchObject([{ box: 1, dueAt: '2027-03-28' }]);
});

test('9. in Ukrainian, all labels switch and the definition is Ukrainian', async ({ app, page }) => {
  await app.press('settings');
  await app.choose('Українська');
  const ukrainian = drive(page, 'uk');
  await ukrainian.back();
  await expect(page.getByRole('tab')).toHaveText(['Пошук', 'Обране', 'Навчання', 'Прогрес']);
  await ukrainian.open('māja');
  const { definition } = (await entryOf('māja')).senses[0];
  await expect(app.text(definition.uk)).toHaveAttribute('lang', 'uk');
  await app.choose('Latviešu');
  await expect(app.text(definition.lv)).toHaveAttribute('lang', 'lv');
});

test('10. dark mode persists after a restart', async ({ app, page }) => {
  await app.press('settings');
  await app.choose('Dark');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await page.goto('/');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(29, 26, 23)');
});

test('11. Reset progress leaves 0 mastered, and favourites remain', async ({ app, page }) => {
  const mastered = page.getByTestId('figure').filter({ hasText: /words? mastered/ });
  await app.star('māja');
  await app.learn('Favourites');
  await app.grade('easy');
  await page.clock.setSystemTime(Date.now() + 4 * 86_400_000);
  await page.goto('/progress');
  await app.press('study.reviewAll');
  await app.grade('easy');
  await app.back();
  await expect(mastered).toHaveText(/^1/);

  await app.press('settings');
  await app.press('reset');
  await app.confirm('reset.action');
  await app.back();
  await expect(mastered).toHaveText(/^0/);
  await app.tab('favourites');
  await expect(app.row('māja')).toBeVisible();
});

test('12. after 51 distinct searches, recents hold 50 and the oldest is gone', async ({ app }) => {
  test.slow();
  const dictionary = await opening;
  const byLemma = Map.groupBy(
    await dictionary.words(dictionary.catalogue.ids.slice(0, 100)),
    ({ lemma }) => lemma,
  );
  const words = [...byLemma.values()].map(([word]) => word).slice(0, 51);
  for (const { lemma } of words) {
    await app.open(lemma);
    await app.back();
  }
  await app.press('search.clear');
  await expect.poll(async () => (await app.lemmas()).slice(0, 2)).toEqual([words[50].lemma, words[49].lemma]);
  const kept = await dictionary.words((await app.storedRecords()).recents.map(({ lexemeId }) => lexemeId));
  expect(kept.map(({ lemma }) => lemma)).toEqual(words.slice(1).map(({ lemma }) => lemma));
});
