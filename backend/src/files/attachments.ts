import type { OwnerType } from '@diwan/contract/files';
import { eq, not, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { all, among, either } from '../core/database/json';
import { invalidField } from '../core/refusal';
import { unclaimed } from './policy';
import { files } from './tables';

export interface Owner {
  owner_type: OwnerType;
  owner_id: string;
  project_id: string | null;
}

const ownedBy = ({ owner_type, owner_id }: Owner): SQL =>
  all(eq(files.owner_type, owner_type), eq(files.owner_id, owner_id));

/** Gives a record the caller's own unclaimed uploads. Files that it already has may be named too. */
export async function attach(
  { db, viewer }: Context,
  owner: Owner,
  ids: string[] = [],
): Promise<void> {
  if (ids.length === 0) return;
  const claimable = either(all(unclaimed, eq(files.uploaded_by, viewer.id)), ownedBy(owner));
  const claimed = await db.orm
    .update(files)
    .set(owner)
    .where(all(among(files.id, ids), claimable))
    .returning({ id: files.id });
  if (claimed.length < ids.length) {
    throw invalidField('file_ids', {
      en: 'An attachment is no longer available. Attach it again.',
      ar: 'أحد المرفقات لم يعد متاحًا. أرفقه مرة أخرى.',
    });
  }
}

/** Makes `ids` the record's whole set of files; those left out become unclaimed. */
export async function replaceAttachments(
  context: Context,
  owner: Owner,
  ids?: string[],
): Promise<void> {
  if (ids === undefined) return;
  await context.db.orm
    .update(files)
    .set({ owner_id: null, project_id: null })
    .where(all(ownedBy(owner), not(among(files.id, ids))));
  await attach(context, owner, ids);
}
