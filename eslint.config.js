import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Each folder of the app, with the others that it may import. See docs/architecture.md.
const SHARED = ['theme.js', 'utils', 'assets'];
const MAY_IMPORT = {
  screens: ['forms', 'hooks', 'store', 'advice', 'components', 'package.json', ...SHARED],
  forms: ['hooks', 'store', 'advice', 'components', ...SHARED],
  hooks: ['store', 'advice', 'utils'],
  store: ['advice', 'utils'],
  advice: ['utils'],
  components: SHARED,
  services: SHARED,
  utils: ['theme.js', 'assets'],
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: `./src/${folder}`,
    from: './src',
    except: [folder, ...allowed].map((path) => `./${path}`),
  })),
  { target: ['./src/App.js', './src/Navigator.js', './src/routes.js'], from: './src/services' },
  { target: './src', from: './server' },
  { target: './server', from: './src' },
  { target: './schema', from: ['./src', './server'] },
  { target: ['./src', './server', './schema'], from: ['./dev', './test', './tools', './bench'] },
];

// Expo's drawing modules (image, linear-gradient, status-bar) are not device modules.
const DEVICE_MODULES = {
  regex:
    '^(axios|@react-native-(async-storage|community|firebase)/.*|expo-(?!(image|linear-gradient|status-bar)$).*)$',
  message: 'Only src/services/ talks to the device or the network.',
};
const BARRELS = ['date-fns', 'zod', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Metro does not tree-shake: import the one part by its path.',
}));

export default [
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'test-results/', '*/ios/', '*/android/'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }],
    },
  },
  {
    files: ['src/**', 'schema/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: BARRELS, patterns: [DEVICE_MODULES] }],
    },
  },
  {
    files: ['src/services/**', 'src/app.config.js', 'src/plugins/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARRELS }] },
  },
  {
    files: ['src/**', 'server/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name="NODE_ENV"]',
          message: 'The product does not ask whether it is in development or under test.',
        },
      ],
    },
  },
  {
    files: ['{server,dev,tools,bench,test}/**', '*.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  {
    // Playwright requires an object pattern as a fixture's first parameter, even an empty one.
    files: ['test/support/browser/fixtures.js'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
];
