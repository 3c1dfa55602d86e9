import {
  sql,
  type HasDefault,
  type HasGenerated,
  type IsPrimaryKey,
  type NotNull,
  type SQL,
} from 'drizzle-orm';
import {
  numeric,
  text,
  timestamp,
  uuid,
  type PgNumericBuilderInitial,
  type PgTextBuilderInitial,
  type PgTimestampStringBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

export type IdColumn = PgUUIDBuilderInitial<''>;
export type InstantColumn = PgTimestampStringBuilderInitial<''>;
export type TextColumn = PgTextBuilderInitial<'', [string, ...string[]]>;

export const now: SQL<string> = sql`clock_timestamp()`;

export const primaryId = (): HasDefault<IsPrimaryKey<NotNull<IdColumn>>> =>
  uuid().primaryKey().defaultRandom();
export const instant = (): InstantColumn => timestamp({ withTimezone: true, mode: 'string' });
export const createdAt = (): HasDefault<NotNull<InstantColumn>> => instant().notNull().default(now);
export const dinars = (): PgNumericBuilderInitial<''> => numeric({ precision: 12, scale: 3 });

/**
 * A column's text as search compares it; see `search_key` in the migrations. Ligatures can
 * unfold to many letters, so it is cut to what an index entry holds.
 */
export const searchKey = (column: string): HasGenerated<TextColumn, { type: 'always' }> =>
  text().generatedAlwaysAs(sql.raw(`left(search_key(${column}), 600)`));
