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

/** Byte offsets of two fields of the SQLite file header. */
const PAGE_SIZE_OFFSET = 16;
const PAGE_COUNT_OFFSET = 28;

/** Checks the length here, because expo-sqlite reads out of bounds when it deserializes a truncated file. */
async function downloadBundle(): Promise<Uint8Array> {
  const response = await fetch(bundleAsset().uri);
  const buffer = await response.arrayBuffer();
  const header = new DataView(buffer);
  const expectedLength = header.getUint16(PAGE_SIZE_OFFSET) * header.getUint32(PAGE_COUNT_OFFSET);
  if (buffer.byteLength !== expectedLength) {
    throw new Error(`${response.url} returned ${buffer.byteLength} bytes, expected ${expectedLength}`);
  }
  return new Uint8Array(buffer);
}

export const installedCopy: InstalledCopy = {
  open: openBundleFile,
  async replace() {
    const source = await deserializeDatabaseAsync(await downloadBundle());
    try {
      await store(source);
    } finally {
      // After a failed copy the source refuses to close, which must not hide the cause.
      await source.closeAsync().catch(() => {});
    }
  },
};
