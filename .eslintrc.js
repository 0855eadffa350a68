/** Directories of src/, highest layer first. A layer imports only lower ones. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['stores'],
  ['editor', 'formats', 'storage', 'api', 'native', 'locales', 'theme'],
  ['utils'],
];

const getSourcePaths = names => names.map(name => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getSourcePaths(layer),
  from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports run one way; see docs/architecture.md.',
}));

const serviceZone = {
  target: getSourcePaths(
    LAYERS.flat().filter(name => name !== 'api' && name !== 'native'),
  ),
  from: getSourcePaths(['api', 'native']),
  message: 'Only src/index.js imports services; take them as parameters.',
};

const releaseZone = {
  target: './src',
  from: ['./dev', './__tests__', './e2e', './bench'],
  message: 'The release must work without development files.',
};

/** Browsers and Node have these, so only a phone would reveal their absence. */
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'crypto',
  'document',
  'structuredClone',
];

const PROPERTIES_MISSING_IN_HERMES = [
  {property: 'toSorted'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {object: 'RegExp', property: 'escape'},
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({object: 'Intl', property})),
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import', 'i18next'],
  env: {es2022: true},
  ignorePatterns: [
    '!.*.js',
    'build/',
    '/coverage/',
    '/test-results/',
    '/src/editor/generated/',
  ],
  settings: {'import/ignore': ['node_modules', 'generated']},
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {zones: [...layerZones, serviceZone, releaseZone]},
    ],
    'no-nested-ternary': 'error',
    'prefer-const': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {'no-console': 'error'},
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/editor/webview/**'],
      rules: {
        'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
        'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      },
    },
    {
      files: ['src/screens/**', 'src/components/**'],
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                '.*[lL]abel',
                '.*[tT]itle',
                '.*[mM]essage',
                'accessibilityHint',
                'placeholder',
              ],
            },
            'object-properties': {include: ['label', 'title', 'message']},
            callees: {exclude: ['.*']},
          },
        ],
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/formats/**', 'src/storage/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {paths: ['react', 'react-native'], patterns: ['mobx*']},
        ],
      },
    },
    {
      files: ['src/editor/webview/**', 'dev/**', 'e2e/**', 'bench/**'],
      env: {browser: true},
    },
    {
      files: [
        './*',
        './.*',
        'scripts/**',
        '__tests__/**',
        'e2e/**',
        'bench/**',
      ],
      env: {node: true},
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
