const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

// A directory of src/ imports only from the directories after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'services',
  'stores',
  'api',
  'adapters',
  'lib',
  'models',
  'translations',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: ['./src/root.tsx', ...LAYERS.slice(0, index).map((upperLayer) => `./src/${upperLayer}`)],
}));

const productionZone = {
  target: ['./src', './modules', './index.tsx', './index.web.tsx'],
  from: ['./dev', './test', './server'],
};

const TEST_FILES = ['test/**', '**/__tests__/**', 'scripts/screenshots/**'];

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', '**/*.generated.ts', '**/expo-env.d.ts'] },
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: {
      'import/resolver': { typescript: { project: __dirname } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'simple-import-sort/imports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator='&&']",
          message: "Use a ternary: React Native crashes when && leaks 0 or '' outside Text.",
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import from a subpath. Metro would bundle the whole package.',
          })),
        },
      ],
    },
  },
  { files: TEST_FILES, rules: { 'import/no-restricted-paths': 'off' } },
  // Playwright requires a fixture to destructure its first parameter, even if it uses nothing.
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
);
