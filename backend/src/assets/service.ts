import type { Asset, AssetChanges, NewAsset } from '@diwan/contract/assets';
import { eq, ne } from 'drizzle-orm';
import type { Context } from '../core/context';
import { createOnce } from '../core/create-once';
import { violates } from '../core/database/failures';
import { all, exists } from '../core/database/json';
import { readRecord } from '../core/database/paging';
import { invalidField, permit } from '../core/refusal';
import { announce } from '../core/signals';
import { attach, replaceAttachments, type Owner } from '../files/attachments';
import { users } from '../users/tables';
import { assetVisible, mayKeepAssets } from './policy';
import { assets, tagOnce } from './tables';
import { assetView } from './views';

export const readAsset = ({ db, viewer }: Context, id: string): Promise<Asset> =>
  readRecord(db, { select: assetView(viewer), from: assets, visible: assetVisible(viewer), id });

const asOwner = (id: string): Owner => ({ owner_type: 'asset', owner_id: id, project_id: null });

function explainRepeatedTag(error: unknown): never {
  if (!violates(error, tagOnce)) throw error;
  throw invalidField('tag', {
    en: 'Another asset already has this serial or tag.',
    ar: 'يوجد أصل آخر بهذا الرقم التسلسلي أو الرمز.',
  });
}

async function checkHolder({ db }: Context, id: string | null | undefined): Promise<void> {
  if (!id) return;
  const employee = all(eq(users.id, id), eq(users.active, true), ne(users.role, 'client'));
  if (await db.read(exists(users, employee))) return;
  throw invalidField('holder_id', {
    en: 'The holder must be an active employee.',
    ar: 'يجب أن تكون العهدة لدى موظف نشط.',
  });
}

export function createAsset(context: Context, { file_ids, ...fields }: NewAsset): Promise<Asset> {
  const { db, viewer } = context;
  permit(mayKeepAssets(viewer));
  return createOnce(context, {
    id: fields.id,
    table: assets,
    creator: assets.created_by,
    async write(id) {
      await checkHolder(context, fields.holder_id);
      await db.orm
        .insert(assets)
        .values({ ...fields, id, created_by: viewer.id })
        .catch(explainRepeatedTag);
      await attach(context, asOwner(id), file_ids);
      announce(context, 'asset', id);
    },
    read: (id) => readAsset(context, id),
  });
}

export function updateAsset(context: Context, id: string, changes: AssetChanges): Promise<Asset> {
  const { db } = context;
  const { file_ids, ...fields } = changes;
  return db.transaction(async () => {
    const before = await readAsset(context, id);
    permit(before.can.edit);
    // A holder who has since been deactivated never blocks an edit.
    if (fields.holder_id !== before.holder_id) await checkHolder(context, fields.holder_id);
    await db.orm
      .update(assets)
      .set({ name: assets.name, ...fields })
      .where(eq(assets.id, id))
      .catch(explainRepeatedTag);
    await replaceAttachments(context, asOwner(id), file_ids);
    announce(context, 'asset', id);
    return readAsset(context, id);
  });
}
