import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**'];

const standIns = {
  regex: '^@lailo/(dev|journeys|bench)(/|$)|^(\\.\\./)+(dev|test|bench)/',
  message: 'Shipped code takes stand-ins as arguments and never imports them.',
};
const apps = {
  regex: '^@lailo/(mobile|relay|data)(/|$)|^(\\.\\./)+(apps|tooling)/',
  message: 'Packages import no app or tool.',
};
const everyIcon = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the root adds 2.5 MB to the bundle.',
};
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig(
  globalIgnores([
    '**/{.cache,.expo,.turbo,dist,test-results,playwright-report}/',
    'apps/mobile/{ios,android}/',
    'dev/public/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['{apps,tooling}/**'], ignores: TESTS, rules: forbidImports(standIns, everyIcon) },
  { files: ['packages/**'], ignores: TESTS, rules: forbidImports(standIns, apps) },
  {
    files: ['packages/{transit,planner}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'performance', 'crypto', 'setTimeout', 'setInterval'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules take `now` as an argument.' },
        { object: 'Math', property: 'random', message: 'Rules are deterministic.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Rules take `now` as an argument.',
        },
      ],
    },
  },
  {
    files: ['{apps/mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/{features,kit,shell}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: "Ages follow the relay's clock: useClock()." },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  { files: [...TESTS, 'dev/sample/**'], rules: { 'max-lines': 'off' } },
);
