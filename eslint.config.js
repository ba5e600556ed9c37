import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const forbid = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message, allowTypeImports: true }] }],
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'data', 'test-results']),
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile' } } },
  },
  tseslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['apps/mobile/*.js', ...tests], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['apps/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      // With no-unused-vars, a handler has to do something with its error.
      'no-restricted-syntax': [
        'error',
        ...[
          'CatchClause[param=null]',
          'CallExpression[callee.property.name="catch"] > :function[params.length=0]',
          'CallExpression[callee.property.name="then"] > :function:nth-child(2)[params.length=0]',
        ].map((selector) => ({ selector, message: 'Log a caught failure, show it or throw it on.' })),
      ],
    },
  },
  {
    files: ['packages/*/src/**'],
    ignores: tests,
    rules: forbid(
      ['node:*', 'react', 'react-native', '@sales-proposal/server'],
      'Packages run on every platform.',
    ),
  },
  {
    files: ['apps/mobile/{app,components}/**/*.tsx'],
    ignores: tests,
    extends: [i18next.configs['flat/recommended']],
    rules: forbid(
      ['axios', 'expo-sqlite', '@/lib/api/*', '@/lib/database/*'],
      'Screens go through stores and hooks.',
    ),
  },
);
