import type { Sql } from '@/dictionary/bundle';
import { StartError } from './start-error';

/** The one installed copy of the dictionary, as each platform keeps it. */
export interface InstalledCopy {
  open(): Promise<{ sql: Sql; close(): Promise<void> }>;
  /** Replaces the copy, whatever state it is in, with the app's asset. A full disk is a StartError. */
  replace(): Promise<void>;
}

/** Room for the installed copy, with some to spare for the user's records. */
export const NEEDED_MEGABYTES = 50;

/** The seal is on the file's last page, so an old, empty or half-copied file fails this alike. */
async function openIfSealed(copy: InstalledCopy, version: string): Promise<Sql | undefined> {
  const opened = await copy.open().catch(() => undefined);
  const seal = await opened?.sql('SELECT version FROM seal').catch(() => undefined);
  if (seal === version) return opened?.sql;
  await opened?.close();
  return undefined;
}

/** Opens this version of the bundle, installing it first if need be. */
export async function installBundle(copy: InstalledCopy, version: string): Promise<Sql> {
  let sql = await openIfSealed(copy, version);
  let failure: unknown;
  for (let attempt = 0; !sql && attempt < 2; attempt++) {
    try {
      await copy.replace();
      sql = await openIfSealed(copy, version);
    } catch (error) {
      failure = error;
    }
  }
  if (sql) return sql;
  throw failure instanceof StartError ? failure : new StartError('dictionary', failure);
}
