import type { StoredFile } from '@diwan/contract/files';
import type { Page, PageQuery } from '@diwan/contract/paging';
import contentDisposition from 'content-disposition';
import { eq, not, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { Context } from '../core/context';
import { all, columns, json, when } from '../core/database/json';
import { readPage, readRecord, type Order } from '../core/database/paging';
import { notFound } from '../core/refusal';
import { isManager } from '../core/viewer';
import type { FileStorage, Version } from '../gateways/storage';
import { pictureTypes } from './pictures';
import { fileVisible, unclaimed, withinReach } from './policy';
import { files } from './tables';
import { fileView } from './views';

const order: Order = { by: [files.created_at, files.id], descending: true };

export function listFiles(
  { db, viewer }: Context,
  query: PageQuery & { project_id?: string },
): Promise<Page<StoredFile>> {
  const inProject = when(query.project_id, (id) => eq(files.project_id, id));
  // Sorted first, so that visibility is judged only until the page is full.
  const nearby = sql`(select * from ${files} where ${withinReach(viewer)} order by created_at desc, id desc) files`;
  const from = isManager(viewer) ? files : nearby;
  const where = all(inProject, not(unclaimed), fileVisible(viewer));
  return readPage(db, { select: fileView, from, where, order }, query);
}

export const readFile = ({ db, viewer }: Context, id: string): Promise<StoredFile> =>
  readRecord(db, { select: fileView, from: files, visible: fileVisible(viewer), id });

/** Always as a download that a browser will neither sniff nor run, whatever it holds. */
export async function sendFile(
  { db, viewer }: Context,
  storage: FileStorage,
  { id, reply, wanted }: { id: string; reply: FastifyReply; wanted: Version },
): Promise<FastifyReply> {
  const select = json(columns(files, 'name', 'mime', 'storage_key', 'has_thumbnail'));
  const file = await readRecord(db, { select, from: files, visible: fileVisible(viewer), id });
  if (wanted !== 'content' && !file.has_thumbnail) throw notFound();
  const ownPicture = wanted === 'picture' && !(await storage.has(file.storage_key, wanted));
  const version = ownPicture ? 'content' : wanted;
  const { stream, size } = await storage.read(file.storage_key, version);
  return reply
    .headers({
      'content-type': version === 'content' ? file.mime : pictureTypes[version],
      'content-length': size,
      'content-disposition': contentDisposition(version === 'content' ? file.name : undefined),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    })
    .send(stream);
}
