import type { KnipConfig } from 'knip';

export default {
  ignoreExportsUsedInFile: true,
  workspaces: {
    '.': {},
    contract: { includeEntryExports: true },
    backend: {},
    frontend: {
      // Metro picks a `.web` twin by its name, so nothing imports one.
      entry: ['**/*.web.{ts,tsx}', 'test/harness/backend.mts'],
    },
  },
} satisfies KnipConfig;
