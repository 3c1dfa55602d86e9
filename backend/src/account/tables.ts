import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../core/database/columns';
import { userId } from '../users/tables';

/** Kept for unknown addresses too, so that they meet the same limit as invited ones. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: primaryId(),
    email: text().notNull(),
    code_hash: text().notNull(),
    wrong_tries: integer().notNull().default(0),
    used: boolean().notNull().default(false),
    created_at: createdAt(),
  },
  (table) => [index('sign_in_codes_by_email').on(table.email, table.created_at)],
);

export const sessions = pgTable(
  'sessions',
  {
    token_hash: text().primaryKey(),
    user_id: userId().notNull(),
    last_used_at: createdAt(),
  },
  (table) => [index('sessions_by_user').on(table.user_id)],
);

export const devices = pgTable('devices', {
  id: primaryId(),
  user_id: userId().notNull(),
  push_token: text().notNull().unique(),
  platform: text().notNull(),
  updated_at: createdAt(),
});
