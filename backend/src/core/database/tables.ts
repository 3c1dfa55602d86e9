import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

export const installation = pgTable('installation', {
  singleton: boolean().primaryKey().default(true),
  mode: text({ enum: ['demo', 'production'] }).notNull(),
});
