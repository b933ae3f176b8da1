import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], more = {}) => ({
  test: { name, include, globals: true, testTimeout: 60_000, hookTimeout: 60_000, ...more },
});

export default defineConfig({
  test: {
    projects: [
      project('domain', ['domain/**/*.test.ts']),
      project('backend', ['backend/**/*.test.ts']),
      project('app', ['app/**/*.test.ts', 'e2e/{simulation,releases}/**/*.test.ts']),
      project('browser', ['e2e/browser/**/*.test.ts'], {
        globalSetup: 'e2e/browser/support/prepare.ts',
        testTimeout: 120_000,
        expect: { poll: { timeout: 20_000 } },
      }),
    ],
  },
});
