import * as z from 'zod';
import { hasInk, id, longText } from './fields';
import { fileIds, storedFile } from './files';
import { person } from './mentions';
import { pageOf, pageQuery } from './paging';
import { problem } from './problems';
import type { Routes } from './route';

/** What a quiet line of the thread records. */
const taskEvent = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['closed', 'reopened']) }),
  z.object({ type: z.literal('reassigned'), assignees: z.array(person) }),
  z.object({ type: z.literal('rescheduled'), due_date: z.string().nullable() }),
]);
export type TaskEvent = z.infer<typeof taskEvent>;

export const taskResponse = z.object({
  id: z.string(),
  task_id: z.string(),
  kind: z.enum(['reply', 'event']),
  body: z.string(),
  event: taskEvent.nullable(),
  files: z.array(storedFile),
  author_id: z.string(),
  author: person,
  created_at: z.string(),
});
export type TaskResponse = z.infer<typeof taskResponse>;

export const newReply = z
  .object({ id: id.optional(), body: longText.optional(), file_ids: fileIds.optional() })
  .refine((reply) => hasInk(reply.body ?? '') || Boolean(reply.file_ids?.length), {
    path: ['body'],
    ...problem({ en: 'Write a reply or attach a file.', ar: 'اكتب ردًا أو أرفق ملفًا.' }),
  });
export type NewReply = z.output<typeof newReply>;

export const responseRoutes = {
  list: {
    method: 'GET',
    path: '/tasks/:id/responses',
    summary: "Read a task's thread, newest first",
    query: pageQuery,
    response: pageOf(taskResponse),
  },
  create: {
    method: 'POST',
    path: '/tasks/:id/responses',
    summary: 'Reply to a task',
    status: 201,
    body: newReply,
    response: taskResponse,
  },
} as const satisfies Routes;
