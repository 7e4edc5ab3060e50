const SHIPS_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@notifee',
  '@rnmapbox',
  '@formatjs',
  'lucide-react-native',
  'p-timeout',
  'standard-navigation',
];

const project = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '\\.db$': '<rootDir>/src/testing/asset.js' },
  setupFiles: ['react-native-gesture-handler/jestSetup', './src/testing/native-mocks.ts'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${SHIPS_UNCOMPILED.join('|')}))`],
});

module.exports = {
  globalSetup: './src/testing/prepare-sample.js',
  // With a cold cache, the entry's test compiles the whole app.
  testTimeout: 900_000,
  projects: [
    project('ios', ['**/*.test.tsx', '!**/android/**']),
    project('android', ['**/android/*.test.tsx', '**/{entry,bundle}.test.tsx']),
  ],
};
