import { date, index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, dinars, primaryId } from '../core/database/columns';
import { userId } from '../users/tables';

export const conditionType = pgEnum('asset_condition', [
  'new',
  'good',
  'fair',
  'broken',
  'disposed',
]);

export const assets = pgTable(
  'assets',
  {
    id: primaryId(),
    name: text().notNull(),
    category: text().notNull(),
    tag: text().notNull().unique(),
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
