import { linkStatuses, paymentMethods } from '@diwan/contract/payment-links';
import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, dinars, instant, primaryId } from '../core/database/columns';
import { projectId } from '../projects/tables';
import { userId } from '../users/tables';

export const linkStatusType = pgEnum('link_status', linkStatuses);
export const paymentMethodType = pgEnum('payment_method', paymentMethods);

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
    /** What callbacks name: the id, unless an earlier try used that up at the provider. */
    order_no: text().notNull().unique(),
    url: text().notNull(),
    status: linkStatusType().notNull().default('active'),
    expires_at: instant().notNull(),
    paid_at: instant(),
    method: paymentMethodType(),
    sms_count: integer().notNull().default(0),
    /** When to ask the provider about it next; null once nothing more can happen. */
    check_at: instant(),
    /** When the provider was first seen to have closed it. */
    ended_at: instant(),
    created_by: userId().notNull(),
    created_at: createdAt(),
  },
  (table) => [
    index('payment_links_in_order').on(table.created_at, table.id),
    index('payment_links_by_project').on(table.project_id),
    index('payment_links_to_check')
      .on(table.check_at)
      .where(sql`check_at is not null`),
    index('payment_links_to_expire')
      .on(table.expires_at)
      .where(sql`status = 'active'`),
  ],
);

export type StoredLink = typeof paymentLinks.$inferSelect;
