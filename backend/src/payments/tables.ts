import { index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, dinars, instant, primaryId } from '../core/database/columns';
import { projectId } from '../projects/tables';
import { userId } from '../users/tables';

export const linkStatusType = pgEnum('link_status', [
  'active',
  'paid',
  'expired',
  'cancelled',
  'failed',
]);
export const paymentMethodType = pgEnum('payment_method', ['knet', 'card']);

export const paymentLinks = pgTable(
  'payment_links',
  {
    id: primaryId(),
    amount: dinars().notNull(),
    description: text().notNull(),
    project_id: projectId(),
    customer_name: text().notNull(),
    customer_mobile: text(),
    provider_ref: text().notNull(),
    url: text().notNull(),
    status: linkStatusType().notNull().default('active'),
    expires_at: instant().notNull(),
    paid_at: instant(),
    method: paymentMethodType(),
    created_by: userId().notNull(),
    created_at: createdAt(),
  },
  (table) => [
    index('payment_links_in_order').on(table.created_at, table.id),
    index('payment_links_by_project').on(table.project_id),
  ],
);
