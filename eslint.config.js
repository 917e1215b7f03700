import js from '@eslint/js';
import lingui from 'eslint-plugin-lingui';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/test/**', '**/*.test.js'];

/** Imports run one way: files in `folder` may not import from the named rooms or packages. */
const forbid = (folder, rooms, packages = []) => ({
  files: [`${folder}/**/*.js`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: `^(\\.\\./)+(${rooms.join('|')})/`, message: 'See docs/architecture.md.' },
          ...packages.map((regex) => ({ regex, message: 'See docs/architecture.md.' })),
        ],
      },
    ],
  },
});

// Node and browsers have these, so no test would notice.
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

// From the top down. Each imports only from those after it, and from the punch log only its index.
const SERVER_LAYERS = [
  'commands',
  'http',
  'routes',
  'services',
  'reports',
  'punchLog',
  'queries',
  'gateways',
  'input',
  'db',
  'words',
];
const keepBelow = (layer, at) =>
  forbid(`server/${layer}`, ['test', ...SERVER_LAYERS.slice(0, at)], ['/punchLog/(?!index\\.js$)']);

// The same for the phone.
const PHONE_LAYERS = [
  'navigation',
  'screens',
  'widget',
  'components',
  'store',
  'account',
  'taps',
  'sync',
  'api',
  'platform',
  'words',
  'utils',
  'constants',
];
const ENGINE = ['account', 'taps', 'sync'];

/** Beyond that, views reach data only through the store, and the engine is handed its surroundings. */
const ALSO_FORBIDDEN = {
  navigation: [...ENGINE, 'api'],
  screens: [...ENGINE, 'api'],
  widget: ['components', 'store', 'api'],
  components: ['store', ...ENGINE, 'api'],
  ...Object.fromEntries(ENGINE.map((layer) => [layer, ['api', 'platform', 'words']])),
};
const keepPhoneBelow = (layer, at) =>
  forbid(
    `mobile/src/${layer}`,
    [...PHONE_LAYERS.slice(0, at), ...(ALSO_FORBIDDEN[layer] ?? [])],
    ENGINE.includes(layer) ? ['^(react|expo|@react)'] : [],
  );

// Strings that nobody reads, or that are the same in every language.
const NOT_WORDS = {
  ignore: [
    // Codes, keys and paths: one word that starts with no capital, or is all capitals.
    '^(?![A-Z])\\S+$',
    '^[A-Z0-9_-]+$',
    // Names in code, drawings' paths, colours and headers.
    '^[A-Z][a-z]+([A-Z][a-z]+)+$',
    '^M[\\d ]',
    '^rgba\\(',
    '^(Bearer|Error:) ?$',
    '^Team Attendance$',
  ],
  ignoreNames: ['testID', 'fontFamily', 'boxShadow', 'cssText', 'key', 'opens', 'initialRouteName'],
  ignoreFunctions: [
    ...['Error', 'require', 'createWidget', 'StyleSheet.create'],
    ...['*.navigate', 'navigation.*', '*.querySelector', '*.matchMedia'],
  ],
};
const findsWords = (names = []) => [
  'error',
  { ...NOT_WORDS, ignoreNames: [...NOT_WORDS.ignoreNames, ...names] },
];

export default [
  { ignores: ['web/', 'data/', 'test-results/', 'mobile/{android,ios,dist,.expo}/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', 300],
    },
  },
  { ignores: ['rules/*.js', 'mobile/src/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['rules/*.js'],
    languageOptions: { globals: { TextEncoder: 'readonly' } },
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\./|moment(-timezone/.*)?$)' }] },
      ],
      'no-restricted-globals': ['error', 'Intl'],
      'no-restricted-syntax': [
        'error',
        "MemberExpression[object.name='Date'][property.name='now']",
        "NewExpression[callee.name='Date'][arguments.length=0]",
      ],
    },
  },
  {
    files: ['mobile/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], require: 'readonly' },
    },
    settings: { react: { version: '19.2' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['rules/*.js', 'mobile/src/**/*.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((name) => ({ ...name, message: "The phones' Hermes lacks it." })),
      ],
    },
  },
  {
    files: ['mobile/src/**/*.js'],
    // These two hold the languages' own names, and sentences that are extracted by their ids.
    ignores: ['mobile/src/words/{languages,phoneReasons}.js'],
    plugins: { lingui },
    rules: {
      'lingui/t-call-in-function': 'error',
      'lingui/no-single-variables-to-translate': 'error',
      'lingui/no-expression-in-message': 'error',
      'lingui/no-unlocalized-strings': findsWords(),
    },
  },
  {
    files: ['mobile/src/navigation/*.js'],
    rules: { 'lingui/no-unlocalized-strings': findsWords(['name']) },
  },
  { files: ['mobile/**/*.web.js'], languageOptions: { globals: globals.browser } },
  { files: TESTS.map((glob) => `mobile/${glob}`), languageOptions: { globals: globals.jest } },
  ...PHONE_LAYERS.map(keepPhoneBelow),
  ...SERVER_LAYERS.map(keepBelow),
  forbid('server/routes', ['http', 'commands', 'db', 'punchLog']),
  forbid('server/reports', ['http', 'commands', 'routes', 'services', 'punchLog']),
  {
    files: ['server/**/*.js'],
    ignores: [...TESTS, 'server/punchLog/**', 'server/db/migrations/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom)$/] > Literal[value=/^(punches|days|punchChanges)$/]',
          message: 'Only server/punchLog writes punches, days and their history.',
        },
      ],
    },
  },
];
