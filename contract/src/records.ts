import * as z from 'zod';

export const recordKind = z.enum([
  'project',
  'task',
  'meeting',
  'expense',
  'asset',
  'payment_link',
  'file',
  'user',
  'notification',
]);
export type RecordKind = z.infer<typeof recordKind>;
