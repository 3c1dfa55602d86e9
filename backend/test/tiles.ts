import { dueGroups, dueRanges } from '@diwan/contract/dates';
import { fromFils, toFils } from '@diwan/contract/money';
import { expect } from 'vitest';

const openTasks = (person, filters) =>
  person.list(`/tasks?${new URLSearchParams({ status: 'open', ...filters })}`);

async function expectTeamToMatch(person, team, today) {
  const overdue = await openTasks(person, { due_before: today });
  expect(team.overdue_tasks).toBe(overdue.length);
  for (const { id, ...counted } of team.people) {
    expect(counted).toMatchObject({
      open: (await openTasks(person, { assignee_id: id })).length,
      overdue: (await openTasks(person, { assignee_id: id, due_before: today })).length,
    });
  }
}

async function expectBudgetsToMatch(person, budgets, projects) {
  const largest = projects
    .filter(({ status }) => ['planned', 'active', 'on_hold'].includes(status))
    .map(({ budget }) => budget)
    .sort((a, b) => b - a);
  expect(budgets.map(({ budget }) => budget)).toEqual(largest.slice(0, 5));
  const approved = await person.list('/expenses?status=approved');
  for (const { project_id, spent } of budgets) {
    const own = approved.filter((expense) => expense.project_id === project_id);
    expect(spent).toBe(fromFils(own.reduce((sum, { amount }) => sum + toFils(amount), 0n)));
    expect(projects.find(({ id }) => id === project_id).spent).toBe(spent);
  }
}

/** Holds every figure on a person's dashboard against the list that it opens. */
export async function expectTilesToEqualLists(person, today) {
  const dashboard = await person.read(`/dashboard?today=${today}`);
  const [mine, approvals, active, projects, ...grouped] = await Promise.all([
    openTasks(person, { mine: true }),
    person.list('/approvals'),
    person.list('/projects?status=active'),
    person.list('/projects'),
    ...dueGroups.map((group) => openTasks(person, { mine: true, ...dueRanges(today)[group] })),
  ]);
  expect(dashboard.counts).toEqual({
    open_tasks: mine.length,
    overdue_tasks: grouped[0].length,
    active_projects: active.length,
    awaiting_approval: approvals.length,
  });
  expect(dueGroups.map((group) => dashboard.groups[group])).toEqual(
    grouped.map(({ length }) => length),
  );
  expect(dashboard.tasks).toEqual(mine.slice(0, 20));
  expect(dashboard.approvals).toEqual(approvals.slice(0, 5));

  if (person.role === 'client') expect(dashboard.budgets).toEqual([]);
  else await expectBudgetsToMatch(person, dashboard.budgets, projects);
  expect('team' in dashboard).toBe(['admin', 'manager'].includes(person.role));
  if (dashboard.team) await expectTeamToMatch(person, dashboard.team, today);
  return dashboard;
}
