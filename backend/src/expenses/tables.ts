import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, dinars, primaryId } from '../core/database/columns';
import { decisionColumns, undecided } from '../decisions/tables';
import { projectId } from '../projects/tables';
import { userId } from '../users/tables';

export const expenses = pgTable(
  'expenses',
  {
    id: primaryId(),
    project_id: projectId(),
    amount: dinars().notNull(),
    category: text().notNull(),
    vendor: text().notNull().default(''),
    spent_on: date().notNull(),
    notes: text().notNull().default(''),
    ...decisionColumns,
    version: integer().notNull().default(1),
    created_by: userId().notNull(),
    created_at: createdAt(),
  },
  (table) => [
    index('expenses_in_order').on(table.spent_on, table.created_at, table.id, table.status),
    index('expenses_by_project').on(
      table.project_id,
      table.status,
      table.amount,
      table.spent_on,
      table.created_at,
      table.id,
    ),
    index('expenses_by_creator').on(
      table.created_by,
      table.spent_on,
      table.created_at,
      table.id,
      table.status,
    ),
    index('expenses_awaiting').on(table.created_at, table.id).where(undecided),
    check('expenses_above_zero', sql`amount > 0`),
  ],
);
