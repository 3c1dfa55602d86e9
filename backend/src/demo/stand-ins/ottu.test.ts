import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { openAgency } from '../../../test/agency';
import { createLink } from '../../../test/payments';

it('takes payment for sample links and earlier ones after a restart at another address', async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'diwan-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  const onDisk = { DATA_DIR, DEMO_DATABASE_URL: '', DEMO_SEED: 'sample' };
  const before = await openAgency(onDisk);
  await createLink(before.manager);
  await before.close();

  const after = await openAgency(onDisk);
  onTestFinished(() => after.close());
  const active = async () =>
    (await after.manager.list('/payment-links')).filter(({ status }) => status === 'active');
  const links = await active();
  expect(links).toHaveLength(3);
  for (const { url } of links) {
    await fetch(url, { method: 'POST', body: new URLSearchParams({ attempt: 'knet' }) });
  }
  expect(await active()).toEqual([]);
}, 240_000);
