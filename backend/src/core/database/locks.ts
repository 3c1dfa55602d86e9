import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database';

/** Makes other changes to a record wait for the open transaction. */
export async function lockRow(
  db: Database,
  table: PgTable & { id: PgColumn },
  id: string,
): Promise<void> {
  await db.orm.select({ id: table.id }).from(table).where(eq(table.id, id)).for('no key update');
}
