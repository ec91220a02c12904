const {defineConfig} = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const simpleImportSort = require('eslint-plugin-simple-import-sort')
const typescriptEslint = require('typescript-eslint')

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**']
const HERMES_MESSAGE = 'Hermes does not implement this API.'
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find'

const missingHermesProperties = [
  {property: 'toSorted'},
  {property: 'formatToParts'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'DurationFormat', 'Locale'].map(
    property => ({object: 'Intl', property})
  )
]

const missingHermesSyntax = [
  `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]`,
  "Property[key.name='signDisplay']",
  "Property[key.name='notation'][value.value='compact']"
]

module.exports = defineConfig([
  {ignores: ['ios', 'android', '**/dist', '**/.expo', 'test-results', 'playwright-report']},
  expoConfig,
  {
    plugins: {'simple-import-sort': simpleImportSort},
    rules: {
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:', '^react$', '^react-native$', '^@?\\w'],
            ['^@(components|data|domain|hooks|i18n|navigation|queries|screens|service|store|styles|test)/'],
            ['^\\.']
          ]
        }
      ],
      // tsc and dependency-cruiser resolve imports, including path aliases and platform extensions.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off'
    }
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error'
    }
  },
  {
    files: ['index.ts', 'src/**', 'dev/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...['Temporal', 'Iterator'].map(name => ({name, message: HERMES_MESSAGE}))],
      'no-restricted-properties': [
        'error',
        ...missingHermesProperties.map(restriction => ({...restriction, message: HERMES_MESSAGE}))
      ],
      'no-restricted-syntax': ['error', ...missingHermesSyntax.map(selector => ({selector, message: HERMES_MESSAGE}))],
      'no-restricted-imports': [
        'error',
        ...['zod', 'date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map(name => ({
          name,
          message: 'Import by subpath, so that unused files stay out of the bundle.'
        }))
      ]
    }
  },
  {
    files: TEST_FILES,
    languageOptions: {globals: {jest: 'readonly', afterEach: 'readonly', beforeEach: 'readonly'}},
    rules: {'@typescript-eslint/explicit-function-return-type': 'off'}
  },
  {files: ['**/*.js'], languageOptions: {globals: {__dirname: 'readonly'}}}
])
