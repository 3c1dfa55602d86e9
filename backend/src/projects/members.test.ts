import { expect, it } from 'vitest';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

const idsOf = (records) => records.map(({ id }) => id).sort();

const addTask = (project, assignees) =>
  agency.manager.create('/tasks', {
    title: 'Proofs',
    project_id: project.id,
    assignee_ids: idsOf(assignees),
  });

it('takes a removed member off that project’s open tasks, as the workload foretold', async () => {
  const { manager, staff } = agency;
  const leaver = await agency.hire('staff');
  const [project, other] = [await agency.project([staff, leaver]), await agency.project([leaver])];
  const alone = await addTask(project, [leaver]);
  const together = await addTask(project, [leaver, staff]);
  const done = await addTask(project, [leaver]);
  const elsewhere = await addTask(other, [leaver]);
  await leaver.act(`/tasks/${done.id}/close`);

  const { members } = await manager.read(`/projects/${project.id}/workload`);
  const foretold = members.find(({ id }) => id === leaver.id).task_ids;
  expect(foretold.sort()).toEqual(idsOf([alone, together]));

  await manager.edit(`/projects/${project.id}`, { member_ids: [staff.id], version: 1 });
  const assignees = async ({ id }) => idsOf((await manager.read(`/tasks/${id}`)).assignees);
  expect(await Promise.all([alone, together, done, elsewhere].map(assignees))).toEqual([
    [],
    [staff.id],
    [leaver.id],
    [leaver.id],
  ]);
  expect((await leaver.get(`/projects/${project.id}`)).status).toBe(404);
  expect(idsOf(await leaver.list('/tasks'))).toEqual([elsewhere.id]);
});

it('takes a removed client out of draft meetings, and leaves sent ones as they were', async () => {
  const { manager, staff, client } = agency;
  const project = await agency.project([staff, client]);
  const meet = () =>
    manager.create('/meetings', {
      title: 'Review',
      held_at: '2030-01-01T09:00:00Z',
      project_id: project.id,
      participant_ids: [staff.id, client.id],
    });
  const [draft, sent] = [await meet(), await meet()];
  await manager.act(`/meetings/${sent.id}/finalize`);

  await manager.edit(`/projects/${project.id}`, { member_ids: [], version: 1 });
  const seated = async ({ id }) => idsOf((await manager.read(`/meetings/${id}`)).participants);
  expect(await seated(draft)).toEqual(idsOf([manager, staff]));
  expect(await seated(sent)).toEqual(idsOf([manager, staff, client]));
  expect(await client.list('/meetings')).toEqual([]);
});

it('keeps a deactivated member through an edit, but adds none', async () => {
  const { admin, manager, staff } = agency;
  const former = await agency.hire('staff');
  const [project, other] = [await agency.project([former]), await agency.project()];
  await admin.edit(`/users/${former.id}`, { active: false });

  const changes = { member_ids: [former.id, staff.id], version: 1 };
  const { members } = await manager.edit(`/projects/${project.id}`, changes);
  expect(members.find(({ id }) => id === former.id).deactivated).toBe(true);
  expect((await manager.patch(`/projects/${other.id}`, changes)).status).toBe(422);
});

it.each(['completed', 'cancelled'])('leaves tasks open when a project is %s', async (status) => {
  const { manager, staff } = agency;
  const project = await agency.project([staff]);
  const task = await addTask(project, [staff]);
  const ended = await manager.edit(`/projects/${project.id}`, { status, version: 1 });
  expect(ended).toMatchObject({ status, task_counts: { open: 1 }, members: project.members });
  expect(await staff.read(`/tasks/${task.id}`)).toMatchObject({ status: 'open' });
});

it('notes a removal in the thread, and tells a removed client nothing of internal tasks', async () => {
  const { manager, staff, client } = agency;
  const project = await agency.project([staff, client]);
  const task = await addTask(project, [staff]);
  const live = await client.listen();
  await manager.edit(`/projects/${project.id}`, { version: 1, member_ids: [] });
  await live.hear({ kind: 'project', id: project.id });
  live.close();

  expect(JSON.stringify(live.events)).not.toContain(task.id);
  expect(await manager.list(`/tasks/${task.id}/responses`)).toMatchObject([
    { event: { type: 'reassigned', assignees: [] } },
  ]);
});

it('reopens a task without an assignee who has left the project', async () => {
  const { manager, staff } = agency;
  const project = await agency.project([staff]);
  const { id } = await addTask(project, [staff, manager]);
  await manager.act(`/tasks/${id}/close`);
  await manager.edit(`/projects/${project.id}`, { version: 1, member_ids: [] });
  expect((await manager.read(`/tasks/${id}`)).assignees).toHaveLength(2);
  expect(idsOf((await manager.act(`/tasks/${id}/reopen`)).assignees)).toEqual([manager.id]);
});

it('keeps the creator a member only while they are a manager', async () => {
  const { admin } = agency;
  const creator = await agency.hire('manager');
  const { id } = await creator.create('/projects', { name: 'Expo', budget: '1' });
  const kept = await admin.edit(`/projects/${id}`, { version: 1, member_ids: [] });
  expect(idsOf(kept.members)).toEqual([creator.id]);

  await admin.edit(`/users/${creator.id}`, { role: 'staff' });
  await admin.edit(`/projects/${id}`, { version: 2, member_ids: [] });
  expect((await creator.get(`/projects/${id}`)).status).toBe(404);
});
