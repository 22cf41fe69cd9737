const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each layer may import only those before it. */
const LAYERS = [
  'latvian',
  'dictionary',
  'study',
  'storage',
  'i18n',
  'ui',
  'state',
  'words',
  'screens',
  'app',
];
const PURE = ['latvian', 'dictionary', 'study'];
const SCREENS = require('node:fs').readdirSync('src/screens');

const missingInHermes = (property, object) => ({ object, property, message: 'Hermes lacks this.' });

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results'] },
  expo,
  { rules: { 'import/no-cycle': ['error', { ignoreExternal: true }], eqeqeq: 'error' } },
  {
    files: ['src/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'src', from: ['pipeline', 'dev', 'test', 'bench'] },
            ...LAYERS.slice(0, -1).map((layer, place) => ({
              target: `src/${layer}`,
              from: LAYERS.slice(place + 1).map((later) => `src/${later}`),
            })),
            ...SCREENS.map((screen) => ({
              target: `src/screens/${screen}`,
              from: 'src/screens',
              except: [screen],
            })),
          ],
        },
      ],
      'import/no-nodejs-modules': 'error',
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map((name) =>
          missingInHermes(name, 'Intl'),
        ),
        ...['toSorted', 'groupBy', 'fromAsync'].map((name) => missingInHermes(name)),
        ...['localeCompare', 'Collator'].map((property) => ({
          property,
          message: 'Collation varies by phone. Use sortLatvian.',
        })),
      ],
    },
  },
  {
    files: PURE.map((layer) => `src/${layer}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo*'] }] },
  },
]);
