/** These are published as ES modules or as untranspiled source. */
const TRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'reanimated-',
  '@hookform',
  'sql-template-tag',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.ts?(x)', '!**/*.node.test.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/testing/jest/phone.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^expo-sqlite$': '<rootDir>/testing/expo-sqlite.ts',
    // Its build for Node, which can reach the real server from here.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/jest/start-server.js',
  globalTeardown: '<rootDir>/testing/jest/stop-server.js',
  testTimeout: 600_000,
};
