import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { addItem, alertsOf, organize } from '../../test/meetings';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

it('takes items from participants, once each, and alerts the other participants', async () => {
  const { admin, manager, staff, client } = agency;
  const meeting = await organize(manager, [staff, client]);
  const path = `/meetings/${meeting.id}/items`;
  const body = { id: randomUUID(), text: 'Bigger logo', owner_id: staff.id };
  await Promise.all([1, 2].map(() => client.create(path, body)));

  expect(await manager.read(`/meetings/${meeting.id}`)).toMatchObject({
    pending_count: 1,
    items: [{ id: body.id, status: 'pending', owner: { name: staff.name } }],
  });
  for (const person of [manager, staff]) {
    expect(await alertsOf(person, meeting)).toEqual(['item_new']);
  }
  for (const person of [client, admin]) expect(await alertsOf(person, meeting)).toEqual([]);

  expect((await admin.post(path, { text: 'Not mine' })).status).toBe(403);
  const outsider = await staff.post(path, { text: 'Call', owner_id: admin.id });
  expect(outsider.body.fields).toHaveProperty('owner_id');
});

it('lets participants and managers decide once, and only managers reset', async () => {
  const { admin, manager, staff, client } = agency;
  const project = await agency.project([staff, client]);
  const meeting = await organize(manager, [client], { project_id: project.id });
  const path = `/items/${(await addItem(manager, meeting)).id}`;

  expect((await staff.post(`${path}/approve`)).status).toBe(403);
  expect((await (await agency.hire('client')).post(`${path}/approve`)).status).toBe(404);
  expect(await client.act(`${path}/reject`, { reason: 'Too late' })).toMatchObject({
    status: 'rejected',
    decided_by: client.id,
    reason: 'Too late',
  });
  expect((await manager.post(`${path}/reject`)).body.message).toContain(client.name);
  expect((await client.post(`${path}/reset`)).status).toBe(403);
  expect(await admin.act(`${path}/reset`)).toMatchObject({ status: 'pending', reason: null });

  const race = await Promise.all([admin.post(`${path}/approve`), client.post(`${path}/reject`)]);
  expect(race.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('finalizes for the organizer only, and only with every item decided', async () => {
  const { manager, staff } = agency;
  const meeting = await organize(staff, [manager]);
  const path = `/meetings/${meeting.id}`;
  const item = await addItem(staff, meeting);
  expect((await staff.read(path)).can).toMatchObject({
    finalize: false,
    finalize_when_decided: true,
  });
  expect((await staff.post(`${path}/finalize`)).status).toBe(409);

  await manager.act(`/items/${item.id}/approve`);
  expect((await manager.post(`${path}/finalize`)).status).toBe(403);
  expect(await staff.act(`${path}/finalize`)).toMatchObject({
    status: 'sent',
    sent_at: expect.any(String),
    can: { edit: false, add_item: false, finalize: false },
  });
  expect((await staff.post(`${path}/items`, { text: 'Late' })).status).toBe(409);
  expect((await staff.patch(path, { title: 'Late' })).status).toBe(409);

  await manager.act(`/items/${item.id}/reset`);
  expect(await staff.read(path)).toMatchObject({ status: 'draft', sent_at: null, unsent: [] });
});

it('lets a manager finalize for an organizer who has left', async () => {
  const leaver = await agency.hire('staff');
  const meeting = await organize(leaver, [agency.staff]);
  await agency.admin.edit(`/users/${leaver.id}`, { active: false });
  expect((await agency.staff.post(`/meetings/${meeting.id}/finalize`)).status).toBe(403);
  expect((await agency.manager.act(`/meetings/${meeting.id}/finalize`)).status).toBe('sent');
});

it('never leaves a sent meeting with a pending item, whatever races with finalizing', async () => {
  const { manager, staff } = agency;
  for (let round = 0; round < 12; round++) {
    const meeting = await organize(manager, [staff]);
    const path = `/meetings/${meeting.id}`;
    const item = await addItem(staff, meeting);
    await manager.act(`/items/${item.id}/approve`);
    const answers = await Promise.all([
      manager.post(`${path}/finalize`),
      round % 2
        ? staff.post(`${path}/items`, { text: 'More' })
        : manager.post(`/items/${item.id}/reset`),
    ]);
    answers.forEach(({ status }) => expect([200, 201, 409]).toContain(status));
    const { status, pending_count } = await manager.read(path);
    expect(pending_count).toBe(status === 'sent' ? 0 : 1);
  }
});
