const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const DOMAINS = ['dictation', 'memos', 'notes', 'search', 'lock', 'insights', 'backup', 'settings'];

// A layer imports only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  DOMAINS,
  ['database'],
  ['device'],
  ['text'],
  ['theme', 'utils'],
  ['types'],
];

const inSource = (names) => names.map((name) => `./src/${name}`);
const forbid = (target, from, message) => ({
  target: inSource(target),
  from: inSource(from),
  message,
});
const allBut = (names, left) => names.filter((name) => name !== left);

const zones = [
  ...LAYERS.slice(1).map((layer, index) =>
    forbid(layer, LAYERS.slice(0, index + 1).flat(), 'Imports point down the layers only.'),
  ),
  ...DOMAINS.map((name) =>
    forbid([name], allBut(DOMAINS, name), 'Join two domain modules in a service.'),
  ),
  forbid(allBut(LAYERS.flat(), 'device'), ['device'], 'Only the entries build adapters.'),
  forbid(
    LAYERS.slice(0, 5).flat(),
    ['database'],
    'Read through a service, which enforces the lock.',
  ),
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: ['./dev', './test', './e2e', './bench'],
    message: 'The app ships without its test aids.',
  },
];

// Node and Chromium have all of these, so no test would notice them.
const message = 'Hermes, the engine on the phone, lacks this.';
const missingProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  ...['Segmenter', 'DisplayNames', 'RelativeTimeFormat', 'PluralRules'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const missingSyntax = [
  'Literal[regex.flags=/v/]',
  'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
  'MemberExpression[object.name="Iterator"]',
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
    '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
];

const heavyBarrels = [
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/dm-sans',
  '@expo-google-fonts/jetbrains-mono',
  '@expo-google-fonts/newsreader',
].map((name) => ({ name, message: 'Import the one file you need: the barrel bloats the bundle.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-properties': [
        'error',
        ...missingProperties.map((ban) => ({ ...ban, message })),
      ],
      'no-restricted-syntax': [
        'error',
        ...missingSyntax.map((selector) => ({ selector, message })),
      ],
      'no-restricted-imports': ['error', { paths: heavyBarrels }],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-console': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['services', ...DOMAINS, 'database', 'text', 'utils'].map((name) => `src/${name}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [...heavyBarrels, { name: 'zustand', message: 'Use zustand/vanilla here.' }],
          patterns: [{ regex: '^@?(react|expo)', message: 'This layer is plain TypeScript.' }],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
