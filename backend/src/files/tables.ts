import { ownerTypes } from '@diwan/contract/files';
import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../core/database/columns';
import { projectId } from '../projects/tables';
import { userId } from '../users/tables';

export const ownerType = pgEnum('owner_type', ownerTypes);

export const files = pgTable(
  'files',
  {
    id: primaryId(),
    owner_type: ownerType().notNull(),
    /** Null in the company library, and for an attachment that no record has claimed yet. */
    owner_id: uuid(),
    /** Triggers keep this equal to the owner record's project. */
    project_id: projectId(),
    name: text().notNull(),
    mime: text().notNull(),
    size_bytes: integer().notNull(),
    storage_key: text().notNull(),
    has_thumbnail: boolean().notNull().default(false),
    uploaded_by: userId().notNull(),
    created_at: createdAt(),
  },
  (table) => [
    index('files_in_order').on(table.created_at, table.id),
    index('files_by_owner').on(table.owner_id),
    index('files_by_project').on(table.project_id, table.created_at, table.id),
  ],
);
