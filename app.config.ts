import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { dark, light } from './src/ui/palettes.json';

const IDENTIFIER = 'app.offlinelatvian.dictionary';
const NAMES = {
  en: 'Latvian Dictionary',
  lv: 'Latviešu vārdnīca',
  ru: 'Латышский словарь',
  uk: 'Латиський словник',
  lt: 'Latvių žodynas',
};
const ADAPTIVE_ICON = './assets/images/adaptive-icon.png';

const config: ExpoConfig = {
  name: NAMES.en,
  slug: 'offline-latvian-dictionary',
  scheme: 'latviandictionary',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    Object.entries(NAMES).map(([language, name]) => [
      language,
      { ios: { CFBundleDisplayName: name }, android: { app_name: name } },
    ]),
  ),
  updates: { enabled: false },
  ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: ADAPTIVE_ICON,
      monochromeImage: ADAPTIVE_ICON,
      backgroundColor: light.accent,
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single' },
  plugins: [
    // One script, so that a page left open never asks for a piece that an update has replaced.
    ['expo-router', { sitemap: false, asyncRoutes: false }],
    ['expo-localization', { supportedLocales: Object.keys(NAMES) }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: light.paper,
        dark: { backgroundColor: dark.paper },
      },
    ],
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
        ios: { enabled: true, appGroupId: `group.${IDENTIFIER}`, activationRule: { supportsText: true } },
      },
    ],
    './plugins/with-nothing-leaving.js',
  ],
};

export default config;
