import { dueGroups } from '@diwan/contract/dates';
import { flag, id } from '@diwan/contract/fields';
import { taskStatuses } from '@diwan/contract/tasks';
import { router, useLocalSearchParams } from 'expo-router';
import * as z from 'zod';
import type { Action } from '@/components/kit/Button';
import { usePerson } from '@/data/people';
import { useProjectOption } from '@/hooks/pickers/useOptions';
import { useAccount } from '@/hooks/shell/useAccount';
import { useRouteSearch } from '@/hooks/shell/useRouteSearch';
import { t } from '@/locales';
import type { TaskListFilters } from './useTaskList';

// The route holds the filters, so a link replaces them and a visit to a task leaves them alone.
const routeParams = z.object({
  status: z.enum(taskStatuses).catch('open'),
  mine: flag.optional().catch(undefined),
  assignee_id: id.optional().catch(undefined),
  project_id: id.optional().catch(undefined),
  due: z.enum(dueGroups).optional().catch(undefined),
});

type Params = Partial<Record<keyof z.infer<typeof routeParams> | 'search', string>>;

export interface TasksTab {
  filters: TaskListFilters;
  change: (params: Params) => void;
  assigneeName: string | undefined;
  projectName: string | undefined;
  searching: boolean;
  onSearch: (typed: string) => void;
  emptyMessage: string;
  emptyAction: Action | false;
  add: Action | false;
}

const change = (params: Params): void => router.setParams(params);

const clearFilters = (): void =>
  change({ mine: undefined, assignee_id: undefined, project_id: undefined, due: undefined });

export function useTasksTab(): TasksTab {
  const me = useAccount();
  const chosen = routeParams.parse(useLocalSearchParams());
  const { searching, q, onSearch } = useRouteSearch();
  // All that a client sees is theirs, so for them this filter leaves out nothing.
  const mine = (chosen.mine && me.role !== 'client') || undefined;
  const { status, assignee_id, project_id, due } = chosen;
  const assignee = usePerson(assignee_id).data;
  const project = useProjectOption(project_id);
  const filtered = Boolean(mine ?? assignee_id ?? project_id ?? due);
  const add = me.can.create_task && {
    label: t('tasks.new'),
    onPress: () =>
      router.push({ pathname: '/tasks/new', params: project_id ? { project_id } : {} }),
  };

  function emptiness(): [message: string, action: Action | false] {
    const clear = { label: t('tasks.filters.clear'), onPress: clearFilters };
    if (filtered) return [t('tasks.empty.filtered'), clear];
    if (q) return [t(`tasks.empty.unmatched.${status}`), false];
    if (status === 'closed') return [t('tasks.empty.closed'), false];
    return add
      ? [t('tasks.empty.open'), { ...add, label: t('tasks.empty.create') }]
      : [t('tasks.empty.shared'), false];
  }
  const [emptyMessage, emptyAction] = emptiness();

  return {
    filters: { ...chosen, mine, q },
    change,
    assigneeName: mine ? t('tasks.filters.mine') : assignee?.name,
    projectName: project?.name,
    searching,
    onSearch,
    emptyMessage,
    emptyAction,
    add,
  };
}
