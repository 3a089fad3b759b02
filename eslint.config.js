import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];

/** Forbids imports in `files`. Each entry is a list of patterns and the reason for the border. */
function border(files, ...entries) {
  const patterns = entries.map(([group, message]) => ({ group, message }));
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const noServer = [['@plot/server', '**/server/**'], 'The app and the server share code only through domain.'];
const noHttp = [['axios'], 'Only services speak HTTP.'];
const noServices = [['**/services/*'], 'Screens reach services through hooks.'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'data/', 'demo-data/']),
  { files: ['mobile/**'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  { files: ['mobile/test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  { ignores: ['mobile/**'], extends: [tseslint.configs.recommended] },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  border(['domain/src/**'], [['node:*', 'react*', 'expo*', '@plot/*'], 'domain has no I/O and no React.']),
  border(['server/src/**'], [['@plot/mobile', '**/mobile/**'], noServer[1]]),
  border(['mobile/src/**'], noServer, noHttp),
  border(['mobile/src/services/**'], noServer),
  border(['mobile/app/**', 'mobile/src/components/**'], noServer, noHttp, noServices),
);
