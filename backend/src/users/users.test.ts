import { expect, it, vi } from 'vitest';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

it('invites an address once, whatever its case, and mails it', async () => {
  const { admin, guest } = agency;
  const invited = await admin.create('/users', {
    email: ' New@Example.com ',
    name: 'Huda',
    role: 'staff',
  });
  expect(invited).toMatchObject({ email: 'new@example.com', role: 'staff', active: true });

  const again = await admin.post('/users', {
    email: 'NEW@example.com',
    name: 'Huda',
    role: 'staff',
  });
  expect(again.body.fields).toEqual({ email: 'This address has already been invited.' });

  await vi.waitFor(async () => {
    const { mails } = await guest.read('/demo/outbox');
    expect(mails.filter(({ to }) => to === 'new@example.com')).toHaveLength(1);
  }, 10_000);
});

it('lets only admins manage people', async () => {
  const { manager, staff } = agency;
  expect(
    (await manager.post('/users', { email: 'x@example.com', name: 'X', role: 'admin' })).status,
  ).toBe(403);
  expect((await manager.patch(`/users/${staff.id}`, { role: 'admin' })).status).toBe(403);
});

it('signs a deactivated person out for good', async () => {
  const leaver = await agency.hire('staff');
  const live = await leaver.listen();
  await agency.admin.edit(`/users/${leaver.id}`, { active: false });
  expect(await live.closed).toBe(4401);

  await agency.admin.edit(`/users/${leaver.id}`, { active: true });
  expect((await leaver.get('/me')).status).toBe(401);
});

it('keeps the last active admin', async () => {
  const { admin } = agency;
  expect((await admin.patch(`/users/${admin.id}`, { role: 'staff' })).status).toBe(409);
  expect((await admin.patch(`/users/${admin.id}`, { active: false })).status).toBe(409);
  expect(await admin.read('/me')).toMatchObject({ role: 'admin', active: true });
});

it('shows a client only the names of people in their projects', async () => {
  const { client, manager } = agency;
  await agency.project([client]);
  expect(await client.list('/users', 1)).toEqual([
    { id: manager.id, name: manager.name },
    { id: client.id, name: client.name },
  ]);
  expect(await client.list('/users?q=manager@')).toEqual([]);
});
