import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect } from '@playwright/test';
import { drive, test } from './app';
import { tour } from './tour';

/** Covers Metro's first build, which has no cache. */
const STARTUP_TIMEOUT_MILLISECONDS = 600_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

let devServer;
let devServerUrl;

test.beforeAll(async () => {
  const port = await findFreePort();
  devServerUrl = `http://localhost:${port}`;
  devServer = spawn('npm', ['run', 'dev', '--', '--port', port], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, BROWSER: 'none', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

// A negative pid signals the whole process group, which includes Metro.
test.afterAll(() => process.kill(-devServer.pid));

// React reports invalid props and keys only in development, where each error covers the tab bar with a toast.
test('`npm run dev` serves every screen without a console error', async ({ browser, request }) => {
  test.setTimeout(2 * STARTUP_TIMEOUT_MILLISECONDS);
  await expect(() => request.get(devServerUrl)).toPass({ timeout: STARTUP_TIMEOUT_MILLISECONDS });
  const page = await browser.newPage({ baseURL: devServerUrl });
  const errors = [];
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  const app = drive(page);
  await page.goto('/', { timeout: STARTUP_TIMEOUT_MILLISECONDS });
  await expect(app.field).toBeVisible({ timeout: STARTUP_TIMEOUT_MILLISECONDS });
  await tour(app, (screenName) => expect.soft(errors.splice(0), screenName).toEqual([]));
  await page.close();
});
