import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { demoSettings } from '../src/core/settings';
import { startDemo } from '../src/demo/start';
import { signInAccounts } from './people';
import { freePort, scratchDatabase } from './resources';

/** The real server on a real database, with the four demo accounts signed in. */
export async function openAgency(environment = {}) {
  const database = await scratchDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'diwan-'));
  const settings = demoSettings({
    PORT: String(await freePort()),
    DATA_DIR: dataDir,
    DEMO_SEED: 'users',
    DEMO_DATABASE_URL: database.url,
    LOG_LEVEL: 'error',
    ...environment,
  });
  const server = await startDemo(settings);

  return {
    ...(await signInAccounts(settings.publicUrl)),
    server,
    /** Reaches past the API, to age a row or to look at what was stored. */
    sql: (text, values = []) => server.services.db.connection.query(text, values),
    async close() {
      await server.stop();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
