import * as z from 'zod';
import { id, ids } from './fields';
import { limits } from './limits';
import { abilities } from './mentions';
import { pageOf, pageQuery } from './paging';
import type { Routes } from './route';

export const ownerTypes = [
  'project',
  'task_response',
  'expense',
  'asset',
  'meeting',
  'none',
] as const;
export type OwnerType = (typeof ownerTypes)[number];

export const storedFile = z.object({
  id: z.string(),
  owner_type: z.enum(ownerTypes),
  owner_id: z.string().nullable(),
  project_id: z.string().nullable(),
  name: z.string(),
  mime: z.string(),
  size_bytes: z.number(),
  has_thumbnail: z.boolean(),
  uploaded_by: z.string(),
  created_at: z.string(),
  can: abilities('download'),
});
export type StoredFile = z.infer<typeof storedFile>;

/** Uploaded attachments for a record to claim. */
export const fileIds = ids(limits.attachments);

export const fileRoutes = {
  list: {
    method: 'GET',
    path: '/files',
    summary: 'List files, newest first',
    query: pageQuery.extend({ project_id: id.optional() }),
    response: pageOf(storedFile),
  },
} as const satisfies Routes;
