import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

const assign = (creator, assignees, fields = {}) =>
  creator.create('/tasks', {
    title: 'Proofs',
    assignee_ids: assignees.map(({ id }) => id),
    ...fields,
  });

const change = (editor, task, fields) =>
  editor.patch(`/tasks/${task.id}`, { version: task.version, ...fields });

/** Whether a task is visible, after checking that every way to it agrees. */
async function sees(person, { id }) {
  const listed = (await person.list('/tasks')).some((task) => task.id === id);
  expect((await person.get(`/tasks/${id}`)).status).toBe(listed ? 200 : 404);
  expect((await person.get(`/tasks/${id}/responses`)).status).toBe(listed ? 200 : 404);
  const reply = await person.post(`/tasks/${id}/responses`, { body: 'Seen' });
  expect(reply.status).toBe(listed ? 201 : 404);
  return listed;
}

const whoSees = (task, people) => Promise.all(people.map((person) => sees(person, task)));

it("shows a project's task to managers and members, and to its clients once shared", async () => {
  const { admin, manager, staff, client } = agency;
  const people = [admin, staff, client, await agency.hire('staff'), await agency.hire('client')];
  const project = await agency.project([staff, client]);
  const task = await assign(manager, [manager], { project_id: project.id });
  expect(task.client_visible).toBe(false);
  expect(await whoSees(task, people)).toEqual([true, true, false, false, false]);

  const { body: shared } = await change(manager, task, { client_visible: true });
  expect(await whoSees(task, people)).toEqual([true, true, true, false, false]);
  expect(await client.list(`/tasks/${task.id}/responses`)).toHaveLength(5);

  await change(manager, shared, { client_visible: false });
  expect(await sees(client, task)).toBe(false);
  expect((await client.get(`/tasks/${task.id}`)).body).toEqual(
    (await client.get(`/tasks/${randomUUID()}`)).body,
  );
});

it('shows a task without a project to its creator, its assignees and managers', async () => {
  const { manager, staff, client } = agency;
  const [assignee, other] = [await agency.hire('staff'), await agency.hire('staff')];
  const task = await assign(staff, [assignee]);
  expect(await whoSees(task, [manager, staff, assignee, other, client])).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
  await change(staff, task, { assignee_ids: [other.id] });
  expect(await whoSees(task, [assignee, other])).toEqual([false, true]);
});

it('lets employees create tasks, and only in projects that they see', async () => {
  const { manager, staff, client } = agency;
  const fields = { title: 'Proofs', assignee_ids: [manager.id] };
  const { id: project_id } = await agency.project([client]);
  expect((await client.post('/tasks', { ...fields, project_id })).status).toBe(403);
  expect((await staff.post('/tasks', { ...fields, project_id })).status).toBe(404);
  expect((await change(staff, await assign(staff, [manager]), { project_id })).status).toBe(404);
});

it('assigns active members only, and a client only to a shared task', async () => {
  const { admin, manager, staff, client } = agency;
  const [outsider, leaver] = [await agency.hire('staff', 'Huda'), await agency.hire('staff')];
  const { id: project_id } = await agency.project([staff, client, leaver]);
  await admin.edit(`/users/${leaver.id}`, { active: false });
  const refusal = async ({ id }, fields) =>
    (await manager.post('/tasks', { title: 'Proofs', assignee_ids: [id], ...fields })).body.fields;

  expect(await refusal(outsider, { project_id })).toEqual({
    assignee_ids: expect.stringContaining('Huda cannot be assigned'),
  });
  for (const person of [client, leaver, { id: randomUUID() }]) {
    expect(await refusal(person, { project_id })).toHaveProperty('assignee_ids');
    expect(await refusal(person)).toHaveProperty('assignee_ids');
  }
  expect(await refusal(staff, { client_visible: true })).toHaveProperty('client_visible');

  const shared = await assign(manager, [client], { project_id, client_visible: true });
  const unshared = await change(manager, shared, { client_visible: false });
  expect(unshared.body.fields).toHaveProperty('assignee_ids');
});

it('lets the creator and managers edit, and the creator and assignees close', async () => {
  const { manager, staff } = agency;
  const [assignee, member] = [await agency.hire('staff'), await agency.hire('staff')];
  const { id: project_id } = await agency.project([staff, assignee, member]);
  for (const [person, edit, close] of [
    [staff, true, true],
    [manager, true, false],
    [assignee, false, true],
    [member, false, false],
  ]) {
    const task = await assign(staff, [assignee], { project_id });
    const path = `/tasks/${task.id}`;
    expect((await person.read(path)).can).toEqual({ edit, close, reopen: false, reply: true });
    expect((await change(person, task, { title: 'Final' })).status).toBe(edit ? 200 : 403);
    expect((await person.post(`${path}/close`)).status).toBe(close ? 200 : 403);
    await staff.act(`${path}/close`);
    expect((await person.read(path)).can).toMatchObject({ close: false, reopen: close });
    expect((await person.post(`${path}/reopen`)).status).toBe(close ? 200 : 403);
  }
});

it("turns sharing off on a move, so that one client never inherits another's thread", async () => {
  const { manager, client } = agency;
  const other = await agency.hire('client');
  const [from, to] = [await agency.project([client]), await agency.project([other])];
  const shared = () => assign(manager, [manager], { project_id: from.id, client_visible: true });

  for (const move of [
    { project_id: to.id },
    { project_id: to.id, client_visible: true },
    { project_id: null },
  ]) {
    const { body: moved } = await change(manager, await shared(), move);
    expect(moved).toMatchObject({ project_id: move.project_id, client_visible: false });
    expect(await whoSees(moved, [client, other])).toEqual([false, false]);
  }
  const { body: stayed } = await change(manager, await shared(), { project_id: from.id });
  expect(stayed.client_visible).toBe(true);
});

it('edits and reassigns a task whose assignee was deactivated or removed', async () => {
  const { admin, manager, staff } = agency;
  const [leaver, removed] = [await agency.hire('staff', 'Huda'), await agency.hire('staff', 'Zed')];
  const project = await agency.project([staff, leaver, removed]);
  const { id } = await assign(manager, [leaver, removed], { project_id: project.id });
  // A closed task keeps the assignees who leave its project.
  await manager.act(`/tasks/${id}/close`);
  await admin.edit(`/users/${leaver.id}`, { active: false });
  await manager.edit(`/projects/${project.id}`, {
    version: project.version,
    member_ids: [manager.id, staff.id, leaver.id],
  });

  const { body: edited } = await change(manager, await manager.read(`/tasks/${id}`), {
    title: 'Final',
    assignee_ids: [leaver.id, removed.id],
  });
  expect(edited.assignees).toEqual([
    { id: leaver.id, name: 'Huda', deactivated: true },
    { id: removed.id, name: 'Zed' },
  ]);
  const { body: reassigned } = await change(manager, edited, { assignee_ids: [staff.id] });
  expect(reassigned.assignees).toEqual([{ id: staff.id, name: staff.name }]);
});

it('lets one of two edits of the same version win, and leaves unsent fields alone', async () => {
  const { admin, manager } = agency;
  const task = await assign(manager, [manager], { description: 'Three sizes', priority: 'high' });
  const answers = await Promise.all([
    change(manager, task, { title: 'Mine' }),
    change(admin, task, { title: 'Theirs' }),
  ]);
  const [won, lost] = answers.sort((a, b) => a.status - b.status);
  expect(lost).toMatchObject({ status: 409, body: { code: 'stale' } });
  expect(await manager.read(`/tasks/${task.id}`)).toEqual({
    ...task,
    title: won.body.title,
    version: task.version + 1,
  });
  expect((await manager.patch(`/tasks/${task.id}`, { title: 'Blind' })).status).toBe(422);
});

it('names the field of each refused value', async () => {
  const { manager } = agency;
  for (const [name, value] of [
    ['title', ' \u200f '],
    ['title', 'x'.repeat(201)],
    ['description', 'x'.repeat(10_001)],
    ['description', 'a\0b'],
    ['due_date', '2031-02-29'],
    ['priority', 'urgent'],
    ['assignee_ids', []],
    ['assignee_ids', Array.from({ length: 201 }, () => randomUUID())],
  ]) {
    const task = { title: 'Proofs', assignee_ids: [manager.id], [name]: value };
    const { status, body } = await manager.post('/tasks', task);
    expect([status, Object.keys(body.fields)]).toEqual([422, [name]]);
  }
});
