import { addDays, agencyToday } from '@diwan/contract/dates';
import { roles } from '@diwan/contract/users';
import { afterEach, expect, it, vi } from 'vitest';
import { sharedAgency } from '../../test/shared-agency';
import { expectTilesToEqualLists } from '../../test/tiles';
import { statements } from '../core/database/driver';

const agency = sharedAgency();
// Close enough to the real date that a faked clock outlives no token.
const today = addDays(agencyToday(), 2);

afterEach(() => vi.useRealTimers());

const assign = (person, days, fields = {}) =>
  agency.manager.create('/tasks', {
    title: 'Task',
    assignee_ids: [person.id],
    due_date: days === null ? null : addDays(today, days),
    ...fields,
  });

async function statementsFor(person) {
  const run = [];
  const note = (text) => run.push(text);
  statements.subscribe(note);
  await person.read('/dashboard').finally(() => statements.unsubscribe(note));
  return run.length;
}

it.each(roles)('answers the %s in at most three statements', async (role) => {
  // Background jobs can add statements to a reading, but never take any away.
  await expect.poll(() => statementsFor(agency[role]), { timeout: 20_000 }).toBeOneOf([1, 2, 3]);
});

it('counts as overdue only an open task that was due before today', async () => {
  const person = await agency.hire('staff');
  const [, , , , closedLate] = await Promise.all(
    [-1, 0, 1, null, -3].map((d) => assign(person, d)),
  );
  await person.act(`/tasks/${closedLate.id}/close`);

  const { counts, groups } = await expectTilesToEqualLists(person, today);
  expect(counts).toMatchObject({ open_tasks: 4, overdue_tasks: 1 });
  expect(groups).toEqual({ overdue: 1, today: 1, week: 1, later: 0, undated: 1 });
});

it('goes by the date in Kuwait at 00:30, when it is still yesterday in UTC', async () => {
  const person = await agency.hire('staff');
  await Promise.all([assign(person, -1), assign(person, 0)]);
  const expected = { overdue: 1, today: 1 };
  expect((await person.read(`/dashboard?today=${today}`)).groups).toMatchObject(expected);

  vi.useFakeTimers({ toFake: ['Date'], now: new Date(`${today}T00:30+03:00`) });
  expect((await person.read('/dashboard')).groups).toMatchObject(expected);
});

it('keeps every tile equal to its list through each change to a task', async () => {
  const { manager } = agency;
  const person = await agency.hire('staff');
  const { id } = await assign(person, -2);
  const edit = async (fields) =>
    manager.edit(`/tasks/${id}`, {
      ...fields,
      version: (await manager.read(`/tasks/${id}`)).version,
    });
  const steps = [
    [() => person.act(`/tasks/${id}/close`), 0, 0],
    [() => person.act(`/tasks/${id}/reopen`), 1, 1],
    [() => edit({ due_date: today }), 1, 0],
    [() => edit({ due_date: addDays(today, -1) }), 1, 1],
    [() => edit({ assignee_ids: [manager.id] }), 0, 0],
  ];
  for (const [step, open_tasks, overdue_tasks] of steps) {
    await step();
    const { counts } = await expectTilesToEqualLists(person, today);
    expect(counts).toMatchObject({ open_tasks, overdue_tasks });
    await expectTilesToEqualLists(manager, today);
  }
});

it('gives a client counts of the one shared task, and no money', async () => {
  const { staff } = agency;
  const client = await agency.hire('client');
  const project = await agency.project([staff, client]);
  for (const client_visible of [true, false, false, false]) {
    await assign(staff, -1, { project_id: project.id, client_visible });
  }

  const dashboard = await expectTilesToEqualLists(client, today);
  expect(dashboard.counts).toMatchObject({ open_tasks: 1, overdue_tasks: 1, active_projects: 1 });
  expect(JSON.stringify(dashboard)).not.toContain(project.budget);
  const { task_counts } = await client.read(`/projects/${project.id}?today=${today}`);
  expect(task_counts).toEqual({ open: 1, overdue: 1, closed: 0 });
});

it('counts past its first page, which the task list continues', async () => {
  const person = await agency.hire('staff');
  await Promise.all(Array.from({ length: 23 }, (_, index) => assign(person, (index % 4) - 1)));

  const { tasks, tasks_cursor, counts } = await expectTilesToEqualLists(person, today);
  const mine = '/tasks?mine=true&status=open';
  const rest = await person.read(`${mine}&cursor=${tasks_cursor}`);
  expect(counts.open_tasks).toBe(23);
  expect([...tasks, ...rest.items]).toEqual(await person.list(mine));
});
