import { defineConfig } from 'vitest/config';
import base from './vitest.config.ts';

/** The API tests on a PostgreSQL server, and the tests that need a server of some kind. */
export default defineConfig({
  test: {
    ...base.test,
    exclude: ['**/node_modules/**'],
    globalSetup: 'backend/test/cluster-setup.ts',
    maxWorkers: 2,
  },
});
