import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

async function assign(assignees, fields = {}) {
  const assignee_ids = assignees.map(({ id }) => id);
  const task = await agency.manager.create('/tasks', { title: 'Proofs', assignee_ids, ...fields });
  return { ...task, path: `/tasks/${task.id}`, thread: `/tasks/${task.id}/responses` };
}

async function edit({ path }, fields) {
  const { version } = await agency.manager.read(path);
  return agency.manager.edit(path, { version, ...fields });
}

/** The types of a person's alerts about a task, oldest first. */
const alertsOf = async (person, task) =>
  (await person.list('/notifications'))
    .filter(({ record_id }) => record_id === task.id)
    .map(({ type }) => type)
    .reverse();

it('records closing, reopening, reassigning and a new due date as quiet lines', async () => {
  const { manager, staff } = agency;
  const task = await assign([manager]);
  await edit(task, { title: 'Final', priority: 'high', assignee_ids: [manager.id] });
  await edit(task, { assignee_ids: [staff.id] });
  await edit(task, { due_date: '2030-03-01' });
  await staff.create(task.thread, { body: ' Ready ' });
  await staff.act(`${task.path}/close`);
  await manager.act(`${task.path}/reopen`);
  await edit(task, { due_date: null });

  const by = ({ id, name }, event) => ({ kind: 'event', author: { id, name }, event });
  expect((await staff.list(task.thread, 2)).reverse()).toMatchObject([
    by(manager, { type: 'reassigned', assignees: [{ id: staff.id, name: staff.name }] }),
    by(manager, { type: 'rescheduled', due_date: '2030-03-01' }),
    { kind: 'reply', body: 'Ready', author_id: staff.id, files: [] },
    by(staff, { type: 'closed' }),
    by(manager, { type: 'reopened' }),
    by(manager, { type: 'rescheduled', due_date: null }),
  ]);
  expect(await staff.read(task.path)).toMatchObject({ reply_count: 1, closed_at: null });
});

it('pages back without gaps or repeats while replies arrive', async () => {
  const { manager } = agency;
  const task = await assign([manager]);
  for (const body of ['1', '2', '3', '4']) await manager.create(task.thread, { body });
  const newest = await manager.read(`${task.thread}?limit=2`);
  await manager.create(task.thread, { body: '5' });
  const older = await manager.read(`${task.thread}?limit=2&cursor=${newest.next_cursor}`);
  expect([...newest.items, ...older.items].map(({ body }) => body)).toEqual(['4', '3', '2', '1']);
  expect(older.next_cursor).toBeNull();
});

it('refuses an empty or overlong reply, and more than ten files', async () => {
  const { manager } = agency;
  const task = await assign([manager]);
  for (const [reply, field] of [
    [{}, 'body'],
    [{ body: ' \n ', file_ids: [] }, 'body'],
    [{ body: '\u200f' }, 'body'],
    [{ body: 'x'.repeat(10_001) }, 'body'],
    [{ file_ids: Array.from({ length: 11 }, () => randomUUID()) }, 'file_ids'],
    [{ body: 'See the file', file_ids: [randomUUID()] }, 'file_ids'],
  ]) {
    const { status, body } = await manager.post(task.thread, reply);
    expect([status, Object.keys(body.fields ?? {})]).toEqual([422, [field]]);
  }
  expect(await manager.list(task.thread)).toEqual([]);
});

it('makes one record and one alert of a repeated task, reply or close', async () => {
  const { manager, staff } = agency;
  const thrice = async (send) => [...(await Promise.all([send(), send()])), await send()];
  const [id, replyId] = [randomUUID(), randomUUID()];

  const [task] = await thrice(() => assign([staff], { id, title: 'Repeated' }));
  await thrice(() => manager.create(task.thread, { id: replyId, body: 'Once' }));
  await thrice(() => manager.act(`${task.path}/close`));

  expect(await manager.list('/tasks?q=Repeated')).toHaveLength(1);
  expect((await manager.list(task.thread)).map(({ kind }) => kind)).toEqual(['event', 'reply']);
  expect(await alertsOf(staff, task)).toEqual(['task_new', 'task_reply', 'task_status']);
  expect((await staff.post(task.thread, { id: replyId, body: 'Mine' })).status).toBe(422);
});

it('alerts the people involved, but nobody of their own action', async () => {
  const { manager, staff } = agency;
  const [late, replier, bystander] = await Promise.all([1, 2, 3].map(() => agency.hire('staff')));
  const project = await agency.project([staff, late, replier, bystander]);
  const task = await assign([manager, staff], { project_id: project.id });
  await replier.create(task.thread, { body: 'A thought' });
  await edit(task, { assignee_ids: [staff.id, late.id] });
  await staff.create(task.thread, { body: 'Thanks' });
  await late.act(`${task.path}/close`);

  expect(await alertsOf(manager, task)).toEqual(['task_reply', 'task_reply', 'task_status']);
  expect(await alertsOf(staff, task)).toEqual(['task_new', 'task_reply', 'task_status']);
  expect(await alertsOf(late, task)).toEqual(['task_new', 'task_reply']);
  expect(await alertsOf(replier, task)).toEqual(['task_reply']);
  expect(await alertsOf(bystander, task)).toEqual([]);
});

it('respects a muted type, and takes alerts back when sharing ends', async () => {
  const { manager, client } = agency;
  const quiet = await agency.hire('staff');
  await quiet.edit('/me', { muted_types: ['task_reply'] });
  const project = await agency.project([quiet, client]);
  const task = await assign([quiet], { project_id: project.id, client_visible: true });
  await client.create(task.thread, { body: 'A bigger logo, please' });
  await manager.create(task.thread, { body: 'Will do' });
  expect(await alertsOf(client, task)).toEqual(['task_reply']);
  expect(await alertsOf(quiet, task)).toEqual(['task_new']);

  const live = await client.listen();
  await edit(task, { client_visible: false });
  await live.hear({ type: 'changed', kind: 'task', id: task.id });
  await manager.create(task.thread, { body: 'Between us' });
  // Events come in order, so this later one shows that none came for the reply.
  const marker = await assign([quiet], { project_id: project.id, client_visible: true });
  await live.hear({ id: marker.id });
  live.close();
  expect(live.events.filter(({ id, type }) => id === task.id || type === 'alert')).toHaveLength(1);
  expect(await alertsOf(client, task)).toEqual([]);
});
