import * as z from 'zod';
import { money } from './amounts';
import { approval } from './approvals';
import { dueGroups } from './dates';
import { day } from './fields';
import type { Routes } from './route';
import { task } from './tasks';

export const dashboard = z.object({
  counts: z.object({
    active_projects: z.number(),
    open_tasks: z.number(),
    overdue_tasks: z.number(),
    awaiting_approval: z.number(),
  }),
  /** How many of my open tasks fall in each group. */
  groups: z.record(z.enum(dueGroups), z.number()),
  tasks: z.array(task),
  /** Continues `tasks` in `GET /tasks?mine=true&status=open`. */
  tasks_cursor: z.string().nullable(),
  approvals: z.array(approval),
  budgets: z.array(
    z.object({ project_id: z.string(), name: z.string(), budget: money, spent: money }),
  ),
  /** Only for managers. */
  team: z
    .object({
      overdue_tasks: z.number(),
      people: z.array(
        z.object({ id: z.string(), name: z.string(), open: z.number(), overdue: z.number() }),
      ),
    })
    .optional(),
});
export type Dashboard = z.infer<typeof dashboard>;

export const dashboardRoutes = {
  read: {
    method: 'GET',
    path: '/dashboard',
    summary: 'Read my counts, pending tasks, approvals and top budgets',
    query: z.object({ today: day.optional() }),
    response: dashboard,
  },
} as const satisfies Routes;
