import type { OwnerType, StoredFile } from '@diwan/contract/files';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import { all, bool, columns, json, literal, many } from '../core/database/json';
import { files } from './tables';

export const fileView: SQL<StoredFile> = json({
  ...columns(files, 'id', 'owner_type', 'owner_id', 'project_id', 'name', 'mime', 'size_bytes'),
  ...columns(files, 'has_thumbnail', 'uploaded_by', 'created_at'),
  can: json({ download: bool(true) }),
});

/** Whoever sees a record sees its files. */
export const attachmentsOf = (type: OwnerType, ownerId: Column): SQL<StoredFile[]> =>
  many(
    fileView,
    files,
    all(eq(files.owner_id, ownerId), eq(files.owner_type, literal(type))),
    sql`order by ${files.created_at}, ${files.id}`,
  );
