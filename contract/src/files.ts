import * as z from 'zod';
import { id, ids, line } from './fields';
import { limits } from './limits';
import { abilities } from './mentions';
import { pageOf, pageQuery } from './paging';
import type { Routes } from './route';
import type { Wording } from './wording';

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

const LONGEST_NAME = 255;

/** The multipart fields of an upload, which come before its `file`. */
export const uploadFields = z.object({
  id: id.optional(),
  owner_type: z.enum(ownerTypes),
  owner_id: id.optional(),
  project_id: id.optional(),
  /** Defaults to the part's own file name. */
  name: line(LONGEST_NAME),
});
export type UploadFields = z.output<typeof uploadFields>;

/** Where an upload goes. An attachment without `owner_id` waits for a record to claim it. */
export type Destination = Pick<UploadFields, 'owner_type' | 'owner_id'>;

export const fileTooLarge: Wording = {
  en: 'File too large (max 25 MB)',
  ar: 'الملف كبير جدًا (الحد الأقصى 25 ميغابايت)',
};

export const tooManyFiles: Wording = {
  en: `Attach at most ${limits.attachments} files.`,
  ar: `يمكن إرفاق ${limits.attachments} ملفات كحد أقصى.`,
};

export const fileRoutes = {
  list: {
    method: 'GET',
    path: '/files',
    summary: 'List files, newest first',
    query: pageQuery.extend({ project_id: id.optional() }),
    response: pageOf(storedFile),
  },
  upload: {
    method: 'POST',
    path: '/files',
    summary: 'Upload a file (multipart: owner_type, owner_id?, project_id?, id?, name?, then file)',
    status: 201,
    response: storedFile,
  },
  read: {
    method: 'GET',
    path: '/files/:id',
    summary: 'Read a file’s record',
    response: storedFile,
  },
  content: { method: 'GET', path: '/files/:id/content', summary: 'Download a file' },
  thumbnail: { method: 'GET', path: '/files/:id/thumbnail', summary: 'A small, upright picture' },
  picture: {
    method: 'GET',
    path: '/files/:id/picture',
    summary: 'An image in a format that every device shows',
  },
} as const satisfies Routes;
