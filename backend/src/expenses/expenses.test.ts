import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { alertsAbout, spend } from '../../test/expenses';
import { sharedAgency } from '../../test/shared-agency';
import { upload } from '../../test/uploads';

const agency = sharedAgency();

const fields = { amount: '10', category: 'Printing', spent_on: '2026-03-01' };
const idsOf = (records) => records.map(({ id }) => id);

it('records an expense once, and alerts the other managers once', async () => {
  const { admin, manager, staff } = agency;
  const project = await agency.project([staff]);
  const body = { ...fields, id: randomUUID(), project_id: project.id, vendor: 'Dhow', notes: 'A3' };
  const [first, again] = await Promise.all([
    manager.create('/expenses', body),
    manager.create('/expenses', body),
  ]);
  expect(again).toEqual(first);
  expect(first).toMatchObject({
    ...body,
    amount: '10.000',
    status: 'pending',
    remaining_after: '990.000',
    creator: { name: manager.name },
  });
  expect(await staff.list(`/expenses?project_id=${project.id}`)).toHaveLength(1);
  expect(await alertsAbout(admin, first)).toEqual([
    'Dana Adel recorded an expense: Printing · KWD 10.000',
  ]);
  expect(await alertsAbout(manager, first)).toEqual([]);
  expect(await alertsAbout(staff, first)).toEqual([]);
});

it.each([
  ['12.345', '12.345'],
  ['١٢٫٥٠٠', '12.500'],
  ['1,250.500', '1250.500'],
  ['999999999.999', '999999999.999'],
])('keeps %s exactly', async (amount, kept) => {
  expect((await spend(agency.staff, { amount })).amount).toBe(kept);
});

it.each([
  [{ amount: '12.3456' }, 'Use at most 3 decimals.'],
  [{ amount: '0' }, 'Enter an amount from 0.001 to 999,999,999.999.'],
  [{ amount: '-5' }, 'Enter an amount from 0.001 to 999,999,999.999.'],
  [{ amount: '5,000' }, '5,000 could mean 5.000 or 5000. Type one of those.'],
  [{ category: ' ' }, 'This is required.'],
  [{ spent_on: '2026-02-30' }, 'Enter a real date.'],
])('refuses %j under its field', async (bad, message) => {
  const { status, body } = await agency.staff.post('/expenses', { ...fields, ...bad });
  expect([status, body.fields]).toEqual([422, { [Object.keys(bad)[0]]: message }]);
});

it('shows staff their own and their projects’ expenses, and clients none', async () => {
  const { manager, client } = agency;
  const member = await agency.hire('staff');
  const [theirs, other] = [await agency.project([member, client]), await agency.project()];
  const own = await spend(member, { spent_on: '2026-03-02' });
  const shared = await spend(manager, { project_id: theirs.id });
  const hidden = await spend(manager, { project_id: other.id });

  expect(idsOf(await member.list('/expenses', 1))).toEqual([own.id, shared.id]);
  expect((await member.get(`/expenses/${hidden.id}`)).status).toBe(404);
  expect((await member.post('/expenses', { ...fields, project_id: other.id })).status).toBe(404);
  expect((await member.patch(`/expenses/${shared.id}`, { version: 1 })).status).toBe(403);
  expect((await member.post(`/expenses/${own.id}/approve`)).status).toBe(403);

  expect(await client.list('/expenses')).toEqual([]);
  expect((await client.get(`/expenses/${shared.id}`)).status).toBe(404);
  expect((await client.post(`/expenses/${shared.id}/approve`)).status).toBe(404);
  expect((await client.post('/expenses', { ...fields, project_id: theirs.id })).status).toBe(403);
});

it('counts only approved expenses as spent, to the fils', async () => {
  const { manager } = agency;
  const { id: project_id } = await agency.project([], { budget: '0.250' });
  const path = `/projects/${project_id}`;
  const [first, second, third] = await Promise.all(
    ['0.100', '0.200', '7'].map((amount) => spend(manager, { amount, project_id })),
  );
  await manager.act(`/expenses/${first.id}/approve`);
  await manager.act(`/expenses/${third.id}/reject`);
  expect(await manager.list(`/expenses?project_id=${project_id}&status=pending`)).toMatchObject([
    { id: second.id, remaining_after: '-0.050' },
  ]);

  await manager.act(`/expenses/${second.id}/approve`);
  expect(await manager.read(path)).toMatchObject({ spent: '0.300', remaining: '-0.050' });
  await manager.act(`/expenses/${first.id}/reset`);
  expect(await manager.read(path)).toMatchObject({ spent: '0.200', remaining: '0.050' });
});

it('edits only the fields sent, from the version that was read', async () => {
  const { manager, staff } = agency;
  const { id, version } = await spend(staff, { vendor: 'Dhow' });
  const edited = await staff.edit(`/expenses/${id}`, { version, amount: '12' });
  expect(edited).toMatchObject({ amount: '12.000', vendor: 'Dhow', version: version + 1 });
  expect((await manager.patch(`/expenses/${id}`, { version, notes: 'x' })).body.code).toBe('stale');
});

it('makes a corrected expense pending again, and alerts both sides', async () => {
  const { manager, staff } = agency;
  const expense = await spend(staff);
  const path = `/expenses/${expense.id}`;
  const { version } = await manager.act(`${path}/reject`, { reason: 'Too much' });
  expect(await alertsAbout(staff, expense)).toEqual([
    'Dana Adel rejected your expense: Printing · KWD 150.000',
  ]);
  // An edit that began before the rejection must not wipe it unseen.
  expect((await staff.patch(path, { version: expense.version })).body.code).toBe('stale');

  expect(await staff.edit(path, { version, amount: '90' })).toMatchObject({
    status: 'pending',
    decider: null,
    decided_at: null,
    reason: null,
  });
  expect(await alertsAbout(manager, expense)).toEqual([
    'Yousef Khaled recorded an expense: Printing · KWD 90.000',
    'Yousef Khaled recorded an expense: Printing · KWD 150.000',
  ]);
});

it('edits an approved expense only after a reset', async () => {
  const { manager } = agency;
  const path = `/expenses/${(await spend(manager)).id}`;
  const approved = await manager.act(`${path}/approve`);
  expect(approved.can.edit).toBe(false);
  const refused = await manager.patch(path, { version: approved.version, amount: '1' });
  expect([refused.status, refused.body.code]).toEqual([409, 'wrong_state']);

  const { version } = await manager.act(`${path}/reset`);
  expect((await manager.edit(path, { version, amount: '1' })).amount).toBe('1.000');
});

it('never approves an amount that the manager did not see', async () => {
  const { manager, staff } = agency;
  const { id, version } = await spend(staff);
  await staff.edit(`/expenses/${id}`, { version, amount: '1500' });
  const refused = await manager.post(`/expenses/${id}/approve`, { version });
  expect([refused.status, refused.body.code]).toEqual([409, 'stale']);
  expect(await manager.read(`/expenses/${id}`)).toMatchObject({ status: 'pending', decider: null });
});

it('lets either an edit or an approval win a race, never both', async () => {
  const { manager, staff } = agency;
  for (let round = 0; round < 8; round++) {
    const { id, version } = await spend(staff);
    const [edit, approval] = await Promise.all([
      staff.patch(`/expenses/${id}`, { version, amount: '1500' }),
      manager.post(`/expenses/${id}/approve`, { version }),
    ]);
    expect([edit.status, approval.status].sort()).toEqual([200, 409]);
    expect(await staff.read(`/expenses/${id}`)).toMatchObject(
      edit.status === 200
        ? { amount: '1500.000', status: 'pending' }
        : { amount: '150.000', status: 'approved' },
    );
  }
});

it('tells those who stop seeing a moved expense, and not its clients', async () => {
  const { manager, staff, client } = agency;
  const [from, to] = [await agency.project([staff, client]), await agency.project()];
  const { id, version } = await spend(manager, { project_id: from.id });
  const [member, outsider] = [await staff.listen(), await client.listen()];
  await manager.edit(`/expenses/${id}`, { version, project_id: to.id });
  await member.hear({ type: 'changed', kind: 'expense', id });
  expect((await staff.get(`/expenses/${id}`)).status).toBe(404);

  await manager.edit(`/projects/${from.id}`, { version: from.version, name: 'Renamed' });
  await outsider.hear({ kind: 'project', id: from.id });
  expect(outsider.events.filter(({ kind }) => kind === 'expense')).toEqual([]);
});

it('lets someone who has left a project correct their expense, blind to its budget', async () => {
  const { manager, staff } = agency;
  const project = await agency.project([staff]);
  const { id, version, project_id } = await spend(staff, { project_id: project.id });
  await manager.edit(`/projects/${project_id}`, { version: project.version, member_ids: [] });
  expect(await staff.edit(`/expenses/${id}`, { version, project_id, amount: '5' })).toMatchObject({
    amount: '5.000',
    project: null,
    remaining_after: null,
  });
});

it('keeps receipts with the expense, and takes nobody else’s upload', async () => {
  const { manager, staff } = agency;
  const receipt = async (caller) => (await upload(caller, { owner_type: 'expense' })).body.id;
  const [first, second, foreign] = await Promise.all([staff, staff, manager].map(receipt));
  const refused = await staff.post('/expenses', { ...fields, file_ids: [first, foreign] });
  expect(Object.keys(refused.body.fields)).toEqual(['file_ids']);

  const { id, version } = await spend(staff, { file_ids: [first] });
  const noted = await manager.edit(`/expenses/${id}`, { version, notes: 'Checked' });
  expect(idsOf(noted.files)).toEqual([first]);
  expect((await manager.get(`/files/${first}/content`)).status).toBe(200);

  const swapped = await staff.edit(`/expenses/${id}`, {
    version: noted.version,
    file_ids: [second],
  });
  expect(idsOf(swapped.files)).toEqual([second]);
  expect((await manager.get(`/files/${first}/content`)).status).toBe(404);
});
