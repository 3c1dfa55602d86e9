import { themes } from '@diwan/contract/account';
import type { AlertType } from '@diwan/contract/notifications';
import { roles } from '@diwan/contract/users';
import { locales } from '@diwan/contract/wording';
import { boolean, index, pgEnum, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { createdAt, primaryId, searchKey, type IdColumn } from '../core/database/columns';

export const roleType = pgEnum('role', roles);
export const localeType = pgEnum('locale', locales);
export const themeType = pgEnum('theme', themes);

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().notNull().unique(),
    name: text().notNull(),
    search: searchKey('name').notNull(),
    role: roleType().notNull(),
    active: boolean().notNull().default(true),
    locale: localeType().notNull().default('en'),
    theme: themeType().notNull().default('system'),
    muted_types: text().array().$type<AlertType[]>().notNull().default([]),
    invited_by: uuid().references((): AnyPgColumn => users.id),
    created_at: createdAt(),
  },
  (table) => [index('users_by_name').on(table.search, table.id)],
);

export const userId = (): IdColumn => uuid().references(() => users.id);
