import { defineConfig } from 'vitest/config';

const shared = { setupFiles: ['test/support/properties.ts'], hookTimeout: 120_000 };

export default defineConfig({
  test: {
    // Each test file runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      {
        test: {
          ...shared,
          name: 'quick',
          include: ['{core,server}/**/*.test.ts', 'test/server/**/*.test.ts'],
          testTimeout: 120_000,
        },
      },
      {
        test: {
          ...shared,
          name: 'slow',
          include: ['test/slow/**/*.test.ts'],
          testTimeout: 600_000,
        },
      },
    ],
  },
});
