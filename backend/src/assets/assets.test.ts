import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { sharedAgency } from '../../test/shared-agency';
import { upload } from '../../test/uploads';

const agency = sharedAgency();

const camera = (fields) => ({
  name: 'Camera',
  category: 'Cameras',
  tag: randomUUID(),
  purchase_date: '2026-11-30',
  cost: '1850.500',
  condition: 'new',
  ...fields,
});

it('is kept by managers, read by staff and hidden from clients', async () => {
  const { manager, staff, client } = agency;
  const fields = camera({ id: randomUUID(), holder_id: staff.id, location: 'Studio' });
  const asset = await manager.create('/assets', fields);
  const path = `/assets/${asset.id}`;
  expect(await manager.create('/assets', fields)).toEqual(asset);

  expect(await staff.read(path)).toMatchObject({ ...fields, can: { edit: false } });
  expect(await staff.list('/assets')).toContainEqual(await staff.read(path));
  expect((await staff.post('/assets', camera())).status).toBe(403);
  expect((await staff.patch(path, { name: 'Mine' })).status).toBe(403);

  expect(await client.list('/assets')).toEqual([]);
  expect((await client.get(path)).status).toBe(404);
  expect((await client.patch(path, { name: 'Mine' })).status).toBe(404);
});

it('refuses a repeated tag under its field, however it is typed', async () => {
  const { manager } = agency;
  const first = await manager.create('/assets', camera({ tag: 'CAM-12' }));
  const other = await manager.create('/assets', camera());
  const fields = { tag: 'Another asset already has this serial or tag.' };
  for (const tag of ['CAM-12', ' cam-12 ', 'CAM-١٢']) {
    expect((await manager.post('/assets', camera({ tag }))).body.fields).toEqual(fields);
    expect((await manager.patch(`/assets/${other.id}`, { tag })).body.fields).toEqual(fields);
  }
  expect((await manager.edit(`/assets/${first.id}`, { tag: 'cam-12' })).tag).toBe('cam-12');
});

it('takes a cost of zero or more, exactly', async () => {
  const { manager } = agency;
  expect((await manager.create('/assets', camera({ cost: '0' }))).cost).toBe('0.000');
  for (const cost of ['-1', '1.2345']) {
    expect((await manager.post('/assets', camera({ cost }))).body.fields).toHaveProperty('cost');
  }
});

it('is held by an active employee, whose leaving blocks no edit', async () => {
  const { admin, manager, client } = agency;
  const leaver = await agency.hire('staff');
  const asset = await manager.create('/assets', camera({ holder_id: leaver.id }));
  const path = `/assets/${asset.id}`;
  await admin.edit(`/users/${leaver.id}`, { active: false });
  for (const holder_id of [leaver.id, client.id, randomUUID()]) {
    const refused = await manager.post('/assets', camera({ holder_id }));
    expect(refused.body.fields).toHaveProperty('holder_id');
  }
  expect(await manager.edit(path, { holder_id: leaver.id, condition: 'fair' })).toMatchObject({
    name: 'Camera',
    condition: 'fair',
    holder: { deactivated: true },
  });
  expect((await manager.edit(path, { holder_id: null })).holder).toBeNull();
});

it('keeps its attachments until an edit names others', async () => {
  const { manager } = agency;
  const { body: receipt } = await upload(manager, { owner_type: 'asset' });
  const { id } = await manager.create('/assets', camera({ file_ids: [receipt.id] }));
  expect((await manager.edit(`/assets/${id}`, {})).files).toMatchObject([{ id: receipt.id }]);
  expect((await manager.edit(`/assets/${id}`, { file_ids: [] })).files).toEqual([]);
});
