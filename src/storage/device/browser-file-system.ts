import { openDatabaseAsync } from 'expo-sqlite';

/** Exists only while an empty file system is being initialized, and so never beside user data. */
const INITIALIZING_MARKER = 'initializing';
const RETRY_TIMEOUT_MILLISECONDS = 6000;
const RETRY_INTERVAL_MILLISECONDS = 100;

/**
 * expo-sqlite allocates a pool of files on its first open, and never completes an interrupted
 * allocation. A leftover marker shows such an interruption, so the partial pool is deleted.
 */
async function initializeFileSystem(root: FileSystemDirectoryHandle): Promise<void> {
  const entryNames: string[] = [];
  for await (const name of root.keys()) entryNames.push(name);

  const isUninitialized = entryNames.length === 0 || entryNames.includes(INITIALIZING_MARKER);
  if (isUninitialized) {
    await root.getFileHandle(INITIALIZING_MARKER, { create: true });
    const partialEntryNames = entryNames.filter((name) => name !== INITIALIZING_MARKER);
    for (const name of partialEntryNames) await root.removeEntry(name, { recursive: true });
  }

  const database = await openDatabaseAsync(':memory:');
  await database.closeAsync();
  if (isUninitialized) await root.removeEntry(INITIALIZING_MARKER);
}

/** Retries, because after a reload the previous page's SQLite worker can hold the files for about two seconds. */
export async function waitForFileSystem(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const deadline = performance.now() + RETRY_TIMEOUT_MILLISECONDS;
  while (true) {
    try {
      return await initializeFileSystem(root);
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_INTERVAL_MILLISECONDS));
    }
  }
}
