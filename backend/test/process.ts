import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { freePort, scratchDatabase } from './resources';

const cli = fileURLToPath(new URL('../src/cli.ts', import.meta.url));
const fromSource = [process.execPath, '--import', import.meta.resolve('tsx'), cli];

// Whatever is made here is removed when the test ends.

export async function ownFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'diwan-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }), 120_000);
  return folder;
}

export async function ownDatabase() {
  const database = await scratchDatabase();
  onTestFinished(database.drop);
  return database.url;
}

/** Runs `diwan <command>` as a process with these settings and no others. */
export async function launch(command, settings = {}, [program, ...args] = fromSource) {
  const PORT = settings.PORT ?? String(await freePort());
  const child = spawn(program, [...args, command], {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, ...settings, PORT },
  });
  const diwan = {
    url: `http://127.0.0.1:${PORT}`,
    output: '',
    errors: '',
    exitCode: once(child, 'close').then(([code]) => code),
    send(signal) {
      child.kill(signal);
      return diwan.exitCode;
    },
    async ready() {
      while (!/is running at|listening at/.test(diwan.output)) {
        if (child.exitCode !== null) throw new Error(`Diwan stopped: ${diwan.errors}`);
        await sleep(20);
      }
      return diwan;
    },
  };
  child.stdout.on('data', (text) => (diwan.output += text));
  child.stderr.on('data', (text) => (diwan.errors += text));
  onTestFinished(() => diwan.send('SIGKILL'));
  return diwan;
}

export const running = async (...how) => (await launch(...how)).ready();

/** What a start that must fail prints. */
export async function refusalOf(...how) {
  const diwan = await launch(...how);
  const code = await diwan.exitCode;
  if (code !== 1) throw new Error(`Diwan ended with ${code}.`);
  return diwan.errors.trimEnd();
}
