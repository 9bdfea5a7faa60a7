/** Directories of src/. Each may import only those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'context',
  'services',
  'api',
  'utils',
  'types',
];
const DATA_LAYERS = LAYERS.slice(0, LAYERS.indexOf('utils'));
const DATA_FREE_DIRECTORIES = ['components', 'theme', 'i18n'];

const NATIVE_ONLY_PACKAGES = [
  '@notifee/react-native',
  '@react-native-community/push-notification-ios',
  '@react-native-documents/picker',
  '@react-native-firebase/*',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-incall-manager',
  'react-native-keychain',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-webrtc',
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const PARENT_PREFIXES = [
  '.',
  './src',
  '..',
  '../..',
  '../../..',
  '../../../..',
];

const buildDirectoryPatterns = directory =>
  PARENT_PREFIXES.map(prefix => `${prefix}/${directory}/*`);

const NO_DEVELOPMENT_CODE = {
  group: [
    ...['dev', 'test', 'e2e'].flatMap(buildDirectoryPatterns),
    'react-native-web',
    'react-dom',
  ],
  message: 'Production code must not import development or test code.',
};
const NO_NATIVE_CODE = {
  group: [...buildDirectoryPatterns('adapters'), ...NATIVE_ONLY_PACKAGES],
  message:
    'Only src/adapters imports native-only packages, and only index.js imports src/adapters. Use the Adapters object.',
};
const NO_NATIVE_DIALOGS = {
  name: 'react-native',
  importNames: ['Alert', 'Modal'],
  message:
    'A native dialog renders above the PIN lock. Use the dialogs in src/components.',
};

const buildImportRule = patterns => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {paths: [NO_NATIVE_DIALOGS], patterns: [NO_DEVELOPMENT_CODE, ...patterns]},
  ],
});

const buildLayerOverride = (directory, forbiddenLayers) => ({
  files: [`src/${directory}/**`],
  excludedFiles: TEST_FILES,
  rules: buildImportRule([
    NO_NATIVE_CODE,
    ...forbiddenLayers.map(layer => ({
      group: buildDirectoryPatterns(layer),
      message: `src/${directory} must not import src/${layer}. Imports run one way: ${LAYERS.join(' → ')}.`,
      // The generated API types are the vocabulary of every layer.
      allowTypeImports: layer === 'api',
    })),
  ]),
});

const MISSING_IN_HERMES = 'Hermes does not implement this API.';

const PRODUCTION_RULES = {
  ...buildImportRule([NO_NATIVE_CODE]),
  'no-console': ['error', {allow: ['warn', 'error']}],
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'structuredClone'].map(name => ({
      name,
      message: MISSING_IN_HERMES,
    })),
    ...['window', 'document', 'localStorage', 'sessionStorage'].map(name => ({
      name,
      message: 'Browser globals do not exist on a device.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      {property: 'toSorted'},
      {object: 'Object', property: 'groupBy'},
      {object: 'Map', property: 'groupBy'},
      {object: 'crypto', property: 'subtle'},
      {object: 'crypto', property: 'randomUUID'},
      ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
        property => ({object: 'Intl', property}),
      ),
    ].map(api => ({...api, message: MISSING_IN_HERMES})),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: "ImportSpecifier[imported.name='bytesToUtf8']",
      message:
        'bytesToUtf8 needs TextDecoder, which Hermes does not implement.',
    },
    {
      selector:
        "BinaryExpression[left.object.name='Platform'][right.value='web']",
      message:
        'Production code has no browser branches. Pass a stand-in from dev/.',
    },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/dist/',
    '/test-results/',
    '/src/api/generated/',
  ],
  rules: {
    // `void promise` marks a promise that is deliberately not awaited.
    'no-void': 'off',
    // React Navigation and the list components take render functions as props.
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['App.tsx', '{src,dev}/**/*.{ts,tsx,mts}'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          // The type of a style factory is the inferred map of its style names.
          {allowExpressions: true, allowedNames: ['buildStyles']},
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: PRODUCTION_RULES,
    },
    ...LAYERS.map((layer, index) =>
      buildLayerOverride(layer, LAYERS.slice(0, index)),
    ),
    ...DATA_FREE_DIRECTORIES.map(directory =>
      buildLayerOverride(directory, DATA_LAYERS),
    ),
    {
      files: ['src/adapters/**'],
      excludedFiles: TEST_FILES,
      rules: buildImportRule([]),
    },
    {files: ['dev/**', 'e2e/**'], env: {browser: true, node: true}},
    {
      files: ['*.mjs'],
      env: {node: true},
      parserOptions: {ecmaVersion: 2022, sourceType: 'module'},
    },
    {files: ['jest.setup.js', 'test/**'], env: {jest: true}},
    // Playwright fixtures receive a callback named `use`, which is not the React hook.
    {files: ['e2e/**'], rules: {'react-hooks/rules-of-hooks': 'off'}},
  ],
};
