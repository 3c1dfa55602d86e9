import type { KnipConfig } from 'knip';

export default {
  ignoreExportsUsedInFile: true,
  workspaces: {
    '.': {
      entry: ['scripts/*.ts'],
      vitest: { config: ['vitest.config.ts', 'vitest.servers.config.ts'] },
      ignoreDependencies: [
        // The minutes read these fonts' files by path.
        '@expo-google-fonts/.+',
        // scripts/test.ts runs it.
        'dependency-cruiser',
      ],
    },
    contract: { includeEntryExports: true },
    backend: { entry: ['test/releases/freeze.ts'] },
    frontend: {
      // Metro picks a `.web` twin by its name, so nothing imports one.
      entry: ['**/*.web.{ts,tsx}', 'test/harness/backend.mts'],
      // jest-expo's preset names these.
      ignoreDependencies: ['babel-jest', '@expo/vector-icons'],
    },
  },
} satisfies KnipConfig;
