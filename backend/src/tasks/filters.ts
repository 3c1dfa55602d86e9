import type { TaskFilters } from '@diwan/contract/tasks';
import { eq, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { all, contains, literal, matches, when, type Source } from '../core/database/json';
import { isEmployee, isManager, type Viewer } from '../core/viewer';
import { assignedTo, waysToSeeTask } from './policy';
import { noDueDate, taskAssignees, tasks } from './tables';

// All that a client sees was shared with them, which is what "mine" means for a client.
const onlyOwn = (viewer: Viewer, { mine }: TaskFilters): string | undefined =>
  mine && isEmployee(viewer) ? viewer.id : undefined;

/** The one meaning of each filter, shared by the list and by every count that opens it. */
export function taskFilter(viewer: Viewer, filters: TaskFilters): SQL<boolean> {
  const { status } = filters;
  // For an open task the indexed sort key is its due date.
  const open = status === 'open';
  const due = open ? tasks.sort_day : tasks.due_date;
  return all(
    when(status, (wanted) => sql`${tasks.status} = ${literal(wanted)}`),
    when(onlyOwn(viewer, filters), (id) => assignedTo({ id })),
    when(filters.assignee_id, (id) => assignedTo({ id })),
    when(filters.project_id, (id) => eq(tasks.project_id, id)),
    when(filters.due_from, (day) => all(gte(due, day), lt(due, noDueDate))),
    when(filters.due_before, (day) => lt(due, day)),
    when(filters.undated, () => (open ? eq(due, noDueDate) : isNull(due))),
    // A member's own projects narrow a search better than the index of all titles does.
    when(filters.q, (typed) => (isManager(viewer) ? matches : contains)(tasks.search, typed)),
  );
}

/** One person's tasks, as `tasks`. The database drops the join unless a condition needs its columns. */
const tasksOf = (userId: string): SQL => sql`(
  select own.task_id as id, own.project_id, own.status, own.sort_day, own.sort_rank, own.created_at,
    whole.created_by, whole.client_visible, whole.due_date, whole.search
  from ${taskAssignees} own left join ${tasks} whole on whole.id = own.task_id
  where own.user_id = ${userId}) tasks`;

/** Where to look for the tasks that pass the filters, with a condition for each way to see them. */
export function taskSelection(
  viewer: Viewer,
  filters: TaskFilters,
): { candidates: Source; ways: SQL[] } {
  const { assignee_id, ...others } = filters;
  const holder = assignee_id ?? onlyOwn(viewer, filters);
  const wanted = taskFilter(viewer, assignee_id ? others : { ...others, mine: false });
  return {
    candidates: holder ? tasksOf(holder) : tasks,
    ways: waysToSeeTask(viewer).map((visible) => all(visible, wanted)),
  };
}
