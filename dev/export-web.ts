import { execSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { runCommand } from './command';
import { writeServiceWorker } from './service-worker';

/** The browser itself then refuses any request to another origin. */
const POLICY =
  "default-src 'self' blob: data:; script-src 'self' blob: 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'";
const HEAD = `<meta http-equiv="Content-Security-Policy" content="${POLICY}" /><script src="/register-sw.js" defer></script>`;

runCommand(async () => {
  execSync('npx expo export --platform web', { stdio: 'inherit' });
  writeFileSync(
    'dist/register-sw.js',
    "addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));\n",
  );
  writeFileSync(
    'dist/index.html',
    readFileSync('dist/index.html', 'utf8').replace('<title>', `${HEAD}<title>`),
  );
  await writeServiceWorker('dist');
});
