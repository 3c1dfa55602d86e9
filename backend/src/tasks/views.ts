import type { PageQuery } from '@diwan/contract/paging';
import type { Task, TaskFilters } from '@diwan/contract/tasks';
import { eq, sql, type SQL } from 'drizzle-orm';
import { all, bool, columns, json } from '../core/database/json';
import { keyedItems, onPage, type KeyedItems } from '../core/database/paging';
import { perRole } from '../core/database/templates';
import type { Viewer } from '../core/viewer';
import { projectLabel } from '../projects/labels';
import { people } from '../users/views';
import { taskFilter, taskSelection } from './filters';
import { mayCloseTask, mayEditTask, taskVisible } from './policy';
import { taskAssignees, tasks } from './tables';

/** Given the one project that all of a list's tasks are in, its label is looked up once. */
const taskIn = (viewer: Viewer, projectId?: string): SQL<Task> =>
  json({
    ...columns(tasks, 'id', 'project_id', 'title', 'description', 'priority', 'due_date', 'status'),
    ...columns(tasks, 'client_visible', 'created_by', 'created_at', 'closed_at', 'version'),
    project: projectLabel(viewer, projectId ?? tasks.project_id),
    assignees: people(viewer, taskAssignees, eq(taskAssignees.task_id, tasks.id)),
    reply_count: tasks.reply_count,
    can: json({
      edit: mayEditTask(viewer),
      close: all(sql`${tasks.status} = 'open'`, mayCloseTask(viewer)),
      reopen: all(sql`${tasks.status} = 'closed'`, mayCloseTask(viewer)),
      reply: bool(true),
    }),
  });

export const taskView = perRole((viewer) => taskIn(viewer));

export const taskPage = perRole((viewer, query: TaskFilters & PageQuery): SQL<KeyedItems<Task>> => {
  const urgency = [tasks.sort_day, tasks.sort_rank, tasks.created_at, tasks.id];
  const order = { by: query.status ? urgency : [tasks.status, ...urgency] };
  const { candidates, ways } = taskSelection(viewer, query);
  // One project's tasks are in order already.
  const where = query.project_id
    ? all(taskVisible(viewer), taskFilter(viewer, query))
    : onPage(tasks, ways, order, query, candidates);
  return keyedItems({ select: taskIn(viewer, query.project_id), from: tasks, where, order }, query);
});
