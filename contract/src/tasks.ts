import * as z from 'zod';
import { day, flag, id, ids, line, longText, search, version } from './fields';
import { limits } from './limits';
import { abilities, person, projectLabel } from './mentions';
import { pageOf, pageQuery } from './paging';
import type { Routes } from './route';

/** Most urgent first, which is the order that lists use. */
export const priorities = ['high', 'normal', 'low'] as const;
const priority = z.enum(priorities);

export const taskStatuses = ['open', 'closed'] as const;
const taskStatus = z.enum(taskStatuses);
export type TaskStatus = z.infer<typeof taskStatus>;

export const task = z.object({
  id: z.string(),
  project_id: z.string().nullable(),
  project: projectLabel.nullable(),
  title: z.string(),
  description: z.string(),
  priority,
  due_date: z.string().nullable(),
  status: taskStatus,
  client_visible: z.boolean(),
  assignees: z.array(person),
  reply_count: z.number(),
  created_by: z.string(),
  created_at: z.string(),
  closed_at: z.string().nullable(),
  version: z.number(),
  can: abilities('edit', 'close', 'reopen', 'reply'),
});
export type Task = z.infer<typeof task>;

const taskFields = z.object({
  title: line(),
  assignee_ids: ids(limits.people).min(1),
  project_id: id.nullish(),
  description: longText.optional(),
  due_date: day.nullish(),
  priority: priority.optional(),
  client_visible: z.boolean().optional(),
});

export const newTask = taskFields.extend({ id: id.optional() });
export type NewTask = z.output<typeof newTask>;

const taskChanges = taskFields.partial().extend({ version });
export type TaskChanges = z.output<typeof taskChanges>;

const taskFilters = z
  .object({
    status: taskStatus,
    mine: flag,
    assignee_id: id,
    project_id: id,
    due_from: day,
    due_before: day,
    undated: flag,
    q: search,
  })
  .partial();
export type TaskFilters = z.output<typeof taskFilters>;

export const taskRoutes = {
  list: {
    method: 'GET',
    path: '/tasks',
    summary: 'List tasks: open ones by urgency, then closed ones newest first',
    query: pageQuery.extend(taskFilters.shape),
    response: pageOf(task),
  },
  read: { method: 'GET', path: '/tasks/:id', summary: 'Read a task', response: task },
  create: {
    method: 'POST',
    path: '/tasks',
    summary: 'Create and assign a task',
    status: 201,
    body: newTask,
    response: task,
  },
  update: {
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Edit or reassign a task',
    body: taskChanges,
    response: task,
  },
  close: { method: 'POST', path: '/tasks/:id/close', summary: 'Close a task', response: task },
  reopen: { method: 'POST', path: '/tasks/:id/reopen', summary: 'Reopen a task', response: task },
} as const satisfies Routes;
