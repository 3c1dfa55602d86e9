import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unescapeBuffer } from 'node:querystring';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createLink } from '../../test/payments';
import { freePort } from '../../test/resources';
import { sharedAgency } from '../../test/shared-agency';

// Needs Debian's kannel and kannel-extras.

const agency = sharedAgency();
const processes = [];
const patiently = (check) => vi.waitFor(check, { timeout: 30_000, interval: 100 });
let folder;
let carrierLog = '';

function start(program, ...parameters) {
  const child = spawn(program, parameters, { stdio: ['pipe', 'ignore', 'pipe'] });
  processes.push({ child, exited: once(child, 'exit') });
  return child.stderr.resume();
}

const listening = (port) =>
  patiently(async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.destroy();
  });

/** The shipped sample, changed only in its ports and folders. */
async function writeConfiguration() {
  const ports = {};
  let text = await readFile(new URL('../../../docs/kannel.conf', import.meta.url), 'utf8');
  for (const name of ['admin-port', 'smsbox-port', 'sendsms-port', 'port']) {
    ports[name] = await freePort();
    text = text.replace(new RegExp(`^${name} = \\d+`, 'm'), `${name} = ${ports[name]}`);
  }
  await Promise.all(['log', 'spool'].map((name) => mkdir(join(folder, name))));
  const path = join(folder, 'kannel.conf');
  await writeFile(path, text.replace(/\/var\/(log|spool)\/kannel/g, `${folder}/$1`));
  return { path, ports };
}

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'diwan-kannel-'));
  const { path, ports } = await writeConfiguration();
  start('/usr/sbin/bearerbox', path);
  await listening(ports['smsbox-port']);
  start('/usr/sbin/smsbox', path);
  await listening(ports['sendsms-port']);
  const carrier = ['-H', '127.0.0.1', '-r', String(ports.port), '-m', '0', '1 2 text unused'];
  start('/usr/lib/kannel/test/fakesmsc', ...carrier).on('data', (chunk) => (carrierLog += chunk));

  agency.server.services.settings.kannel = {
    url: `http://127.0.0.1:${ports['sendsms-port']}`,
    username: 'diwan',
    password: 'change-this-sendsms-password',
    sender: 'Diwan',
  };
});

afterAll(async () => {
  processes.forEach(({ child }) => child.kill('SIGKILL'));
  await Promise.all(processes.map(({ exited }) => exited));
  await rm(folder, { recursive: true });
});

/** Joins the parts that the carrier got for a number, in the order that their headers give. */
function received(number) {
  const parts = [...carrierLog.matchAll(/<Diwan (\S+) udh (\S+) data (\S+)>/g)]
    .filter(([, to]) => to === number)
    .map(([, , header, data]) => [unescapeBuffer(header, true).at(-1), unescapeBuffer(data, true)])
    .sort(([first], [second]) => first - second);
  return Buffer.concat(parts.map(([, data]) => data));
}

const send = ({ id }, customer_mobile, language = 'en') =>
  agency.manager.post(
    `/payment-links/${id}/sms`,
    { customer_mobile },
    { 'accept-language': language },
  );

it('carries an Arabic message with its link whole', async () => {
  const description = 'الدفعة الثانية من حملة رمضان 🌙 وتشمل التصوير والطباعة';
  const link = await createLink(agency.manager, { description });
  expect((await send(link, '+96550012345', 'ar')).status).toBe(200);
  await patiently(() =>
    expect(received('+96550012345').swap16().toString('utf16le')).toBe(
      `طلب دفع بمبلغ 12.500 د.ك\n${description}\n${link.url}`,
    ),
  );
});

it('shortens a long English description, and not the link', async () => {
  const link = await createLink(agency.manager, { description: 'Print_run '.repeat(20) });
  await send(link, '+96560012345');
  await patiently(() =>
    expect(received('+96560012345').toString()).toBe(
      `Payment request: KWD 12.500\n${'Print_run '.repeat(6)}...\n${link.url}`,
    ),
  );
});

it('reports a wrong password as a failed SMS', async () => {
  agency.server.services.settings.kannel.password = 'wrong';
  const { body } = await send(await createLink(agency.manager), '+96550012345');
  expect(body.code).toBe('provider_failed');
});
