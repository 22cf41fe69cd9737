import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import type { InstalledCopy } from '../install-bundle';
import { BUNDLE_FILE, bundleAsset, openBundleFile } from './bundle-file';

export const installedCopy: InstalledCopy = {
  open: openBundleFile,
  async replace() {
    const response = await fetch(bundleAsset().uri);
    if (!response.ok) throw new Error(`The dictionary could not be fetched: ${response.status}`);
    const sourceDatabase = await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
    await deleteDatabaseAsync(BUNDLE_FILE);
    const destDatabase = await openDatabaseAsync(BUNDLE_FILE, { useNewConnection: true });
    try {
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
    } finally {
      await Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]);
    }
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
