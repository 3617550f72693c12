const js = require('@eslint/js');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const importX = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const { importRules, nativeLibraryRules } = require('./scripts/eslint/importRules');
const { colorLiteralSelector, runtimeRules } = require('./scripts/eslint/runtimeRules');

module.exports = defineConfig(
  globalIgnores(['android/', 'ios/', '.cache/', 'screenshots/', 'test-results/', 'vendor/']),
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      ...importRules,
      ...runtimeRules,
      'no-restricted-syntax': [...runtimeRules['no-restricted-syntax'], colorLiteralSelector],
    },
  },
  { files: ['src/theme/**'], rules: runtimeRules },
  { files: ['src/**/*.{ts,tsx}'], ignores: ['src/native/**'], rules: nativeLibraryRules },
);
