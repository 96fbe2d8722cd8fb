const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const tests = ['**/*.test.{ts,tsx}'];

/** What each folder may not import. Imports run screens → store → api → domain ← functions. */
const layers = {
  'src/domain': ['src/api', 'src/store', 'src/screens', 'src/components', 'src/config'],
  'src/config': ['src/api', 'src/store', 'src/screens', 'src/components'],
  'src/api': ['src/store', 'src/screens', 'src/components'],
  'src/store': ['src/screens', 'src/components'],
  'src/components': ['src/api', 'src/store', 'src/screens'],
  functions: ['src/api', 'src/store', 'src/screens', 'src/components', 'src/config'],
  src: ['functions'],
};

const banned = {
  barrels: {
    regex: '^(@expo/vector-icons|date-fns)$',
    message: 'Import by path, as in date-fns/format: the barrel bundles everything.',
  },
  schemas: {
    regex: '^zod|/contracts/(?!refusals$)',
    allowTypeImports: true,
    message: 'Schemas run on the server. The app imports only their types.',
  },
  serverOnly: {
    regex: '^(node:|firebase-admin|firebase-functions|read-excel-file)',
    message: 'This runs only on the server.',
  },
  firebase: { regex: '^@?firebase(/|$)', message: 'Only src/api touches the Firebase SDK.' },
  ui: { regex: '^(@?react|@?expo|@reduxjs)', message: 'This code is plain TypeScript.' },
};

const ban = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { patterns: [banned.barrels, ...patterns] },
  ],
});
const inTheApp = [banned.schemas, banned.serverOnly];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'tmp',
    'functions/lib',
    'test-results',
    'playwright-report',
    'coverage',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // Without this, the import rules parse every library that a file imports.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      'prefer-const': 'error',
      ...ban(),
    },
  },
  {
    files: ['*.{ts,tsx}', '{src,functions,scripts}/**/*.{ts,tsx}'],
    ignores: [...tests, 'playwright.config.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand stand-ins in from dev/.' },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['dev', 'test'], message: 'The release builds without them.' },
            ...Object.entries(layers).map(([target, from]) => ({ target, from })),
          ],
        },
      ],
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: ban(...inTheApp, banned.firebase),
  },
  {
    // `getComponent` with `require` evaluates a screen's modules when it is first opened. Unlike
    // `import()`, it keeps them in the same bundle, so every screen still opens offline.
    files: ['src/screens/navigation/*Navigator.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['src/api/**/*.{ts,tsx}'], ignores: tests, rules: ban(...inTheApp) },
  {
    files: ['src/domain/**/*.ts'],
    ignores: tests,
    rules: ban(...inTheApp, banned.firebase, banned.ui),
  },
  {
    files: ['src/domain/contracts/*.ts'],
    ignores: tests,
    rules: ban(banned.serverOnly, banned.firebase, banned.ui),
  },
  { files: ['functions/**/*.ts'], ignores: tests, rules: ban(banned.firebase, banned.ui) },
]);
