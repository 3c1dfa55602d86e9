import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

const idsOf = (records) => records.map(({ id }) => id).sort();

it('lets only managers create and edit, and makes the creator a member', async () => {
  const { admin, manager, staff, client } = agency;
  const project = await manager.create('/projects', { name: ' Expo booth ', budget: '٢٥٠٫٥' });
  expect(project).toMatchObject({
    name: 'Expo booth',
    budget: '250.500',
    status: 'active',
    start_date: null,
    end_date: null,
    members: [{ id: manager.id }],
  });

  const path = `/projects/${project.id}`;
  const edited = await admin.edit(path, { member_ids: [staff.id, client.id], version: 1 });
  expect(idsOf(edited.members)).toEqual(idsOf([manager, staff, client]));
  for (const member of [staff, client]) {
    expect((await member.post('/projects', { name: 'Mine', budget: '1' })).status).toBe(403);
    expect((await member.patch(path, { name: 'Mine', version: 2 })).status).toBe(403);
    expect((await member.post(`${path}/members`, { user_id: admin.id })).status).toBe(403);
    expect((await member.get(`${path}/workload`)).status).toBe(403);
  }
});

it.each([
  [{ name: ' ' }, 'name', 'This is required.'],
  [{ name: 'n'.repeat(121) }, 'name', 'Use at most 120 characters.'],
  [{ budget: '-1' }, 'budget', 'Enter an amount from 0.000 to 999,999,999.999.'],
  [{ budget: '12.3456' }, 'budget', 'Use at most 3 decimals.'],
  [{ start_date: '2030-02-30' }, 'start_date', 'Enter a real date.'],
  [{ member_ids: [randomUUID()] }, 'member_ids', 'Members must be active people.'],
])('refuses bad input under its field (%#)', async (fields, name, message) => {
  const refused = await agency.manager.post('/projects', { name: 'Bad', budget: '1', ...fields });
  expect([refused.status, refused.body.fields]).toEqual([422, { [name]: message }]);
  expect(await agency.manager.list('/projects?q=Bad')).toEqual([]);
});

it('keeps the end on or after the start, also when only one of them changes', async () => {
  const { manager } = agency;
  const dates = { start_date: '2030-03-01', end_date: '2030-03-01' };
  const path = `/projects/${(await agency.project([], dates)).id}`;
  for (const change of [{ end_date: '2030-02-28' }, { start_date: '2030-03-02' }]) {
    const { body } = await manager.patch(path, { ...change, version: 1 });
    expect(body.fields).toEqual({ end_date: 'The end date cannot be before the start date.' });
  }
  expect(await manager.read(path)).toMatchObject({ ...dates, version: 1 });
  expect(await manager.edit(path, { end_date: null, version: 1 })).toMatchObject({
    start_date: '2030-03-01',
    end_date: null,
  });
});

it('lets one of two edits of the same version win', async () => {
  const { admin, manager } = agency;
  const path = `/projects/${(await agency.project()).id}`;
  const answers = await Promise.all([
    admin.patch(path, { name: 'By the admin', version: 1 }),
    manager.patch(path, { budget: '5.000', version: 1 }),
  ]);
  const [won, lost] = answers.sort((a, b) => a.status - b.status);
  expect([won.status, lost.status, lost.body.code]).toEqual([200, 409, 'stale']);
  expect(await manager.read(path)).toEqual(won.body);
});

it('makes one project of a repeated create', async () => {
  const fields = { id: randomUUID(), name: 'Tapped twice' };
  const [first, second] = await Promise.all([1, 2].map(() => agency.project([], fields)));
  expect(second).toEqual(first);
  expect(await agency.manager.list('/projects?q=twice')).toHaveLength(1);
});

it('hides a project from non-members exactly as a missing one', async () => {
  const [shared, hidden] = [await agency.project(), await agency.project()];
  for (const role of ['staff', 'client']) {
    const person = await agency.hire(role);
    await agency.manager.act(`/projects/${shared.id}/members`, { user_id: person.id });
    expect(idsOf(await person.list('/projects'))).toEqual([shared.id]);
    const missing = await person.get(`/projects/${randomUUID()}`);
    const refused = await person.get(`/projects/${hidden.id}`);
    expect([refused.status, refused.body]).toEqual([404, missing.body]);
  }
});

it('sums approved expenses exactly, and shows a client no money', async () => {
  const { manager, staff, client } = agency;
  const { id } = await agency.project([staff, client], { budget: '0.250' });
  const decided = { '0.100': 'approve', '0.200': 'approve', '7.000': 'reject', '9.000': null };
  for (const [amount, decision] of Object.entries(decided)) {
    const fields = { amount, category: 'Print', spent_on: '2030-01-01', project_id: id };
    const expense = await staff.create('/expenses', fields);
    if (decision) await manager.act(`/expenses/${expense.id}/${decision}`);
  }

  const money = { budget: '0.250', spent: '0.300', remaining: '-0.050', pending: '9.000' };
  expect(await staff.read(`/projects/${id}`)).toMatchObject(money);
  for (const copy of [await client.read(`/projects/${id}`), ...(await client.list('/projects'))]) {
    expect(Object.keys(copy).filter((name) => name in money)).toEqual([]);
  }
});

it('counts only the tasks that the reader sees, as of the device’s date', async () => {
  const { manager, staff, client } = agency;
  const { id } = await agency.project([staff, client]);
  const addTask = (fields) =>
    manager.create('/tasks', {
      title: 'Task',
      project_id: id,
      assignee_ids: [staff.id],
      ...fields,
    });
  await addTask({ due_date: '2030-05-09', client_visible: true });
  await addTask({ due_date: '2030-05-10' });
  await addTask({});
  await staff.act(`/tasks/${(await addTask({ due_date: '2030-05-01' })).id}/close`);

  const counts = async (person, today) =>
    (await person.read(`/projects/${id}?today=${today}`)).task_counts;
  expect(await counts(staff, '2030-05-10')).toEqual({ open: 3, overdue: 1, closed: 1 });
  expect(await counts(staff, '2030-05-11')).toEqual({ open: 3, overdue: 2, closed: 1 });
  expect(await counts(client, '2030-05-11')).toEqual({ open: 1, overdue: 1, closed: 0 });
});

it('filters by status, and searches Arabic names as people type them', async () => {
  const reader = await agency.hire('staff');
  const paused = await agency.project([reader], { name: 'حملة الإعلان', status: 'on_hold' });
  const sale = await agency.project([reader], { name: '50% Sale' });
  const planned = await agency.project([reader], { name: '500 flyers', status: 'planned' });

  const found = async (query) => (await reader.list(`/projects?${query}`, 1)).map(({ id }) => id);
  expect(await found('q=')).toEqual([sale.id, planned.id, paused.id]);
  expect(await found('status=planned')).toEqual([planned.id]);
  expect(await found('q=اعلان')).toEqual([paused.id]);
  expect(await found('q=حمله&status=active')).toEqual([]);
  expect(await found('q=0%25')).toEqual([sale.id]);
});
