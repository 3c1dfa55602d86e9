import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Caller } from '../test/caller';
import { ownDatabase, refusalOf, running } from '../test/process';
import { eventually, openMailbox, productionSettingsFor } from '../test/production';
import { productionSettings } from './core/settings';
import { StartupError } from './core/startup-error';
import { startProduction } from './production';

async function query(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

test('the first admin signs in with a mailed code, and nothing of the demo is there', async () => {
  const mailbox = await openMailbox();
  const { url } = await running('serve', await productionSettingsFor(mailbox));
  const guest = new Caller(url);

  const codes = [];
  for (let asked = 0; asked < 3; asked++)
    codes.push(await mailbox.codeFor(url, 'owner@example.com'));
  expect(new Set(codes).size).toBeGreaterThan(1);
  const admin = await mailbox.signIn(url);
  expect(await admin.list('/users')).toMatchObject([{ email: 'owner@example.com', role: 'admin' }]);

  const health = await guest.get('/health');
  expect(health.body).toEqual({ status: 'ok', demo: false });
  expect(health.headers.get('strict-transport-security')).toBe('max-age=31536000');
  expect((await guest.get('/demo/outbox')).status).toBe(404);
  const { paths } = await guest.read('/openapi.json');
  expect(Object.keys(paths).filter((path) => path.startsWith('/demo'))).toEqual([]);
});

test('the log names each request and no secret, and believes only a trusted proxy', async () => {
  const mailbox = await openMailbox();
  const settings = { ...(await productionSettingsFor(mailbox)), LOG_LEVEL: 'debug' };
  const [proxied, direct] = await Promise.all([
    running('serve', { ...settings, TRUST_PROXY: '192.0.2.0/24, loopback' }),
    running('serve', settings),
  ]);
  const code = await mailbox.codeFor(proxied.url, 'owner@example.com');
  const session = await new Caller(proxied.url).act('/auth/verify', {
    email: 'owner@example.com',
    code,
  });
  // A database error quotes the row that it refuses.
  await query(settings.DATABASE_URL, 'alter table projects add check (false)');

  for (const [diwan, ip] of [
    [proxied, '203.0.113.9'],
    [direct, '127.0.0.1'],
  ]) {
    const admin = new Caller(diwan.url, session);
    await admin.get('/tasks?q=merger', { 'x-forwarded-for': '203.0.113.9' });
    expect((await admin.post('/projects', { name: 'merger', budget: '1' })).status).toBe(500);
    await diwan.send('SIGTERM');

    const lines = diwan.output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines.map(({ req }) => req)).toContainEqual({ method: 'GET', path: '/tasks', ip });
    expect(lines.map(({ err }) => err?.code)).toContain('23514');
    expect(diwan.output).not.toMatch(
      new RegExp(`merger|smtp-secret|owner@|${session.token}|[" ]${code}\\b`),
    );
  }
});

test('each mode refuses the other’s database', async () => {
  const settings = await productionSettingsFor(await openMailbox());
  const demo = {
    DATA_DIR: settings.DATA_DIR,
    DEMO_SEED: 'users',
    DEMO_DATABASE_URL: await ownDatabase(),
  };
  await Promise.all([running('serve', settings), running('demo', demo)]);

  expect(await refusalOf('demo', { ...demo, DEMO_DATABASE_URL: settings.DATABASE_URL })).toBe(
    'This database was made in production mode; demo mode refuses it.',
  );
  expect(await refusalOf('serve', { ...settings, DATABASE_URL: demo.DEMO_DATABASE_URL })).toBe(
    'This database was made in demo mode; production mode refuses it.',
  );
});

test('a database that is missing, or that belongs to someone else, stops the start', async () => {
  const settings = await productionSettingsFor(await openMailbox());
  const changed = (parts) => ({
    ...settings,
    DATABASE_URL: Object.assign(new URL(settings.DATABASE_URL), parts).href,
  });
  expect(await refusalOf('serve', changed({ pathname: 'nowhere' }))).toBe(
    'Diwan cannot open its database (database "nowhere" does not exist). Check DATABASE_URL.',
  );

  const username = `guest_${process.pid}`;
  await query(settings.DATABASE_URL, `create role ${username} login password 'guest'`);
  onTestFinished(() => query(settings.DATABASE_URL, `drop role ${username}`));
  expect(await refusalOf('serve', changed({ username, password: 'guest' }))).toBe(
    'Diwan may not create its tables. Make its user the owner of the database.',
  );
});

test('a PostgreSQL older than 15 stops the start before anything is written', async () => {
  const settings = await productionSettingsFor(await openMailbox());
  // No old server is at hand, so only its answer about its version is replaced.
  const asked = vi.spyOn(pg.Pool.prototype, 'query');
  onTestFinished(() => asked.mockRestore());
  asked.mockResolvedValueOnce({ rows: [{ server_version: '14.11 (Debian 14.11-1)' }] });

  await expect(startProduction(productionSettings(settings))).rejects.toEqual(
    new StartupError('Diwan needs PostgreSQL 15 or later, not 14.'),
  );
  expect(await query(settings.DATABASE_URL, `select from pg_stat_user_tables`)).toEqual([]);
});

test('two processes share live events, and run each migration and job once', async () => {
  const mailbox = await openMailbox();
  const settings = await productionSettingsFor(mailbox);
  const both = await Promise.all([running('serve', settings), running('serve', settings)]);
  const here = await mailbox.signIn(both[0].url);
  const there = new Caller(both[1].url, { token: here.token });

  for (const [writer, listener] of [
    [here, there],
    [there, here],
  ]) {
    const live = await listener.listen();
    const { id } = await writer.create('/projects', { name: 'Launch', budget: '1' });
    expect(await live.hear({ type: 'changed', id })).toMatchObject({ kind: 'project' });
  }

  const invited = Array.from({ length: 20 }, (_, at) => `person${at}@example.com`);
  await Promise.all(
    invited.map((email, at) =>
      [here, there][at % 2].create('/users', { email, name: 'New', role: 'staff' }),
    ),
  );
  const invitations = () => mailbox.mails.map(({ to }) => to).filter((to) => invited.includes(to));
  await eventually(() => expect(new Set(invitations()).size).toBe(invited.length));
  expect(await Promise.all(both.map((diwan) => diwan.send('SIGTERM')))).toEqual([0, 0]);
  expect(invitations()).toHaveLength(invited.length);

  const runs = await query(
    settings.DATABASE_URL,
    'select distinct count(*)::int from drizzle.__drizzle_migrations group by hash',
  );
  expect(runs).toEqual([{ count: 1 }]);
});
