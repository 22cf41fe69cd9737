import { openDatabaseAsync } from 'expo-sqlite';
import { installBundle } from '../install-bundle';
import type { Databases } from '../services';
import { StartError } from '../start-error';
import { bundleVersion } from './bundle-file';
import { claimStorage } from './claim-storage';
import { installedCopy } from './installed-copy';

export async function openDatabases(onWaiting: () => void): Promise<Databases> {
  await claimStorage(onWaiting);
  const bundle = await installBundle(installedCopy, bundleVersion());
  const records = await openDatabaseAsync('user.db').catch((error: unknown) => {
    throw new StartError('records', error);
  });
  return { bundle, records };
}
