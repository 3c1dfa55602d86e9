import type { Account } from '@diwan/contract/account';
import type { Dashboard } from '@diwan/contract/dashboard';
import { dueGroupOf, dueGroups } from '@diwan/contract/dates';
import type { Page } from '@diwan/contract/paging';
import type { Task } from '@diwan/contract/tasks';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { currentSession } from '@/stores/session';
import { deviceToday } from '@/stores/today';
import { dashboardKey } from './dashboard-key';
import { placed } from './task-order';
import { taskKeys, type TaskListFilters } from './tasks';

export interface TaskChange {
  before: Task;
  after: Task;
}

type TaskPages = InfiniteData<Page<Task>>;

const isAssigned = (task: Task, userId: string): boolean =>
  task.assignees.some(({ id }) => id === userId);

const isMine = (task: Task, me: Account): boolean =>
  me.role === 'client' || isAssigned(task, me.id);

function passes(task: Task, filters: TaskListFilters, me: Account): boolean {
  const { status, mine, assignee_id, project_id, due } = filters;
  return (
    (!status || task.status === status) &&
    (!mine || isMine(task, me)) &&
    (!assignee_id || isAssigned(task, assignee_id)) &&
    (!project_id || task.project_id === project_id) &&
    (!due || dueGroupOf(task.due_date, deviceToday()) === due)
  );
}

function inPages(data: TaskPages, task: Task, filters: TaskListFilters, me: Account): TaskPages {
  // Only the server knows what a search matches, so a task never joins one here.
  const found =
    !filters.q || data.pages.some(({ items }) => items.some(({ id }) => id === task.id));
  let unplaced = found && passes(task, filters, me);
  const pages = data.pages.map((page) => {
    const others = page.items.filter(({ id }) => id !== task.id);
    const items = unplaced ? placed(others, task, page.next_cursor === null) : others;
    unplaced &&= items === others;
    return { ...page, items };
  });
  return { ...data, pages };
}

function inDashboard(dashboard: Dashboard, change: TaskChange, me: Account): Dashboard {
  const { before, after } = change;
  const counted = (task: Task, filters: TaskListFilters): number =>
    Number(passes(task, { ...filters, status: 'open' }, me));
  const gain = (filters: TaskListFilters): number =>
    counted(after, filters) - counted(before, filters);
  const mine = { mine: true };
  const { counts, team } = dashboard;
  const groups = { ...dashboard.groups };
  dueGroups.forEach((due) => (groups[due] += gain({ ...mine, due })));
  const others = dashboard.tasks.filter(({ id }) => id !== after.id);
  const pending = after.status === 'open' && isMine(after, me);
  return {
    ...dashboard,
    groups,
    counts: {
      ...counts,
      open_tasks: counts.open_tasks + gain(mine),
      overdue_tasks: groups.overdue,
    },
    tasks: pending ? placed(others, after, dashboard.tasks_cursor === null) : others,
    team: team && {
      overdue_tasks: team.overdue_tasks + gain({ due: 'overdue' }),
      people: team.people.map((person) => ({
        ...person,
        open: person.open + gain({ assignee_id: person.id }),
        overdue: person.overdue + gain({ assignee_id: person.id, due: 'overdue' }),
      })),
    },
  };
}

/** Shows a change to one task in its detail, in every loaded list and on the dashboard. */
export function showTaskChange(client: QueryClient, change: TaskChange): void {
  const me = currentSession()?.user;
  if (!me) return;
  const { after } = change;
  client.setQueryData<Task>(taskKeys.detail(after.id), (known) => known && after);
  client.setQueryData<Dashboard>(dashboardKey, (data) => data && inDashboard(data, change, me));
  for (const [key, data] of client.getQueriesData<TaskPages>({ queryKey: taskKeys.lists })) {
    if (data) client.setQueryData(key, inPages(data, after, key[2] as TaskListFilters, me));
  }
}
