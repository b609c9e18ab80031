const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const FRAMEWORK_IMPORTS = '^(react|@react-|expo|@expo|firebase|@firebase|@tanstack)';
const NON_PRODUCTION_LAYERS = ['dev', 'tests', 'benchmarks'];

/** Forbids production code in `files` to import `forbiddenLayers`, by alias or by relative path. */
function restrictImports(files, forbiddenLayers, furtherPatterns = []) {
  const layerNames = [...forbiddenLayers, ...NON_PRODUCTION_LAYERS];
  const patterns = [
    {
      regex: `^(@|(\\.\\.?/)+(src/)?)(${layerNames.join('|')})/`,
      message: `${files} must not import from ${layerNames.join(', ')}.`,
    },
    { regex: '^(date-fns|@expo/vector-icons)$', message: 'Import the subpath: Metro bundles the whole index.' },
    ...furtherPatterns,
  ];
  return { files: [files], ignores: ['**/__tests__/**'], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const frameworkPattern = { regex: FRAMEWORK_IMPORTS, message: 'This layer has no React, Expo or Firebase imports.' };

module.exports = defineConfig([
  globalIgnores(['**/lib/', '**/dist/', '**/.expo/', '**/android/', '**/ios/', 'test-results/', '**/expo-env.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: 'error',
      // tsc checks exported names; this rule misses enums behind `export *`.
      'import/namespace': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@{domain,application,infrastructure,presentation,functions,dev,tests}/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc' },
        },
      ],
      'no-nested-ternary': 'error',
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['index.ts', '{src,functions,dev}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports('src/domain/**', ['application', 'infrastructure', 'presentation', 'functions'], [frameworkPattern]),
  restrictImports('src/application/**', ['infrastructure', 'presentation', 'functions'], [frameworkPattern]),
  restrictImports(
    'src/infrastructure/**',
    ['presentation', 'functions'],
    [{ regex: '^@application/(?!ports/)', message: 'An adapter imports only the port that it implements.' }],
  ),
  restrictImports('src/presentation/**', ['infrastructure', 'functions']),
  restrictImports('functions/src/**', ['application', 'infrastructure', 'presentation']),
  restrictImports('index.ts', ['functions']),
]);
