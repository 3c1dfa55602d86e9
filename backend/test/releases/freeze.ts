import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import release from '../../../package.json';
import { openAgency } from '../agency';
import { postgresTool, startCluster } from '../cluster';
import { contentsOf } from './contents';

// Run at each release: keeps the fictional sample agency as this version stores it.

const folder = join(import.meta.dirname, release.version);
const cluster = await startCluster();
const agency = await openAgency({ DEMO_SEED: 'sample', DEMO_DATABASE_URL: cluster.url });
try {
  const [task] = await agency.manager.list('/tasks?status=open&mine=true');
  await agency.manager.edit(`/tasks/${task.id}`, {
    version: task.version,
    due_date: '2027-02-01',
    assignee_ids: [agency.manager.id],
  });
  await agency.manager.act(`/tasks/${task.id}/close`);
  await agency.sql(`update payment_links set check_at = null, expires_at = '2199-01-01'`);
  await agency.sql('truncate sessions, sign_in_codes');

  const dump = await postgresTool('pg_dump', ['--inserts', '--no-owner', cluster.url]);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder);
  await writeFile(
    join(folder, 'database.sql'),
    dump.replace(/^(--|\\).*/gm, '').replace(/\n{2,}/g, '\n'),
  );
  await cp(join(agency.server.services.settings.dataDir, 'files'), join(folder, 'files'), {
    recursive: true,
  });
  const contents = await contentsOf(await agency.guest.signIn(agency.admin.email));
  await writeFile(join(folder, 'contents.json'), JSON.stringify(contents));
} finally {
  await agency.close();
  await cluster.remove();
}
