const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

// The dictionary is an asset that git does not hold. Every way of running or building the app,
// Gradle and Xcode included, loads this file first.
execFileSync(process.execPath, ['--import', 'tsx', 'dev/dictionary.ts', '--if-stale'], {
  cwd: __dirname,
  stdio: 'inherit',
});

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
