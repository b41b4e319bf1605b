import js from '@eslint/js';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/__tests__/**', '**/__mocks__/**', '**/testing/**', 'e2e/**'];

/** The types promise these, and Node and browsers have them. */
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { property: 'fromAsync' },
  { property: 'formatRange' },
  { object: 'crypto' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((rule) => ({ ...rule, message: 'Hermes, the engine on phones, lacks it.' }));

/** Keeps one workspace's source from importing the others named. */
const boundary = (workspace, others) => ({
  files: [`${workspace}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@signage/|(\\.\\./)+)(${others.join('|')})/(src/)|^@signage/(${others.join('|')})`,
            message: `${workspace} may not import ${others.join(', ')}.`,
          },
        ],
      },
    ],
  },
});

export default ts.config(
  { ignores: ['**/dist/', '**/.expo/', '**/fixtures/', '.cache/', 'data/'] },
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['app/**', 'player/**', 'content-apps/**'],
    plugins: { 'react-hooks': hooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/theme.ts', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
          message: 'Colours belong in the theme.',
        },
      ],
    },
  },
  {
    files: ['app/src/**', 'core/src/**'],
    ignores: ['**/*.web.*', ...TESTS],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    // Metro, Babel and Jest load these as CommonJS.
    files: ['app/**/*.js', ...TESTS],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  boundary('core', ['app', 'player', 'server', 'content-apps']),
  boundary('content-apps', ['app', 'player', 'server']),
  boundary('app', ['player', 'server']),
  boundary('player', ['app', 'server']),
  boundary('server', ['app', 'player']),
);
