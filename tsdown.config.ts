import { defineConfig } from 'tsdown';

// The packaged server holds its libraries at the versions of the lock file. Those that bring
// binaries or data files cannot be bundled: they are the root package's `dependencies`.
// @fastify/static is there to hold swagger-ui's copy of it at a version that supports Node 20.
export default defineConfig({
  entry: 'backend/src/cli.ts',
  outDir: 'backend/dist/bin',
  target: 'node20',
  dts: false,
  logLevel: 'warn',
  deps: { onlyBundle: false, neverBundle: ['pg-native'] },
});
