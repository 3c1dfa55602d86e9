import { conditions } from '@diwan/contract/assets';
import { date, index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, dinars, primaryId, searchKey } from '../core/database/columns';
import { userId } from '../users/tables';

export const conditionType = pgEnum('asset_condition', conditions);

export const tagOnce = 'assets_tag_once';

export const assets = pgTable(
  'assets',
  {
    id: primaryId(),
    name: text().notNull(),
    category: text().notNull(),
    tag: text().notNull(),
    /** A tag in another case, or in Arabic digits, is the same tag. */
    tag_key: searchKey('tag').notNull().unique(tagOnce),
    purchase_date: date().notNull(),
    cost: dinars().notNull(),
    holder_id: userId(),
    location: text().notNull().default(''),
    condition: conditionType().notNull(),
    created_by: userId().notNull(),
    created_at: createdAt(),
  },
  (table) => [index('assets_in_order').on(table.created_at, table.id)],
);
