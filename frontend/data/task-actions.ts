import { taskRoutes, type Task, type TaskStatus } from '@diwan/contract/tasks';
import type { QueryClient } from '@tanstack/react-query';
import { call } from './http';
import { showTaskChange, type TaskChange } from './task-changes';
import { startWrite } from './writes';

export const withStatus = (task: Task, status: TaskStatus): Task => ({
  ...task,
  status,
  closed_at: status === 'closed' ? new Date().toISOString() : null,
  can: { ...task.can, close: status === 'open', reopen: status === 'closed' },
});

export const withDueDate = (task: Task, due_date: string | null): Task => ({
  ...task,
  due_date,
  version: task.version + 1,
});

function send({ before, after }: TaskChange): Promise<Task> {
  const { id, status, due_date } = after;
  return status === before.status
    ? call(taskRoutes.update, { id, body: { due_date, version: before.version } })
    : call(status === 'closed' ? taskRoutes.close : taskRoutes.reopen, { id });
}

/** Closes, reopens or reschedules a task, and shows that everywhere before the server answers. */
export function changeTask(client: QueryClient, change: TaskChange): void {
  // The write itself says why it failed.
  startWrite(
    client,
    {
      kind: 'task',
      queue: 'task-actions',
      send,
      instant: { topics: ['task', 'dashboard'], apply: showTaskChange },
    },
    change,
  ).catch(() => undefined);
}
