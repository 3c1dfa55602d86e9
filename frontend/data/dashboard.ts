import { dashboardRoutes, type Dashboard } from '@diwan/contract/dashboard';
import { taskRoutes, type Task } from '@diwan/contract/tasks';
import { useMemo, useState } from 'react';
import type { Loadable, PagedList } from '@/components/kit/loadable';
import { deviceToday } from '@/stores/today';
import { dashboardKey } from './dashboard-key';
import { call } from './http';
import { usePages, useRead } from './queries';
import { comesBefore } from './task-order';
import { taskKeys } from './tasks';

const mine = { mine: true, status: 'open' } as const;

export const useOverview = (): Loadable<Dashboard> =>
  useRead(dashboardKey, (signal) =>
    call(dashboardRoutes.read, { query: { today: deviceToday() } }, { signal }),
  );

function continued(first: Task[], listed: Task[]): Task[] {
  const last = first.at(-1);
  const isNew = (task: Task): boolean => !first.some(({ id }) => id === task.id);
  return [...first, ...listed.filter((task) => isNew(task) && (!last || comesBefore(last, task)))];
}

/**
 * The dashboard's own tasks and, once someone scrolls to their end, the rest from the task list.
 * That list is read from its start: the dashboard's cursor moves with every change, and pages kept
 * from an earlier cursor would skip a task.
 */
export function usePendingTasks(overview: Loadable<Dashboard>): PagedList<Task> {
  const [scrolledOn, setScrolledOn] = useState(false);
  const first = overview.data?.tasks;
  const partial = Boolean(overview.data?.tasks_cursor);
  const enabled = partial && scrolledOn;
  const rest = usePages(
    taskKeys.list(mine),
    (cursor, signal) => call(taskRoutes.list, { query: { ...mine, cursor } }, { signal }),
    { enabled },
  );
  const listed = enabled ? rest.data : undefined;
  const data = useMemo(() => first && (listed ? continued(first, listed) : first), [first, listed]);
  if (!enabled) {
    const loadMore = (): void => setScrolledOn(true);
    return { ...overview, data, hasMore: partial, loadingMore: false, loadMore };
  }
  return {
    ...rest,
    data,
    error: overview.error ?? rest.error,
    offline: overview.offline || rest.offline,
    hasMore: !listed || rest.hasMore,
    reload: () => Promise.all([overview.reload(), rest.reload()]),
  };
}
