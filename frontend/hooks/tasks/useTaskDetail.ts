import type { TaskResponse } from '@diwan/contract/responses';
import type { Task } from '@diwan/contract/tasks';
import type { Loadable, PagedList } from '@/components/kit/loadable';
import { useTask } from '@/data/tasks';
import { useThread } from '@/data/thread';
import { useRouteId } from '@/hooks/shell/useRouteId';

export const useRouteTask = (): Loadable<Task> => useTask(useRouteId());

interface TaskDetail {
  task: Loadable<Task>;
  thread: PagedList<TaskResponse>;
}

/** Both load at once, so that a task opened from an alert waits for one round trip. */
export const useTaskDetail = (): TaskDetail => ({
  task: useRouteTask(),
  thread: useThread(useRouteId()),
});
