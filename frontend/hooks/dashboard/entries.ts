import type { Approval } from '@diwan/contract/approvals';
import type { Dashboard } from '@diwan/contract/dashboard';
import { dueGroupOf, dueGroups, type DueGroup } from '@diwan/contract/dates';
import type { Task } from '@diwan/contract/tasks';

/** One line of the dashboard's list. */
export type Entry = { id: string } & (
  | { type: 'awaiting'; count: number }
  | { type: 'approval'; approval: Approval }
  | { type: 'group'; group: DueGroup; count: number }
  | { type: 'task'; task: Task }
  | { type: 'noTasks' }
);

export const isHeader = ({ type }: Entry): boolean => type === 'awaiting' || type === 'group';

const APPROVALS_SHOWN = 2;

export function approvalEntries({ approvals, counts }: Dashboard): Entry[] {
  if (approvals.length + counts.awaiting_approval === 0) return [];
  return [
    { id: 'awaiting', type: 'awaiting', count: counts.awaiting_approval },
    ...approvals
      .slice(0, APPROVALS_SHOWN)
      .map((approval): Entry => ({ id: approval.id, type: 'approval', approval })),
  ];
}

export interface TaskGroup {
  group: DueGroup;
  tasks: Task[];
  count: number;
}

/**
 * Groups by the device's date, so that it rolls over at midnight with or without a connection. Only
 * the last group can go on past what is loaded, and there the server's count is the true one.
 */
export function groupTasks(
  loaded: Task[],
  today: string,
  unloadedCounts: Dashboard['groups'] | undefined,
): TaskGroup[] {
  const groups = dueGroups
    .map((group) => ({
      group,
      tasks: loaded.filter(({ due_date }) => dueGroupOf(due_date, today) === group),
    }))
    .filter(({ tasks }) => tasks.length > 0);
  return groups.map(({ group, tasks }, index) => {
    const counted = index === groups.length - 1 ? unloadedCounts?.[group] : undefined;
    return { group, tasks, count: Math.max(tasks.length, counted ?? 0) };
  });
}

export const taskEntries = (groups: TaskGroup[]): Entry[] =>
  groups.flatMap(({ group, tasks, count }): Entry[] => [
    { id: group, type: 'group', group, count },
    ...tasks.map((task): Entry => ({ id: task.id, type: 'task', task })),
  ]);
