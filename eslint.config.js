import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import ts from 'typescript-eslint';

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

const TOOLING = String.raw`(^|/)(dev|test|bench)/`;
const SERVER = String.raw`(^@brunoise|\.\.)/server/`;
const APP = String.raw`^@/|\.\./(src|app)/`;
const layer = (names) => String.raw`(^@|\.\.)/(${names})/`;

/** Imports run one way: app > components > hooks > stores, services > core, and server > core. */
function mayNotImport(files, ...patterns) {
  const banned = [TOOLING, ...patterns].map((regex) => ({
    regex,
    message: 'Imports run one way.',
  }));
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: banned }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'bench/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['{app,src,dev/app}/**'], ...reactHooks.configs.flat.recommended },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayNotImport(['index.ts', '{app,src}/**'], SERVER),
  mayNotImport(['src/hooks/**'], SERVER, layer('components')),
  mayNotImport(['src/{stores,services,theme,locales}/**'], SERVER, layer('components|hooks')),
  mayNotImport(['server/**'], APP),
  mayNotImport(['core/**'], SERVER, APP, String.raw`^(?!\.|zod$|fraction\.js$)`),
);
