import type { Dashboard } from '@diwan/contract/dashboard';
import { dueRanges, type DueGroup } from '@diwan/contract/dates';
import {
  taskRoutes,
  type NewTask,
  type Task,
  type TaskChanges,
  type TaskFilters,
} from '@diwan/contract/tasks';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { Loadable, PagedList } from '@/components/kit/loadable';
import { deviceToday } from '@/stores/today';
import { dashboardKey } from './dashboard-key';
import { call } from './http';
import { findInPages, usePages, useRead } from './queries';
import { useWrite, type Writer } from './writes';

/** `due` names a group and no dates, so that yesterday's cache still shows offline. */
export interface TaskListFilters extends Pick<
  TaskFilters,
  'status' | 'mine' | 'assignee_id' | 'project_id' | 'q'
> {
  due?: DueGroup;
}

export const taskKeys = {
  lists: ['task', 'list'],
  list: (filters: TaskListFilters) => [...taskKeys.lists, filters] as const,
  detail: (id: string) => ['task', 'detail', id] as const,
  thread: (id: string) => ['task', 'thread', id] as const,
} as const;

export function useTasks(filters: TaskListFilters): PagedList<Task> {
  const { due, ...rest } = filters;
  return usePages(
    taskKeys.list(filters),
    (cursor, signal) => {
      const query = { ...rest, ...(due && dueRanges(deviceToday())[due]), cursor };
      return call(taskRoutes.list, { query }, { signal });
    },
    { searching: Boolean(filters.q) },
  );
}

export const loadTask = (id: string, signal?: AbortSignal): Promise<Task> =>
  call(taskRoutes.read, { id }, { signal });

export function useTask(id: string): Loadable<Task> {
  const client = useQueryClient();
  return useRead(taskKeys.detail(id), (signal) => loadTask(id, signal), {
    placeholderData: () =>
      findInPages<Task>(client, taskKeys.lists, id) ??
      client.getQueryData<Dashboard>(dashboardKey)?.tasks.find((task) => task.id === id),
  });
}

const keep = (client: QueryClient, task: Task): void =>
  void client.setQueryData(taskKeys.detail(task.id), task);

/** The caller shows a failure. */
export const useCreateTask = (): Writer<NewTask, Task> =>
  useWrite({
    kind: 'task',
    quiet: true,
    send: (body: NewTask) => call(taskRoutes.create, { body }),
    keep,
  });

export const useUpdateTask = (): Writer<TaskChanges & { id: string }, Task> =>
  useWrite({
    kind: 'task',
    quiet: true,
    send: ({ id, ...body }: TaskChanges & { id: string }) => call(taskRoutes.update, { id, body }),
    keep,
  });
