const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withAppDelegate, withDangerousMod, withPlugins } = require('expo/config-plugins');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
</manifest>
`;

/** A debug build needs the network to reach Metro, so `blockedPermissions` would be too wide. */
const withOfflineRelease = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/release');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);

const LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions';
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var keptOnDevice = URLResourceValues()
    keptOnDevice.isExcludedFromBackup = true
    try? documents.setResourceValues(keptOnDevice)

`;

/** iOS has no switch for cloud backup. The user's database is in Documents, so that is left out of it. */
const withoutICloudBackup = (config) =>
  withAppDelegate(config, (mod) => {
    const contents = mod.modResults.contents.replace(EXCLUDE_DOCUMENTS, '');
    if (!contents.includes(LAUNCH)) throw new Error('AppDelegate.swift has no launch method to extend.');
    mod.modResults.contents = contents.replace(LAUNCH, EXCLUDE_DOCUMENTS + LAUNCH);
    return mod;
  });

module.exports = (config) => withPlugins(config, [withOfflineRelease, withoutICloudBackup]);
