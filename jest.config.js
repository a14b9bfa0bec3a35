const SHIPPED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'marked',
  'github-slugger',
];

const common = {
  fakeTimers: { enableGlobally: true },
  setupFilesAfterEnv: ['<rootDir>/test/support/everyTest.ts'],
};

const screens = (platform, testMatch) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/nativeViews.ts',
  ],
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'rules',
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
    },
    screens('ios', ['<rootDir>/test/screens/*.test.tsx']),
    screens('android', ['<rootDir>/test/screens/*.test.tsx']),
  ],
};
