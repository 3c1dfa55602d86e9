import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Caller } from '../test/caller';
import { signInAccounts } from '../test/people';
import { ownFolder, refusalOf, running } from '../test/process';
import { eventually, productionSettingsFor } from '../test/production';
import { freePort } from '../test/resources';

const onDisk = async () => ({ DATA_DIR: await ownFolder(), DEMO_SEED: 'users' });
const inMemory = async () => ({ ...(await onDisk()), DEMO_DATABASE_URL: 'memory://' });

test('production names every setting that is missing or wrong, in one line', async () => {
  const given = { SMTP_URL: 'mail.example.com', TRUST_PROXY: 'yes', KANNEL_PASSWORD: 'secret' };
  expect(await refusalOf('serve', given)).toBe(
    'Check the settings: TRUST_PROXY is not valid, DATABASE_URL is missing, DATA_DIR is missing, ' +
      'PUBLIC_URL is missing, SMTP_URL is not valid, MAIL_FROM is missing, ADMIN_EMAIL is missing, ' +
      'KANNEL_URL is missing, KANNEL_USERNAME is missing, KANNEL_SENDER is missing.',
  );
});

test('an unreachable database stops the start, and its password is not shown', async () => {
  const address = `127.0.0.1:${await freePort()}`;
  const settings = await productionSettingsFor(
    { url: `smtp://${address}` },
    `postgres://diwan:secret@${address}/diwan`,
  );
  expect(await refusalOf('serve', settings)).toBe(
    `Diwan cannot open its database (connect ECONNREFUSED ${address}). Check DATABASE_URL.`,
  );
});

test('a data folder that cannot be made stops the start', async () => {
  const file = join(await ownFolder(), 'file');
  await writeFile(file, '');
  expect(await refusalOf('demo', { DATA_DIR: `${file}/data` })).toBe(
    `Diwan cannot write to ${file}/data (ENOTDIR). Check DATA_DIR.`,
  );
});

test('a busy port stops the start', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  onTestFinished(() => void other.close());
  const PORT = String(other.address().port);
  expect(await refusalOf('demo', { ...(await inMemory()), PORT })).toBe(
    `Port ${PORT} is in use. Stop what uses it, or set PORT.`,
  );
});

test('the demo’s folder has one owner, and its data survives a kill and a stop', async () => {
  const settings = { ...(await onDisk()), PORT: String(await freePort()) };
  const first = await running('demo', settings);
  const { manager, project } = await signInAccounts(first.url);
  expect(await refusalOf('demo', { DATA_DIR: settings.DATA_DIR })).toBe(
    `Another Diwan is using ${join(settings.DATA_DIR, 'database')}. Stop it, or set DATA_DIR.`,
  );
  await project([], { name: 'Before the kill' });
  await first.send('SIGKILL');

  const second = await running('demo', settings);
  await project([], { name: 'Before the stop' });
  expect(await second.send('SIGINT')).toBe(0);

  await running('demo', settings);
  const names = (await manager.list('/projects')).map(({ name }) => name);
  expect(names.sort()).toEqual(['Before the kill', 'Before the stop']);
}, 180_000);

test('a stop finishes the running request, closes live connections and exits with 0', async () => {
  const diwan = await running('demo', await inMemory());
  const manager = await new Caller(diwan.url).signIn('manager@example.com');
  const live = await manager.listen();
  const slow = request(`${diwan.url}/projects`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${manager.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  void diwan.send('SIGTERM');
  await live.closed;
  // Under npm, a signal arrives twice.
  void diwan.send('SIGTERM');
  await eventually(() => expect(fetch(`${diwan.url}/health`)).rejects.toThrow());
  const [answer] = await once(slow.end(JSON.stringify({ name: 'Late', budget: '1' })), 'response');
  expect(answer.resume().statusCode).toBe(201);
  expect(await diwan.exitCode).toBe(0);
  expect(diwan.errors).toBe('');
});
