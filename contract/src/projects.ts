import * as z from 'zod';
import { amount, money } from './amounts';
import { day, id, ids, line, search, version } from './fields';
import { limits } from './limits';
import { abilities, person } from './mentions';
import { pageOf, pageQuery } from './paging';
import { problem } from './problems';
import type { Routes } from './route';
import { role } from './users';
import type { Wording } from './wording';

export const projectStatuses = ['active', 'planned', 'on_hold', 'completed', 'cancelled'] as const;
const projectStatus = z.enum(projectStatuses);
export type ProjectStatus = z.infer<typeof projectStatus>;

/** A client's copy has no money fields. */
export const project = z.object({
  id: z.string(),
  name: z.string(),
  status: projectStatus,
  budget: money.optional(),
  spent: money.optional(),
  remaining: money.optional(),
  pending: money.optional(),
  start_date: z.string().nullable(),
  end_date: z.string().nullable(),
  members: z.array(person.extend({ role: role.optional() })),
  task_counts: z.object({ open: z.number(), overdue: z.number(), closed: z.number() }),
  created_by: z.string(),
  created_at: z.string(),
  version: z.number(),
  can: abilities('edit', 'add_task', 'add_expense', 'add_meeting', 'add_file'),
});
export type Project = z.infer<typeof project>;

const projectFields = z.object({
  name: line(limits.projectName),
  budget: amount('0.000'),
  status: projectStatus.optional(),
  start_date: day.nullish(),
  end_date: day.nullish(),
  member_ids: ids(limits.people).optional(),
});

export const endsBeforeStart: Wording = {
  en: 'The end date cannot be before the start date.',
  ar: 'لا يمكن أن يسبق تاريخ الانتهاء تاريخ البدء.',
};

export const datesInOrder = (dates: {
  start_date?: string | null;
  end_date?: string | null;
}): boolean => !dates.start_date || !dates.end_date || dates.start_date <= dates.end_date;

export const newProject = projectFields
  .extend({ id: id.optional() })
  .refine(datesInOrder, { path: ['end_date'], ...problem(endsBeforeStart) });
export type NewProject = z.output<typeof newProject>;

const projectChanges = projectFields.partial().extend({ version });
export type ProjectChanges = z.output<typeof projectChanges>;

/** The device's date decides what counts as overdue. */
const asOfToday = z.object({ today: day.optional() });

const projectQuery = pageQuery.extend({
  ...asOfToday.shape,
  status: projectStatus.optional(),
  q: search.optional(),
});
export type ProjectQuery = z.output<typeof projectQuery>;

export const projectRoutes = {
  list: {
    method: 'GET',
    path: '/projects',
    summary: 'List projects by status, newest first within each',
    query: projectQuery,
    response: pageOf(project),
  },
  read: {
    method: 'GET',
    path: '/projects/:id',
    summary: 'Read a project',
    query: asOfToday,
    response: project,
  },
  create: {
    method: 'POST',
    path: '/projects',
    summary: 'Create a project',
    status: 201,
    query: asOfToday,
    body: newProject,
    response: project,
  },
  update: {
    method: 'PATCH',
    path: '/projects/:id',
    summary: 'Edit a project',
    query: asOfToday,
    body: projectChanges,
    response: project,
  },
  workload: {
    method: 'GET',
    path: '/projects/:id/workload',
    summary: "List the project's open tasks that each member would leave if removed",
    response: z.object({
      members: z.array(z.object({ id: z.string(), task_ids: z.array(z.string()) })),
    }),
  },
  addMember: {
    method: 'POST',
    path: '/projects/:id/members',
    summary: 'Add one person to a project',
    query: asOfToday,
    body: z.object({ user_id: id }),
    response: project,
  },
} as const satisfies Routes;
