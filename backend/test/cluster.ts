import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './resources';

const run = promisify(execFile);
const output = async (...command) => (await run(...command)).stdout.trim();

/** Runs one of PostgreSQL's programs, which Debian keeps off the PATH. */
export const postgresTool = async (name, args, options) =>
  output(join(await output('pg_config', ['--bindir']), name), args, options);

/** PostgreSQL refuses to run as root. */
async function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const [uid, gid] = await Promise.all(['-u', '-g'].map((id) => output('id', [id, 'postgres'])));
  return { uid: Number(uid), gid: Number(gid) };
}

/** A PostgreSQL server of the caller's own, in a temporary folder and on a free loopback port. */
export async function startCluster() {
  const folder = await mkdtemp(join(tmpdir(), 'diwan-cluster-'));
  const owner = await clusterOwner();
  if (owner) await chown(folder, owner.uid, owner.gid);
  const tool = (name, ...args) =>
    postgresTool(name, ['-D', folder, ...args], { cwd: folder, ...owner });
  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -N 200`;
  const start = () => tool('pg_ctl', '-o', options, '-l', join(folder, 'log'), 'start');
  const stop = (mode) => tool('pg_ctl', '-m', mode, 'stop');

  await tool('initdb', '-U', 'diwan', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
  await start();
  return {
    url: `postgres://diwan@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop('immediate').finally(() => rm(folder, { recursive: true, force: true }));
    },
  };
}
