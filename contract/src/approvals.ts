import * as z from 'zod';
import { expense } from './expenses';
import { meetingItem } from './meeting-items';
import { pageOf, pageQuery } from './paging';
import type { Routes } from './route';

export const approvalKinds = ['meeting_item', 'expense'] as const;
export type ApprovalKind = (typeof approvalKinds)[number];

export const approval = z.discriminatedUnion('kind', [
  meetingItem.extend({ kind: z.literal('meeting_item') }),
  expense.extend({ kind: z.literal('expense') }),
]);
export type Approval = z.infer<typeof approval>;

export const approvalRoutes = {
  list: {
    method: 'GET',
    path: '/approvals',
    summary: 'List all that I may decide, oldest first',
    query: pageQuery.extend({ kind: z.enum(approvalKinds).optional() }),
    response: pageOf(approval),
  },
} as const satisfies Routes;
