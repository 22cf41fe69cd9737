import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { before, test } from 'node:test';
import { CATALOGUES } from '@/i18n/i18n';
import { scratchFile } from './support/small-lexicon';

const project = dirname(scratchFile('.gitignore'));
const run = (cwd, ...command) =>
  execFileSync('npx', command, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
const read = (pattern, cwd = project) =>
  globSync(pattern, { cwd })
    .map((file) => readFileSync(join(cwd, file), 'utf8'))
    .join('\n');
const linkedModules = (platform) => [
  ...JSON.parse(
    run('.', 'expo-modules-autolinking', 'resolve', '--platform', platform, '--json'),
  ).modules.map(({ packageName }) => packageName),
  ...Object.keys(
    JSON.parse(run('.', 'expo-modules-autolinking', 'react-native-config', '--platform', platform, '--json'))
      .dependencies,
  ),
];

// Prebuild rewrites package.json, so it runs on a copy.
before(() => {
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'assets/images', 'src/ui/palettes.json'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  run(project, 'expo', 'prebuild', '--no-install');
});

test('the Android release asks for no permission, and nor does any linked module', () => {
  const ofModules = linkedModules('android').map((name) =>
    read('android/src/main/AndroidManifest.xml', `node_modules/${name}`),
  );
  const permissions = [read('android/app/src/{main,release}/AndroidManifest.xml'), ...ofModules]
    .join()
    .match(/<uses-permission[^>]*>/g);
  const names = (removed) =>
    new Set(
      permissions
        .filter((tag) => tag.includes('tools:node="remove"') === removed)
        .map((tag) => /android:name="([^"]+)"/.exec(tag)[1]),
    );
  assert.ok(names(true).has('android.permission.INTERNET'));
  assert.deepEqual([...names(false).difference(names(true))], []);
});

test('the iOS app asks for no permission', () => {
  assert.match(read('ios/*/Info.plist'), /<string>latviandictionary<\/string>/);
  assert.doesNotMatch(read('ios/*/Info.plist'), /UsageDescription/);
});

test('cloud backup is off', () => {
  assert.match(read('android/app/src/main/AndroidManifest.xml'), /android:allowBackup="false"/);
  assert.match(read('ios/*/AppDelegate.swift'), /isExcludedFromBackup = true/);
  assert.doesNotMatch(read('ios/*/*.entitlements'), /icloud|aps-environment/i);
});

test('no update or analytics module is linked', () => {
  for (const modules of ['android', 'ios'].map(linkedModules)) {
    assert.ok(modules.includes('expo-sqlite'));
    assert.deepEqual(
      modules.filter((name) =>
        /updates|insights|observe|metrics|analytics|firebase|sentry|notifications|eas-client|dev-client/.test(
          name,
        ),
      ),
      [],
    );
  }
});

test('the app has its name in five languages', () => {
  for (const [language, { appName }] of Object.entries(CATALOGUES)) {
    assert.ok(read(`android/app/src/main/res/values-b+${language}/strings.xml`).includes(appName), language);
    assert.ok(read(`ios/**/${language}.lproj/InfoPlist.strings`).includes(appName), language);
  }
});

test('both phones get Hermes bytecode and the dictionary', () => {
  run('.', 'expo', 'export', '--platform', 'android', '--platform', 'ios', '--output-dir', '.expo/phones');
  const { android, ios } = JSON.parse(read('metadata.json', '.expo/phones')).fileMetadata;
  for (const { bundle, assets } of [android, ios])
    assert.ok(bundle.endsWith('.hbc') && assets.some(({ ext }) => ext === 'db'));
});
