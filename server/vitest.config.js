import { defineConfig } from 'vitest/config';

const ROUTE_TESTS = 'test/routes/**/*.test.js';
// Every test file builds its own app, so files can share a worker's loaded modules.
const COMMON_OPTIONS = { isolate: false, testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { ...COMMON_OPTIONS, name: 'unit', include: ['test/unit/**/*.test.js'] } },
      { test: { ...COMMON_OPTIONS, name: 'memory', include: [ROUTE_TESTS] } },
      {
        test: {
          ...COMMON_OPTIONS,
          name: 'mysql',
          include: [ROUTE_TESTS, 'test/mysql/**/*.test.js'],
          globalSetup: 'test/support/mysqlSetup.js',
        },
      },
    ],
  },
});
