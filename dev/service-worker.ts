import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Caches the whole export, dictionary included, so that a version arrives whole or not at all. */
export async function writeServiceWorker(folder: string): Promise<void> {
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Exported fonts sit under a folder named node_modules, which is ignored unless this is set.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 500e6,
    ignoreURLParametersMatching: [/^(?:platform|hash)$/],
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
    swDest: join(folder, 'sw.js'),
  });
}
