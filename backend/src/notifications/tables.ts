import { alertType, type AlertType } from '@diwan/contract/notifications';
import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, dinars, primaryId } from '../core/database/columns';
import { userId } from '../users/tables';

export const alertTypeType = pgEnum('alert_type', alertType.options as [AlertType, ...AlertType[]]);

export type Outcome = 'closed' | 'reopened' | 'approved' | 'rejected';

/** The title is put together when it is read, in the reader's language of that moment. */
export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    user_id: userId().notNull(),
    type: alertTypeType().notNull(),
    record_id: uuid().notNull(),
    actor: text().notNull(),
    subject: text().notNull(),
    amount: dinars(),
    outcome: text().$type<Outcome>(),
    read: boolean().notNull().default(false),
    created_at: createdAt(),
  },
  (table) => [
    index('notifications_by_user').on(table.user_id, table.created_at, table.id),
    index('notifications_unread')
      .on(table.user_id)
      .where(sql`not read`),
  ],
);
