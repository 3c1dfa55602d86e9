import type { PageQuery } from '@diwan/contract/paging';
import type { Task, TaskFilters } from '@diwan/contract/tasks';
import { eq, sql, type SQL } from 'drizzle-orm';
import { all, bool, columns, json } from '../core/database/json';
import { keyedItems, onPage, type KeyedItems } from '../core/database/paging';
import { perRole } from '../core/database/templates';
import { projectLabel } from '../projects/labels';
import { people } from '../users/views';
import { taskFilter, taskSelection } from './filters';
import { mayCloseTask, mayEditTask, taskVisible } from './policy';
import { taskAssignees, tasks } from './tables';

export const taskView = perRole((viewer): SQL<Task> =>
  json({
    ...columns(tasks, 'id', 'project_id', 'title', 'description', 'priority', 'due_date', 'status'),
    ...columns(tasks, 'client_visible', 'created_by', 'created_at', 'closed_at', 'version'),
    project: projectLabel(viewer, tasks.project_id),
    assignees: people(viewer, taskAssignees, eq(taskAssignees.task_id, tasks.id)),
    reply_count: tasks.reply_count,
    can: json({
      edit: mayEditTask(viewer),
      close: all(sql`${tasks.status} = 'open'`, mayCloseTask(viewer)),
      reopen: all(sql`${tasks.status} = 'closed'`, mayCloseTask(viewer)),
      reply: bool(true),
    }),
  }),
);

export const taskPage = perRole((viewer, query: TaskFilters & PageQuery): SQL<KeyedItems<Task>> => {
  const urgency = [tasks.sort_day, tasks.sort_rank, tasks.created_at, tasks.id];
  const order = { by: query.status ? urgency : [tasks.status, ...urgency] };
  const { candidates, ways } = taskSelection(viewer, query);
  // One project's tasks are in order already.
  const where = query.project_id
    ? all(taskVisible(viewer), taskFilter(viewer, query))
    : onPage(tasks, ways, order, query, candidates);
  return keyedItems({ select: taskView(viewer), from: tasks, where, order }, query);
});
