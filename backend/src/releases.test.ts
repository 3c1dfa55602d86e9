import { readdirSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { openAgency } from '../test/agency';
import { contentsOf } from '../test/releases/contents';
import { scratchDatabase } from '../test/resources';
import { openPglite } from './core/database/pglite';
import { openPostgres } from './core/database/postgres';
import { createLog } from './core/log';
import { paths } from './core/paths';

const kept = join(import.meta.dirname, '../test/releases');
const releases = readdirSync(kept).filter((name) => /^\d/.test(name));

it.each(releases)('opens all that release %s stored', async (release) => {
  const stored = (name) => readFile(join(kept, release, name), 'utf8');
  const dataDir = await mkdtemp(join(tmpdir(), 'diwan-release-'));
  const database = await scratchDatabase();
  const server = database.url.startsWith('postgres') ? database.url : '';
  const driver = server
    ? openPostgres(server, createLog('error'))
    : await openPglite(join(dataDir, 'database'));
  await driver.script(await stored('database.sql'));
  const applied = await driver.script('select hash from drizzle.__drizzle_migrations order by id');
  await driver.close();
  await cp(join(kept, release, 'files'), join(dataDir, 'files'), { recursive: true });

  const agency = await openAgency({ DATA_DIR: dataDir, DEMO_DATABASE_URL: server });
  onTestFinished(async () => {
    await agency.close();
    await database.drop();
    await rm(dataDir, { recursive: true });
  });

  const migrations = readMigrationFiles({ migrationsFolder: paths.migrations });
  expect(
    migrations.slice(0, applied.length),
    'a released migration must never change',
  ).toMatchObject(applied);
  // The stand-in provider's links follow the demo's address.
  const expected = JSON.parse(await stored('contents.json'), (key, value) =>
    key === 'url' ? expect.any(String) : value,
  );
  expect(await contentsOf(agency.admin)).toMatchObject(expected);
  const own = (await agency.staff.list('/tasks')).filter(({ assignees }) =>
    assignees.some(({ id }) => id === agency.staff.id),
  );
  expect(own).not.toEqual([]);
  expect(await agency.staff.list('/tasks?mine=true', 2)).toEqual(own);
  await agency.manager.create('/tasks', {
    title: 'After the upgrade',
    assignee_ids: [agency.staff.id],
  });
});
