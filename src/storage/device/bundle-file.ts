import { Asset } from 'expo-asset';
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { READ_ONLY_PRAGMAS } from '@/dictionary/schema';
import type { InstalledCopy } from '../install-bundle';

export const BUNDLE_FILE = 'dictionary.db';

// `npm run dictionary` makes both files.
export const bundleAsset = () =>
  Asset.fromModule(require('../../../assets/dictionary/dictionary.db') as number);
export const bundleVersion = () =>
  (require('../../../assets/dictionary/dictionary.json') as { version: string }).version;

/** Statements stay prepared, which halves the trips to SQLite. */
export async function openBundleFile(directory?: string): ReturnType<InstalledCopy['open']> {
  const database = await openDatabaseAsync(BUNDLE_FILE, { useNewConnection: true }, directory);
  const readOnly = database.execAsync(READ_ONLY_PRAGMAS);
  const statements = new Map<string, Promise<SQLiteStatement>>();
  return {
    async sql(query, ...parameters) {
      const statement = statements.get(query) ?? readOnly.then(() => database.prepareAsync(query));
      statements.set(query, statement);
      const result = await (await statement).executeForRawResultAsync<{ value: string }>(parameters);
      return (await result.getFirstAsync())?.[0] ?? '';
    },
    close: () => database.closeAsync(),
  };
}
