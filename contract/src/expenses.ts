import * as z from 'zod';
import { amount, money } from './amounts';
import { decision, decisionActions, decisionInput, decisionStatus } from './decisions';
import { day, id, line, longText, optionalLine, version } from './fields';
import { fileIds, storedFile } from './files';
import { abilities, person, projectLabel } from './mentions';
import { pageOf, pageQuery } from './paging';
import type { Routes } from './route';

export const expense = decision.extend({
  id: z.string(),
  project_id: z.string().nullable(),
  project: projectLabel.nullable(),
  amount: money,
  category: z.string(),
  vendor: z.string(),
  spent_on: z.string(),
  notes: z.string(),
  files: z.array(storedFile),
  /** What approving would leave of the project's budget; null once decided or without a project. */
  remaining_after: money.nullable(),
  created_by: z.string(),
  creator: person,
  created_at: z.string(),
  version: z.number(),
  can: abilities('edit', ...decisionActions),
});
export type Expense = z.infer<typeof expense>;

const expenseFields = z.object({
  amount: amount('0.001'),
  category: line(),
  spent_on: day,
  project_id: id.nullish(),
  vendor: optionalLine().optional(),
  notes: longText.optional(),
  file_ids: fileIds.optional(),
});

export const newExpense = expenseFields.extend({ id: id.optional() });
export type NewExpense = z.output<typeof newExpense>;

const expenseChanges = expenseFields.partial().extend({ version });
export type ExpenseChanges = z.output<typeof expenseChanges>;

const expenseQuery = pageQuery.extend({
  status: decisionStatus.optional(),
  project_id: id.optional(),
});
export type ExpenseQuery = z.output<typeof expenseQuery>;

const expenseDecision = decisionInput.extend({ version: version.optional() });
export type ExpenseDecision = z.output<typeof expenseDecision>;

const deciding = { method: 'POST', body: expenseDecision, response: expense } as const;

export const expenseRoutes = {
  list: {
    method: 'GET',
    path: '/expenses',
    summary: 'List expenses, newest first',
    query: expenseQuery,
    response: pageOf(expense),
  },
  read: { method: 'GET', path: '/expenses/:id', summary: 'Read an expense', response: expense },
  create: {
    method: 'POST',
    path: '/expenses',
    summary: 'Record an expense',
    status: 201,
    body: newExpense,
    response: expense,
  },
  update: {
    method: 'PATCH',
    path: '/expenses/:id',
    summary: 'Edit a pending or rejected expense',
    body: expenseChanges,
    response: expense,
  },
  approve: { ...deciding, path: '/expenses/:id/approve', summary: 'Approve an expense' },
  reject: { ...deciding, path: '/expenses/:id/reject', summary: 'Reject an expense' },
  reset: { ...deciding, path: '/expenses/:id/reset', summary: 'Make an expense pending again' },
} as const satisfies Routes;
