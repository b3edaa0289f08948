const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SHIPPED_FILES = ['index.ts', 'app/**', 'src/**'];

/** Forbids `target` to import from the `sources` directories. */
function createImportZone(target, sources) {
  return { target, from: sources.map((source) => `./${source}`) };
}

const COMPOSITION = ['src/features', 'src/runtime', 'src/hooks'];
const DATA = ['src/state', 'src/sync', 'src/api'];

const importZones = [
  createImportZone(['./index.ts', './app', './src'], ['dev', 'test', 'benchmarks']),
  createImportZone('./src', ['app']),
  createImportZone('./src/lib', [...COMPOSITION, ...DATA, 'src/ui', 'src/services', 'src/i18n']),
  createImportZone('./src/ui', [...COMPOSITION, ...DATA]),
  createImportZone(['./src/state', './src/sync', './src/api'], [...COMPOSITION, 'src/ui']),
  createImportZone(['./src/runtime', './src/hooks', './src/services'], ['src/features']),
];

const wholePackageImports = [
  'lucide-react-native',
  '@expo-google-fonts/bricolage-grotesque',
  '@expo-google-fonts/noto-sans-myanmar',
  '@expo-google-fonts/nunito-sans',
  '@expo-google-fonts/space-grotesk',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import each icon or font weight by its own path; the package root bundles them all.',
}));

const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'test-results/', 'src/api/schema.d.ts']),
  expoConfig,
  prettierConfig,
  {
    // These rules parse every imported package; tsc makes the same checks faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: wholePackageImports }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    // Jest's module factories are hoisted above imports, so they must use require().
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
