import type { StoredFile } from '@diwan/contract/files';
import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../core/context';
import { createOnce } from '../core/create-once';
import { one } from '../core/database/json';
import { announce } from '../core/signals';
import type { FileStorage } from '../gateways/storage';
import { taskResponses } from '../tasks/tables';
import { allowedType } from './content-type';
import { receiveUpload } from './multipart';
import { drawPictures } from './pictures';
import { placementOf, requireRoom, type Placement } from './placement';
import { readFile } from './reading';
import { unusedFolderJob } from './sweep';
import { files } from './tables';

/** Checks a staged file, draws its pictures and keeps it. Answers those columns of its row. */
export async function shelve(
  storage: FileStorage,
  storage_key: string,
  name: string,
): Promise<{ storage_key: string; mime: string; has_thumbnail: boolean }> {
  const path = storage.stagedPath(storage_key);
  const mime = await allowedType(path, name);
  const pictures = mime.startsWith('image/') ? await drawPictures(path) : undefined;
  if (pictures) await storage.stage(storage_key, 'thumbnail', pictures.thumbnail);
  if (pictures?.picture) await storage.stage(storage_key, 'picture', pictures.picture);
  await storage.keep(storage_key);
  return { storage_key, mime, has_thumbnail: pictures !== undefined };
}

async function announceUpload(context: Context, id: string, placement: Placement): Promise<void> {
  const { owner_type, owner_id } = placement;
  if (owner_id !== null || owner_type === 'none') announce(context, 'file', id);
  if (owner_id === null || owner_type !== 'task_response') return;
  const reply = eq(taskResponses.id, owner_id);
  const taskId = await context.db.read(one(taskResponses.task_id, taskResponses, reply));
  if (taskId) announce(context, 'task', taskId);
}

/** The bytes are safe on disk before the row is written, so no row ever points at nothing. */
export function upload(
  context: Context,
  storage: FileStorage,
  request: FastifyRequest,
): Promise<StoredFile> {
  const { db, jobs, viewer } = context;
  return storage.staging(async (key) => {
    const sent = await receiveUpload(request, (bytes) => storage.stage(key, 'content', bytes));
    const { name, size: size_bytes } = sent;
    await placementOf(context, sent);
    // A repeat, a late refusal or a crash leaves the folder without a row.
    await jobs.add(unusedFolderJob, { key }, dayjs().add(1, 'day').toDate());
    const stored = await shelve(storage, key, name);

    return createOnce(context, {
      id: sent.id,
      table: files,
      creator: files.uploaded_by,
      async write(id) {
        const placement = await placementOf(context, sent);
        await requireRoom(context, placement);
        await db.orm
          .insert(files)
          .values({ ...placement, ...stored, id, name, size_bytes, uploaded_by: viewer.id });
        await announceUpload(context, id, placement);
      },
      read: (id) => readFile(context, id),
    });
  });
}
