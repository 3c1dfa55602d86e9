import type { Dashboard } from '@diwan/contract/dashboard';
import { useMemo } from 'react';
import type { PagedList } from '@/components/kit/loadable';
import { useOverview, usePendingTasks } from '@/data/dashboard';
import { useToday } from '@/stores/today';
import { approvalEntries, groupTasks, taskEntries, type Entry } from './entries';

export type Summary = Pick<Dashboard, 'counts' | 'budgets' | 'team'>;

interface ToDo {
  today: string;
  summary: Summary | undefined;
  list: PagedList<Entry>;
}

/** The dashboard as its screen shows it: the summary, then approvals and tasks in one list. */
export function useToDo(): ToDo {
  const today = useToday();
  const overview = useOverview();
  const pending = usePendingTasks(overview);
  const { data: dashboard } = overview;
  const { data: tasks, hasMore } = pending;

  const shown = useMemo(() => {
    if (!dashboard || !tasks) return undefined;
    const { counts, budgets, team } = dashboard;
    const groups = groupTasks(tasks, today, hasMore ? dashboard.groups : undefined);
    const overdue = groups.find(({ group }) => group === 'overdue')?.count ?? counts.overdue_tasks;
    const entries = [...approvalEntries(dashboard), ...taskEntries(groups)];
    if (entries.length > 0 && counts.open_tasks === 0)
      entries.push({ id: 'none', type: 'noTasks' });
    return { entries, summary: { counts: { ...counts, overdue_tasks: overdue }, budgets, team } };
  }, [dashboard, tasks, today, hasMore]);

  return { today, summary: shown?.summary, list: { ...pending, data: shown?.entries } };
}
