import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { NEEDED_MEGABYTES, type InstalledCopy } from '../install-bundle';
import { StartError } from '../start-error';
import { BUNDLE_FILE, bundleAsset, openBundleFile } from './bundle-file';

/** No cloud backs up the cache. If the system clears it, the next start installs the bundle again. */
const folder = () => new Directory(Paths.cache, 'dictionary');

export const installedCopy: InstalledCopy = {
  open: () => openBundleFile(folder().uri),
  async replace() {
    const directory = folder();
    if (directory.exists) directory.delete();
    if (Paths.availableDiskSpace < NEEDED_MEGABYTES * 1e6) throw new StartError('diskFull');
    directory.create();
    const asset = await bundleAsset().downloadAsync();
    const source = new File(asset.localUri ?? asset.uri);
    const target = new File(directory, BUNDLE_FILE);
    // Android has just unpacked the asset into the cache, while iOS reads it from the app itself.
    await (Platform.OS === 'android' ? source.move(target) : source.copy(target));
  },
};
