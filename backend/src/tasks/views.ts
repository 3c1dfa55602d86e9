import type { PageQuery } from '@diwan/contract/paging';
import type { Task, TaskFilters } from '@diwan/contract/tasks';
import { eq, isNull, sql, type SQL } from 'drizzle-orm';
import { all, bool, columns, count, json } from '../core/database/json';
import { onPage, type Listing } from '../core/database/paging';
import { perRole } from '../core/database/per-role';
import type { Viewer } from '../core/viewer';
import { projectLabel } from '../projects/labels';
import { people } from '../users/views';
import { taskFilter } from './filters';
import { mayCloseTask, mayEditTask, waysToSeeTask } from './policy';
import { taskAssignees, taskResponses, tasks } from './tables';

export const taskView = perRole((viewer): SQL<Task> =>
  json({
    ...columns(tasks, 'id', 'project_id', 'title', 'description', 'priority', 'due_date', 'status'),
    ...columns(tasks, 'client_visible', 'created_by', 'created_at', 'closed_at', 'version'),
    project: projectLabel(viewer, tasks.project_id),
    assignees: people(viewer, taskAssignees, eq(taskAssignees.task_id, tasks.id)),
    reply_count: count(
      taskResponses,
      all(eq(taskResponses.task_id, tasks.id), isNull(taskResponses.event)),
    ),
    can: json({
      edit: mayEditTask(viewer),
      close: all(sql`${tasks.status} = 'open'`, mayCloseTask(viewer)),
      reopen: all(sql`${tasks.status} = 'closed'`, mayCloseTask(viewer)),
      reply: bool(true),
    }),
  }),
);

export function taskListing(viewer: Viewer, query: TaskFilters & PageQuery): Listing<Task> {
  const urgency = [tasks.sort_day, tasks.sort_rank, tasks.created_at, tasks.id];
  const order = { by: query.status ? urgency : [tasks.status, ...urgency] };
  const ways = waysToSeeTask(viewer).map((visible) => all(visible, taskFilter(viewer, query)));
  return { select: taskView(viewer), from: tasks, where: onPage(tasks, ways, order, query), order };
}
