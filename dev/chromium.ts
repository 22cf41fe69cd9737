import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = String(process.env.PATH)
  .split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)));

/** How Playwright starts the Chromium on the PATH, or the one that CHROMIUM names. */
export const CHROMIUM = { executablePath: process.env.CHROMIUM ?? onPath.find(existsSync) };
