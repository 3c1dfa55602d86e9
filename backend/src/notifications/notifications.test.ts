import { expect, it } from 'vitest';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

/** The types of alert about a record that each of these people has, oldest first. */
async function alertsAbout(record, people) {
  const entries = Object.entries(people).map(async ([name, person]) => {
    const about = (await person.list('/notifications')).filter((a) => a.record_id === record.id);
    return [name, about.map(({ type }) => type).reverse()];
  });
  return Object.fromEntries(await Promise.all(entries));
}

const assign = (people, fields) =>
  agency.manager.create('/tasks', {
    title: 'Proofs',
    assignee_ids: people.map(({ id }) => id),
    ...fields,
  });

it('alerts those in a task, and never of their own action', async () => {
  const { manager, staff, admin } = agency;
  const [later, replier] = [await agency.hire('staff'), await agency.hire('staff')];
  const project = await agency.project([staff, later, replier]);
  const task = await assign([staff, manager], { project_id: project.id });
  const path = `/tasks/${task.id}`;
  await replier.create(`${path}/responses`, { body: 'I have the files' });
  await manager.edit(path, { assignee_ids: [staff.id, later.id], version: task.version });
  await staff.create(`${path}/responses`, { body: 'Thanks' });
  await later.act(`${path}/close`);
  await manager.act(`${path}/reopen`);

  expect(await alertsAbout(task, { manager, staff, later, replier, admin })).toEqual({
    manager: ['task_reply', 'task_reply', 'task_status'],
    staff: ['task_new', 'task_reply', 'task_status', 'task_status'],
    later: ['task_new', 'task_reply', 'task_status'],
    replier: ['task_reply'],
    admin: [],
  });
});

it('alerts participants of items, and the organizer too of the minutes', async () => {
  const { manager, staff, client, admin } = agency;
  const meeting = await staff.create('/meetings', {
    title: 'Kick-off',
    held_at: '2030-01-01T09:00:00Z',
    participant_ids: [manager.id, client.id],
  });
  const item = await staff.create(`/meetings/${meeting.id}/items`, { text: 'Book the studio' });
  await client.act(`/items/${item.id}/approve`);
  await staff.act(`/meetings/${meeting.id}/finalize`);

  expect(await alertsAbout(meeting, { staff, manager, client, admin })).toEqual({
    staff: ['minutes'],
    manager: ['item_new', 'minutes'],
    client: ['item_new', 'minutes'],
    admin: [],
  });
});

it('alerts managers of an expense, and its creator of the decision', async () => {
  const { admin, manager, staff, client } = agency;
  const colleague = await agency.hire('staff');
  const { id: project_id } = await agency.project([staff, colleague, client]);
  const fields = { amount: '5', category: 'Taxi', spent_on: '2030-01-01', project_id };
  const expense = await staff.create('/expenses', fields);
  await manager.act(`/expenses/${expense.id}/reject`);

  expect(await alertsAbout(expense, { admin, manager, staff, colleague, client })).toEqual({
    admin: ['expense_new'],
    manager: ['expense_new'],
    staff: ['expense_decided'],
    colleague: [],
    client: [],
  });
});

it('skips a muted type, and no other', async () => {
  const quiet = await agency.hire('staff');
  await quiet.edit('/me', { muted_types: ['task_new'] });
  const task = await assign([quiet]);
  await agency.manager.create(`/tasks/${task.id}/responses`, { body: 'Any news?' });
  expect(await alertsAbout(task, { quiet })).toEqual({ quiet: ['task_reply'] });
});

it('drops alerts with access to their record, and makes none while it is hidden', async () => {
  const { manager, staff } = agency;
  const client = await agency.hire('client');
  const { id: project_id } = await agency.project([staff, client]);
  const task = await assign([staff], { project_id, client_visible: true });
  const path = `/tasks/${task.id}`;
  const share = async (client_visible) =>
    manager.edit(path, { client_visible, version: (await manager.read(path)).version });
  await client.create(`${path}/responses`, { body: 'Bigger logo, please' });
  await staff.create(`${path}/responses`, { body: 'Done' });
  const [alert] = await client.list('/notifications');

  await share(false);
  await staff.create(`${path}/responses`, { body: 'Between us' });
  expect(await client.read('/notifications')).toMatchObject({ items: [], unread: 0 });
  expect((await client.post(`/notifications/${alert.id}/read`)).status).toBe(404);
  await share(true);
  expect(await client.list('/notifications')).toEqual([alert]);
});

it('lists newest first, and marks one or all as read for their owner alone', async () => {
  const [reader, other] = [await agency.hire('staff'), await agency.hire('staff')];
  for (const title of ['One', 'Two', 'Three']) await assign([reader, other], { title });
  const feed = await reader.list('/notifications', 2);
  expect(feed.map(({ title }) => title.split(': ')[1])).toEqual(['Three', 'Two', 'One']);

  const unread = async (person) => (await person.read('/notifications?limit=1')).unread;
  expect((await other.post(`/notifications/${feed[0].id}/read`)).status).toBe(404);
  expect(await unread(reader)).toBe(3);
  expect(await reader.act(`/notifications/${feed[0].id}/read`)).toEqual({ ...feed[0], read: true });
  expect(await unread(reader)).toBe(2);
  await reader.act('/notifications/read-all');
  expect([await unread(reader), await unread(other)]).toEqual([0, 3]);
});

it('words an alert in the reader’s language of the moment', async () => {
  const reader = await agency.hire('staff');
  await assign([reader]);
  const titleIn = async (language) =>
    (await reader.get('/notifications', { 'accept-language': language })).body.items[0].title;
  expect(await titleIn('en')).toBe(`${agency.manager.name} assigned you: Proofs`);
  expect(await titleIn('ar')).toMatch(/^مهمة جديدة من .*Proofs/);
});
