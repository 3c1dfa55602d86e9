import { dueGroupOf, type DueGroup } from '@diwan/contract/dates';
import type { Task } from '@diwan/contract/tasks';
import { useMemo } from 'react';
import type { PagedList } from '@/components/kit/loadable';
import { useTasks, type TaskListFilters } from '@/data/tasks';
import { useToday } from '@/stores/today';
import { useTaskActions, type TaskActions } from './useTaskActions';

export type { TaskListFilters };

interface Group {
  id: DueGroup;
}

export const isGroup = (item: Task | Group): item is Group => !('title' in item);

function withGroups(tasks: Task[], today: string): (Task | Group)[] {
  const started = new Set<DueGroup>();
  return tasks.flatMap((task) => {
    const id = dueGroupOf(task.due_date, today);
    if (task.status === 'closed' || started.has(id)) return [task];
    started.add(id);
    return [{ id }, task];
  });
}

interface GroupedTasks {
  list: PagedList<Task | Group>;
  today: string;
  actions: TaskActions;
}

export function useTaskList(filters: TaskListFilters): GroupedTasks {
  const tasks = useTasks(filters);
  const today = useToday();
  const data = useMemo(() => tasks.data && withGroups(tasks.data, today), [tasks.data, today]);
  return { list: { ...tasks, data }, today, actions: useTaskActions() };
}
