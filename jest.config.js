/** Packages that ship code which Node cannot run as it is. */
const TRANSFORMED = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'tinybase',
  'gifted-charts-core',
  'lucide-react-native',
  '@lingui',
  '@formatjs',
  '@messageformat',
  'csv-stringify',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transform: { '\\.mjs$': require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED.join('|')})`,
    'node_modules/@react-native/babel-preset',
    'node_modules/react-native-(reanimated|worklets)/plugin',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 240_000 };
