const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const UI_LAYERS = ['components', 'navigation', 'screens', 'theme'];

/** The layers under src/ that each layer must not import. */
const FORBIDDEN_IMPORTS = {
  domain: ['database', 'platform', 'services', 'store', 'i18n', ...UI_LAYERS],
  database: ['platform', 'services', 'store', 'i18n', ...UI_LAYERS],
  platform: ['database', 'services', 'store', ...UI_LAYERS],
  i18n: ['database', 'services', 'store', ...UI_LAYERS],
  services: ['platform/expo', 'platform/homeAssistant', 'store', ...UI_LAYERS],
  store: ['database', 'platform/expo', 'platform/homeAssistant', ...UI_LAYERS],
  components: ['database', 'platform', 'services', 'navigation', 'screens'],
  screens: ['database', 'platform', 'services'],
  navigation: ['database', 'platform', 'services'],
};

// Metro does not tree-shake, so a package root would bundle every module of these packages.
const PACKAGE_ROOTS = [
  'date-fns',
  'zod',
  '@expo/vector-icons',
  '@expo-google-fonts/plus-jakarta-sans',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: PACKAGE_ROOTS }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src'], from: ['./dev', './test', './scripts'] },
            ...Object.entries(FORBIDDEN_IMPORTS).map(([layer, forbiddenLayers]) => ({
              target: `./src/${layer}`,
              from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,database,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: PACKAGE_ROOTS, patterns: [{ regex: '^@?(react|expo)' }] },
      ],
    },
  },
]);
