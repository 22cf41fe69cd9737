import { expect } from '@playwright/test';
import { describeTask } from '@/i18n/grammar-terms';
import { formsOf } from '@/latvian/inflection/engine';
import { entryOf } from '../support/real-dictionary';
import { test } from './app';
import { LETTER } from './tour';

test.describe('a Ukrainian newcomer', () => {
  test.use({ locale: 'uk-UA', permissions: ['clipboard-read', 'clipboard-write'] });

  test("reads an office's letter, and keeps its words", async ({ app, page }) => {
    await page.evaluate((text) => navigator.clipboard.writeText(text), LETTER);
    await app.field.press('ControlOrMeta+V');
    await app.tap('atļaujas');
    await expect(app.row('uzturēšanās atļauja')).toContainText('проживання');
    await app.tap('PMLP');
    await expect(app.row('PMLP')).toContainText('міграції');
    await app.tap('jāņem');
    await expect(app.row('ņemt')).toContainText('треба + брати');
    await app.tap('jāmaksā');
    await expect(app.row('maksāt')).toContainText('не треба');
    await app.press('favourites.add');

    await app.choose('Список слів');
    await app.button(/^Додати \d+ сл/).click();
    await app.nameDeck('Лист');
    await app.back();
    await app.tab('favourites');
    await expect(app.row('maksāt')).toBeVisible();
    await app.learn('Лист');
    await expect(app.cardWord).toHaveText('labdien');
  });
});

test('a traveller with no Latvian keyboard reads a menu, and asks for the bill', async ({ app }) => {
  await app.field.pressSequentially('auksta zupa');
  await expect(app.row('aukstā zupa')).toContainText('soup');
  await app.field.fill('kartupelpankukas ar krejumu un senem');
  await app.press('search.readAsText');
  await app.tap('kartupelpankukas');
  await expect(app.text('Not in the dictionary')).toBeVisible();
  await expect(app.row('kartupelis')).toContainText('potato');
  await expect(app.row('pankūka')).toContainText('pancake');
  await app.tap('senem');
  await expect(app.row('sēne')).toContainText('mushroom');
  await app.back();
  await app.open('bill', 'rēķins');
  await expect(app.text('[ˈreːcins]')).toBeVisible();
});

test.describe('a Lithuanian learner', () => {
  test.use({ locale: 'lt-LT' });

  test('drills endings, and the Leitner boxes stay as they were', async ({ app, page }) => {
    await app.star('māja');
    await app.tab('study');
    await app.button(/^Mėgstami/).click();
    await app.press('practice.endings');
    const forms = formsOf((await entryOf('māja')).word);

    await page.getByRole('textbox').fill('namas');
    await app.press('practice.check');
    await expect(page.getByTestId('marked-form')).toBeVisible();
    await app.press('next');
    for (let done = 1; done < 10; done++) {
      await expect(app.text(`${done} / 10`)).toBeVisible();
      const task = await page.getByTestId('task').textContent();
      for (const letter of forms.find(({ tags }) => describeTask(app.t, tags) === task).form) {
        await (letter === 'ā' ? app.button('ā', true).click() : page.keyboard.type(letter));
      }
      await page.keyboard.press('Enter');
      await expect(app.text('Teisingai!')).toBeVisible();
      await app.press('next');
    }
    await expect(app.text(app.t('review.score', { correct: 9, missed: 1 }))).toBeVisible();
    expect((await app.storedRecords()).cards).toEqual([]);
  });
});

test('a word is found, starred and drilled with the keyboard alone', async ({ app, page }) => {
  async function activate(locator, key = 'Enter') {
    await expect(locator).toBeVisible();
    for (
      let step = 0;
      step < 80 && !(await locator.evaluate((node) => node === document.activeElement));
      step++
    )
      await page.keyboard.press('Tab');
    await expect(locator).toBeFocused();
    await page.keyboard.press(key);
  }
  await page.keyboard.type('sunim');
  await activate(app.row('suns').getByRole('button'));
  await activate(app.button('Add to favourites'), 'Space');
  await activate(page.getByRole('radio', { name: 'Latviešu' }), 'Space');
  await activate(page.getByRole('link').first());
  await activate(app.button('Close'));
  await activate(app.button('Back'));
  await activate(page.getByRole('tab', { name: 'Study' }));
  for (const name of [/^Favourites/, 'Learn new', 'Show answer', /^Good/]) await activate(app.button(name));
  await expect(app.text('Correct: 1')).toBeVisible();
});

test('a link opens a search, and text past the limits gets a calm answer', async ({ app, page }) => {
  await page.goto('/search?q=su%C5%86u');
  await expect(app.row('suns')).toBeVisible();
  await app.field.fill('ā'.repeat(10_000));
  await expect(app.text('Too long for a search')).toBeVisible();
  await app.press('reader.open');
  await page.getByRole('textbox', { name: 'Latvian text' }).fill('māja '.repeat(20_001));
  await expect(app.text('The reader takes up to 100,000 characters. This text has 100,005')).toBeVisible();
  for (const path of ['/nowhere', '/entry/0', '/inflection/x', '/deck/gone', '/review?deck=gone']) {
    await page.goto(path);
    await expect(app.text('There is nothing here')).toBeVisible();
  }
  await app.press('toSearch');
  await expect(app.field).toBeVisible();
});
