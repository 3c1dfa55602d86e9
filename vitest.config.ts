import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,backend}/**/*.test.ts'],
    // `npm run test:servers` adds these.
    exclude: ['**/node_modules/**', '**/*.server.test.ts'],
    allowOnly: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
