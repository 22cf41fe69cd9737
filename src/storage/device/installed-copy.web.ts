import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import type { InstalledCopy } from '../install-bundle';
import { StartError } from '../start-error';
import { BUNDLE_FILE, bundleAsset, openBundleFile } from './bundle-file';

/** Browsers hide how much room is left, so a sound bundle that cannot be written is the sign of a full disk. */
async function store(sourceDatabase: SQLiteDatabase) {
  await deleteDatabaseAsync(BUNDLE_FILE);
  try {
    const destDatabase = await openDatabaseAsync(BUNDLE_FILE, { useNewConnection: true });
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    await destDatabase.closeAsync();
  } catch (error) {
    throw new StartError('diskFull', error);
  }
}

export const installedCopy: InstalledCopy = {
  open: openBundleFile,
  async replace() {
    const response = await fetch(bundleAsset().uri);
    const source = await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
    try {
      await source.execAsync('SELECT version FROM seal');
      await store(source);
    } finally {
      // After a failed copy the source refuses to close, which must not hide the cause.
      await source.closeAsync().catch(() => {});
    }
  },
};
