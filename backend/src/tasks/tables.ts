import type { TaskEvent } from '@diwan/contract/responses';
import { priorities, taskStatuses } from '@diwan/contract/tasks';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId, searchKey, type IdColumn } from '../core/database/columns';
import { projectId } from '../projects/tables';
import { userId } from '../users/tables';

export const priorityType = pgEnum('priority', priorities);
export const taskStatusType = pgEnum('task_status', taskStatuses);

/** Sorts after every real due date. */
export const noDueDate = sql.raw(`date '9999-12-31'`);

export const tasks = pgTable(
  'tasks',
  {
    id: primaryId(),
    project_id: projectId(),
    title: text().notNull(),
    search: searchKey('title'),
    description: text().notNull().default(''),
    priority: priorityType().notNull().default('normal'),
    due_date: date(),
    status: taskStatusType().notNull().default('open'),
    client_visible: boolean().notNull().default(false),
    version: integer().notNull().default(1),
    created_by: userId().notNull(),
    created_at: createdAt(),
    closed_at: instant(),
    // A trigger keeps this, so that a list costs the same however long its threads are.
    reply_count: integer().notNull().default(0),
    // Two ascending keys give open tasks by due date and priority, and closed ones newest first.
    sort_day: date().generatedAlwaysAs(
      sql`coalesce(case when closed_at is null then due_date end, ${noDueDate})`,
    ),
    sort_rank: bigint({ mode: 'number' }).generatedAlwaysAs(
      sql`coalesce(extract(epoch from timestamptz 'epoch' - closed_at) * 1000, case priority when 'high' then 0 when 'normal' then 1 else 2 end)`,
    ),
  },
  (table) => [
    // These two hold all that a list filters and sorts by, so a page is chosen without the table.
    index('tasks_in_order').on(
      table.status,
      table.sort_day,
      table.sort_rank,
      table.created_at,
      table.id,
      table.search,
    ),
    index('tasks_by_project').on(
      table.project_id,
      table.status,
      table.sort_day,
      table.sort_rank,
      table.created_at,
      table.id,
      table.client_visible,
      table.search,
    ),
    index('tasks_by_text').using('gin', table.search.op('gin_trgm_ops')),
    index('tasks_by_letters').using('gin', sql`letter_runs(${table.search})`),
    check('tasks_closed_with_time', sql`(status = 'closed') = (closed_at is not null)`),
    check('tasks_shared_in_project', sql`project_id is not null or not client_visible`),
  ],
);

const taskId = (): IdColumn => uuid().references(() => tasks.id);

export const taskAssignees = pgTable(
  'task_assignees',
  {
    task_id: taskId().notNull(),
    user_id: userId().notNull(),
    // Triggers copy these from the task, so that a person's tasks are one index range, in order.
    project_id: uuid(),
    status: taskStatusType(),
    sort_day: date(),
    sort_rank: bigint({ mode: 'number' }),
    created_at: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.task_id, table.user_id] }),
    index('task_assignees_in_order').on(
      table.user_id,
      table.status,
      table.sort_day,
      table.sort_rank,
      table.created_at,
      table.task_id,
      table.project_id,
    ),
  ],
);

// Triggers keep these two, so that the team's figures cost the same however many tasks are open.

export const workloads = pgTable('workloads', {
  user_id: userId().primaryKey(),
  open_tasks: integer().notNull(),
});

export const deadlines = pgTable('deadlines', {
  due_date: date().primaryKey(),
  open_tasks: integer().notNull(),
});

export const taskResponses = pgTable(
  'task_responses',
  {
    id: primaryId(),
    task_id: taskId().notNull(),
    author_id: userId().notNull(),
    body: text().notNull().default(''),
    /** Null for a reply. */
    event: jsonb().$type<TaskEvent>(),
    created_at: createdAt(),
  },
  (table) => [index('task_responses_by_task').on(table.task_id, table.created_at, table.id)],
);
