import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const forbid = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const folders = (...names) => names.flatMap((name) => [`**/${name}`, `**/${name}/**`]);
const UI = ['screens', 'navigation', 'components'];
const BACKEND_SHARES = 'The backend shares only the domain and the colour tokens with the app.';
const ONE_WAY = 'Imports run one way: screens, hooks, services, store, platform.';

export default defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'tmp', 'data', '**/node_modules'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['{app,backend,domain}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  // These read every imported package, which takes minutes, and the type checker already covers them.
  {
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  forbid(['domain/**'], [...folders('app', 'backend'), 'react*', 'expo*', 'node:*'], 'The domain is pure TypeScript.'),
  forbid(['backend/**'], [...folders('app'), 'react*', 'expo*'], BACKEND_SHARES),
  forbid(
    ['backend/src/web/view/stylesheet.ts'],
    ['**/app/*/**', '!**/app/theme/tokens', 'react*', 'expo*'],
    BACKEND_SHARES,
  ),
  forbid(['app/{screens,navigation}/**'], folders('backend', 'services', 'store', 'platform'), ONE_WAY),
  forbid(['app/components/**'], folders('backend', 'services', 'store', 'screens'), ONE_WAY),
  forbid(['app/{hooks,context}/**'], folders('backend', 'screens', 'components'), ONE_WAY),
  forbid(['app/services/**'], folders('backend', ...UI, 'hooks', 'context'), ONE_WAY),
  forbid(['app/store/**'], folders('backend', ...UI, 'hooks', 'context', 'services'), ONE_WAY),
  forbid(['app/platform/**'], folders('backend', ...UI, 'hooks', 'context', 'services', 'store'), ONE_WAY),
]);
