import { randomUUID } from 'node:crypto';
import { eq, type Column, type Table } from 'drizzle-orm';
import type { Context } from './context';
import { one } from './database/json';
import { invalidField } from './refusal';

interface Creation<Created> {
  /** The id that the caller chose, if any. */
  id: string | undefined;
  table: Table & { id: Column };
  creator: Column;
  /** Runs in a transaction. */
  write(id: string): Promise<void>;
  read(id: string): Promise<Created>;
}

/**
 * Makes a repeated create harmless. The repeat fails, at the latest on the primary key, and rolls
 * back; its caller then gets the record that their first try made.
 */
export async function createOnce<Created>(
  { db, viewer }: Context,
  creation: Creation<Created>,
): Promise<Created> {
  const { id = randomUUID(), table, creator } = creation;
  try {
    return await db.transaction(async () => {
      await creation.write(id);
      return creation.read(id);
    });
  } catch (error) {
    const madeBy = await db.read(one(creator, table, eq(table.id, id)));
    if (madeBy === null) throw error;
    if (madeBy === viewer.id) return creation.read(id);
    throw invalidField('id', { en: 'This id is already in use.', ar: 'هذا المعرّف مستخدم من قبل.' });
  }
}
