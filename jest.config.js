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

const screens = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/nativeViews.ts',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  moduleNameMapper: {
    // Metro takes the source too. In the CommonJS build, the worklets are not recognized.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
  },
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
    screens('ios'),
    screens('android'),
  ],
};
