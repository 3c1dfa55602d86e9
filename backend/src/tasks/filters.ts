import type { TaskFilters } from '@diwan/contract/tasks';
import { eq, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { all, contains, literal, matches, when } from '../core/database/json';
import { isEmployee, isManager, type Viewer } from '../core/viewer';
import { noDueDate, taskAssignees, tasks } from './tables';

function assigned(userId: string, status: TaskFilters['status']): SQL {
  const where = all(
    eq(taskAssignees.user_id, userId),
    when(status, () => sql`${taskAssignees.open} = ${sql.raw(String(status === 'open'))}`),
  );
  return sql`${tasks.id} in (select ${taskAssignees.task_id} from ${taskAssignees} where ${where})`;
}

/** The one meaning of each filter, shared by the list and by every count that opens it. */
export function taskFilter(viewer: Viewer, filters: TaskFilters): SQL<boolean> {
  const { status } = filters;
  // For an open task the indexed sort key is its due date.
  const open = status === 'open';
  const due = open ? tasks.sort_day : tasks.due_date;
  return all(
    when(status, (wanted) => sql`${tasks.status} = ${literal(wanted)}`),
    // All that a client sees was shared with them, which is what "mine" means for a client.
    when(filters.mine && isEmployee(viewer), () => assigned(viewer.id, status)),
    when(filters.assignee_id, (id) => assigned(id, status)),
    when(filters.project_id, (id) => eq(tasks.project_id, id)),
    when(filters.due_from, (day) => all(gte(due, day), lt(due, noDueDate))),
    when(filters.due_before, (day) => lt(due, day)),
    when(filters.undated, () => (open ? eq(due, noDueDate) : isNull(due))),
    // A member's own projects narrow a search better than the index of all titles does.
    when(filters.q, (typed) => (isManager(viewer) ? matches : contains)(tasks.search, typed)),
  );
}
