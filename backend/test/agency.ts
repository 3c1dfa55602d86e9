import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { roles } from '@diwan/contract/users';
import { demoSettings } from '../src/core/settings';
import { startDemo } from '../src/demo/start';
import { Caller } from './caller';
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
  const guest = new Caller(settings.publicUrl);
  const accounts = Object.fromEntries(
    await Promise.all(roles.map(async (role) => [role, await guest.signIn(`${role}@example.com`)])),
  );

  return {
    ...accounts,
    guest,
    server,
    url: settings.publicUrl,
    /** Reaches past the API, to age a row or to look at what was stored. */
    sql: (text, values = []) => server.services.db.connection.query(text, values),
    /** Invites a new person and signs them in. */
    async hire(role, name = `New ${role}`) {
      const email = `${randomUUID()}@example.com`;
      await accounts.admin.create('/users', { email, name, role });
      return guest.signIn(email);
    },
    /** A new project of the manager's, with these people as members. */
    project: (members = [], fields = {}) =>
      accounts.manager.create('/projects', {
        name: 'Campaign',
        budget: '1000.000',
        member_ids: members.map(({ id }) => id),
        ...fields,
      }),
    async close() {
      await server.stop();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
