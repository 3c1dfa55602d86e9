import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { Caller } from '../test/caller';
import { ownFolder, running } from '../test/process';
import { openMailbox, productionSettingsFor } from '../test/production';
import { upload } from '../test/uploads';

const checkout = fileURLToPath(new URL('../..', import.meta.url));
// Vitest's NODE_ENV and the outer npm's project must not reach these commands.
const env = { ...process.env, NODE_ENV: undefined, npm_config_local_prefix: undefined };
const npm = async (cwd, ...args) =>
  (await promisify(execFile)('npm', args, { cwd, env })).stdout.trim();

test('the packed command runs the demo and production away from the checkout', async () => {
  const folder = await ownFolder();
  const archive = await npm(checkout, 'pack', '--silent', '--pack-destination', folder);
  await npm(folder, 'install', '--prefix', '.', '--no-audit', `./${archive}`);
  const installed = await readdir(join(folder, 'node_modules'));
  expect(
    installed.filter((name) => /^(expo|react|metro|ts|typescript)/.test(name) && name !== 'tslib'),
  ).toEqual([]);
  const command = [join(folder, 'node_modules/.bin/diwan')];

  const demo = await running('demo', { DATA_DIR: join(folder, 'demo') }, command);
  const manager = await new Caller(demo.url).signIn('manager@example.com');
  expect((await manager.read('/dashboard')).tasks).not.toEqual([]);
  const [, script] = /src="(.+?)"/.exec(await manager.read('/app/'));
  const bundle = await manager.get(script, { 'accept-encoding': 'br' });
  expect(bundle.headers.get('content-encoding')).toBe('br');
  const [font] = /\/app\/assets\/[^"]+\.ttf/.exec(bundle.body);
  await manager.read(font);
  await manager.read('/docs/static/swagger-ui-bundle.js');
  expect(await demo.send('SIGTERM')).toBe(0);

  const mailbox = await openMailbox();
  const production = await running('serve', await productionSettingsFor(mailbox), command);
  const admin = await mailbox.signIn(production.url);
  const pictures = join(checkout, 'backend/test/pictures');
  const name = (await readdir(pictures)).find((file) => file.endsWith('.heic'));
  const bytes = await readFile(join(pictures, name));
  expect((await upload(admin, { owner_type: 'none', name, bytes })).body.has_thumbnail).toBe(true);

  const meeting = await admin.create('/meetings', {
    title: 'اجتماع 🎉',
    held_at: '2026-01-05T07:00:00Z',
    participant_ids: [admin.id],
  });
  const item = await admin.create(`/meetings/${meeting.id}/items`, { text: 'Agreed' });
  await admin.act(`/items/${item.id}/approve`);
  await admin.act(`/meetings/${meeting.id}/finalize`);
  expect(String(await admin.read(`/meetings/${meeting.id}/minutes`))).toContain(
    'IBMPlexSansArabic',
  );
  expect(await production.send('SIGTERM')).toBe(0);
}, 900_000);
