import { cpSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { createFileTranslator } from '../../dev/file-translator';
import { openInNode } from '../../dev/node-dictionary';
import { serve } from '../../dev/serve';
import { writeServiceWorker } from '../../dev/service-worker';
import { buildBundle } from '../../pipeline/build';
import { readEntries } from '../../pipeline/lexicon/entries';
import { drive, test } from './app';

const untilCached = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('after one visit, reloads and deep links work with the server gone', async ({ page, context }) => {
  const { url, close } = await serve('dist');
  const app = drive(page);
  await page.goto(url);
  await untilCached(page);
  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  close();
  await page.goto(`${url}/search?q=gaju`);
  await app.row('iet').click();
  await expect(page).toHaveURL(/entry/);
  await page.reload();
  await expect(app.text('eju, ej, iet; gāju')).toBeVisible();
});

test('a new version re-ranks words, drops one and later restores it, and user data stays', async ({
  page,
}, info) => {
  const folder = info.outputPath('site');
  cpSync('dist', folder, { recursive: true });
  const { url, close } = await serve(folder);
  const [[out], [script]] = ['**/*.db', '**/entry-*.js'].map((pattern) => globSync(`${folder}/${pattern}`));
  const { about } = await openInNode(out);
  const source = readFileSync(script, 'utf8');
  const all = readEntries(['lexicon/entries/001.tsv'], () => {}).reverse();

  async function release(lexemes) {
    const lexicon = { lexemes, ranked: lexemes.length, decks: [] };
    const version = await buildBundle({
      lexicon,
      translator: createFileTranslator(lexemes, []),
      out,
      progress() {},
    });
    writeFileSync(script, source.replace(about.version, version));
    await writeServiceWorker(folder);
    await page.evaluate(async () => {
      const replaced = new Promise((done) => (navigator.serviceWorker.oncontrollerchange = done));
      await (await navigator.serviceWorker.ready).update();
      await replaced;
    });
    await page.goto(`${url}/favourites`);
  }

  const app = drive(page);
  await page.goto(url);
  await untilCached(page);
  for (const lemma of ['būt', 'māja']) await app.star(lemma);
  await release(all.filter(({ lemma }) => lemma !== 'māja'));
  await expect.poll(app.lemmas).toEqual(['būt']);
  await expect(app.row('būt')).toContainText(`#${all.length - 1}`);
  await release(all);
  await expect.poll(app.lemmas).toEqual(['māja', 'būt']);
  close();
});

test('a second tab explains itself, and recovers when the first closes', async ({ app, context }) => {
  const second = drive(await context.newPage());
  await second.page.goto('/');
  await expect(second.text('The dictionary is open in another tab')).toBeVisible();
  await app.page.close();
  await second.open('māja');
});

test('the app asks for persistent storage', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => window.askedToPersist)).toBe(true);
});

test.describe('the first install', () => {
  test.use({ serviceWorkers: 'block' });

  test('recovers from a download that was cut short', async ({ page, context }) => {
    const app = drive(page);
    await context.route(/\.db\b/, (route) =>
      route.fulfill({ body: readFileSync(globSync('dist/**/*.db')[0]).subarray(0, 1e6) }),
    );
    await page.goto('/');
    await expect(app.text('The word data could not be installed')).toBeVisible();
    await context.unrouteAll();
    await app.press('retry');
    await app.open('māja');
  });

  for (const messageType of ['open', 'backupDatabase']) {
    test(`survives a reload while SQLite handles its first "${messageType}" message`, async ({ page }) => {
      await page.addInitScript((interruptedType) => {
        const { postMessage } = Worker.prototype;
        Worker.prototype.postMessage = function (message, ...options) {
          postMessage.call(this, message, ...options);
          if (message.type === interruptedType && !location.search) location.assign('/?q=maja');
        };
      }, messageType);
      await page.goto('/', { waitUntil: 'commit' });
      await expect(drive(page).row('māja')).toBeVisible({ timeout: 60_000 });
    });
  }

  test('says so when the disk is full, and works once there is room', async ({
    page,
    context,
    baseURL: origin,
  }) => {
    const app = drive(page);
    const browser = await context.newCDPSession(page);
    await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 3e6 });
    await page.goto('/');
    await expect(app.text('There is not enough free space')).toBeVisible();
    await browser.send('Storage.overrideQuotaForOrigin', { origin });
    await app.press('retry');
    await app.open('māja');
  });
});
