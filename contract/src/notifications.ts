import * as z from 'zod';
import { pageOf, pageQuery } from './paging';
import type { RecordKind } from './records';
import type { Routes } from './route';

/** The kind of record that each alert's `record_id` names. */
export const alertKinds = {
  task_new: 'task',
  task_reply: 'task',
  task_status: 'task',
  item_new: 'meeting',
  minutes: 'meeting',
  expense_new: 'expense',
  expense_decided: 'expense',
  payment_paid: 'payment_link',
} as const satisfies Record<string, RecordKind>;

export type AlertType = keyof typeof alertKinds;
export const alertType = z.enum(Object.keys(alertKinds) as [AlertType, ...AlertType[]]);

export const notification = z.object({
  id: z.string(),
  user_id: z.string(),
  type: alertType,
  record_id: z.string(),
  /** A whole sentence in the reader's language. */
  title: z.string(),
  read: z.boolean(),
  created_at: z.string(),
});
export type Notification = z.infer<typeof notification>;

export const notificationRoutes = {
  list: {
    method: 'GET',
    path: '/notifications',
    summary: 'List my alerts, newest first',
    query: pageQuery,
    response: pageOf(notification).extend({ unread: z.number() }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark an alert as read',
    response: notification,
  },
  markAllRead: {
    method: 'POST',
    path: '/notifications/read-all',
    summary: 'Mark all my alerts as read',
    response: z.object({ unread: z.number() }),
  },
} as const satisfies Routes;
