import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { createI18n } from '@/i18n/i18n';

/** The app as its user meets it, in one interface language. */
export function drive(page, language = 'en') {
  const { t } = createI18n(language);
  // A tab that was left stays in the page, inert.
  const visible = (locator) => locator.and(page.locator(':not([inert] *):visible'));
  const app = {
    page,
    t,
    text: (text) => visible(page.getByText(text)).first(),
    button: (name, exact = false) => visible(page.getByRole('button', { name, exact })).first(),
    press: (id, values) => app.button(t(id, values)).click(),
    confirm: (id) =>
      page
        .getByRole('dialog')
        .getByRole('button', { name: t(id), exact: true })
        .click(),
    choose: (name) =>
      visible(page.getByRole('radio', { name, exact: true }))
        .first()
        .click(),
    tab: (id) => page.getByRole('tab', { name: t(id) }).click(),
    back: () => app.button(t('back'), true).click(),
    tap: (word) => page.getByRole('link', { name: word, exact: true }).first().click(),
    field: page.getByRole('textbox', { name: t('search') }),
    rows: visible(page.getByTestId('word-row')),
    row: (lemma) =>
      app.rows.filter({ has: page.getByTestId('lemma').getByText(lemma, { exact: true }) }).first(),
    cardWord: visible(page.getByTestId('card-word')),
    /** The lemmas on screen, from the top. A virtual list keeps its rows in any order. */
    lemmas: () =>
      visible(page.getByTestId('lemma')).evaluateAll((nodes) =>
        nodes
          .map((node) => [node.getBoundingClientRect().top, node.textContent])
          .filter(([top]) => top > -1e5)
          .sort(([a], [b]) => a - b)
          .map(([, lemma]) => lemma),
      ),
    async open(query, lemma = query) {
      await app.field.fill(query);
      await expect(app.text(t('recents'))).toBeHidden();
      await app.row(lemma).getByRole('button').first().click();
      await expect(page.getByRole('heading', { name: lemma, exact: true })).toBeVisible();
    },
    async star(lemma) {
      await app.open(lemma);
      await app.press('favourites.add');
      await expect(app.button(t('favourites.remove'))).toBeVisible();
      await app.back();
    },
    async learn(deck = t('deck.top', { count: 50 })) {
      await app.tab('study');
      await app.button(new RegExp(`^${deck}`)).click();
      await app.press('deck.learnNew');
    },
    /** Grades the card on screen, and returns its word. */
    async grade(grade) {
      await app.press('review.show');
      const word = await app.cardWord.textContent();
      await app.press(`grade.${grade}`);
      await expect(app.button(t('review.openEntry'))).toBeHidden();
      return word;
    },
    async read(text) {
      await app.press('reader.open');
      await page.getByRole('textbox', { name: t('reader.field') }).fill(text);
      await app.button(t('reader.read'), true).click();
    },
    async nameDeck(name, action = 'deck.create') {
      await page.getByRole('textbox', { name: t('deck.name') }).fill(name);
      await app.confirm(action);
    },
    async download(id) {
      const [download] = await Promise.all([page.waitForEvent('download'), app.press(id)]);
      return readFileSync(await download.path(), 'utf8');
    },
    async offerBackup(text) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('backup.restore')]);
      await chooser.setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      });
    },
    /** What is really stored, read through a backup after a restart. */
    async storedRecords() {
      await page.goto('/settings');
      return JSON.parse(await app.download('backup.save')).records;
    },
  };
  return app;
}

/** Every test also fails on an uncaught error, or on a request that leaves the app's origin. */
export const test = base.extend({
  app: async ({ page, context, locale, baseURL }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    context.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith('data:') && new URL(url).origin !== baseURL) problems.push(`request to ${url}`);
    });
    const app = drive(page, locale.slice(0, 2));
    await page.goto('/');
    await expect(app.field).toBeVisible({ timeout: 60_000 });
    await provide(app);
    expect(problems).toEqual([]);
  },
});
