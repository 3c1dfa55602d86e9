import type { Page, PageQuery } from '@diwan/contract/paging';
import { eq, sql, type Column, type SQL, type Table } from 'drizzle-orm';
import * as z from 'zod';
import { invalidField, notFound, type Refusal } from '../refusal';
import type { Database } from './database';
import { isUnreadableValue } from './failures';
import { all, commas, many, one, type Source } from './json';

/** Keys that together are unique and never null, all sorted one way. */
export interface Order {
  by: (Column | SQL)[];
  descending?: true;
}

export interface Listing<Item> {
  select: SQL<Item>;
  from: Source;
  where: SQL;
  order: Order;
}

/** Items with their sort keys, and one more than was asked for if the list goes on. */
export type KeyedItems<Item> = [Item, unknown[]][];

const brokenCursor = (): Refusal =>
  invalidField('cursor', {
    en: 'The cursor is not valid. Load the list again.',
    ar: 'مؤشر الصفحة غير صالح. أعد تحميل القائمة.',
  });

function keysOf(cursor: string, length: number): string[] {
  try {
    return z
      .array(z.string())
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw brokenCursor();
  }
}

/** A row comparison lets an index jump to the page, so the last one costs what the first does. */
export function keyset(order: Order, { cursor, limit }: PageQuery): { after?: SQL; tail: SQL } {
  const sorted = order.by.map((key) => (order.descending ? sql`${key} desc` : key));
  const tail = sql`order by ${commas(sorted)} limit ${sql.raw(String(limit + 1))}`;
  if (!cursor) return { tail };
  const last = commas(keysOf(cursor, order.by.length).map((key) => sql`${key}`));
  const beyond = sql.raw(order.descending ? '<' : '>');
  return { after: sql`(${commas(order.by)}) ${beyond} (${last})`, tail };
}

/**
 * A condition for rows that may be on the page. Each of the `ways` picks its first ids by itself,
 * which an index alone can answer; an OR of them would read every row that any of them admits.
 * The `candidates` stand in for the table under its own name.
 */
export function onPage(
  table: Table & { id: Column },
  ways: SQL[],
  order: Order,
  page: PageQuery,
  candidates: Source = table,
): SQL {
  const { after, tail } = keyset(order, page);
  const heads = ways.map(
    (way) => sql`(select ${table.id} from ${candidates} where ${all(way, after)} ${tail})`,
  );
  return sql`${table.id} = any(array(${sql.join(heads, sql` union all `)}))`;
}

export function keyedItems<Item>(
  { select, from, where, order }: Listing<Item>,
  page: PageQuery,
): SQL<KeyedItems<Item>> {
  const { after, tail } = keyset(order, page);
  const keyed = sql<
    [Item, unknown[]]
  >`json_build_array(${select}, json_build_array(${commas(order.by)}))`;
  return many(keyed, from, all(where, after), tail);
}

export function toPage<Item>(keyed: KeyedItems<Item>, limit: number): Page<Item> {
  const lastKeys = keyed.length > limit ? keyed[limit - 1]?.[1] : undefined;
  return {
    items: keyed.slice(0, limit).map(([item]) => item),
    next_cursor: lastKeys
      ? Buffer.from(JSON.stringify(lastKeys.map(String))).toString('base64url')
      : null,
  };
}

/** Reads what `keyedItems` built. It is null where the list belongs to a hidden record. */
export async function readKeyed<Item>(
  db: Database,
  keyed: SQL<KeyedItems<Item> | null>,
  page: PageQuery,
): Promise<Page<Item>> {
  const found = await db.read(keyed).catch((error: unknown) => {
    throw page.cursor && isUnreadableValue(error) ? brokenCursor() : error;
  });
  if (found === null) throw notFound();
  return toPage(found, page.limit);
}

export const readPage = <Item>(
  db: Database,
  listing: Listing<Item>,
  page: PageQuery,
): Promise<Page<Item>> => readKeyed(db, keyedItems(listing, page), page);

/** Loads a record through its visibility rule, so that a hidden one is simply not found. */
export async function readRecord<Item>(
  db: Database,
  record: { select: SQL<Item>; from: Table & { id: Column }; visible: SQL; id: string },
): Promise<Item> {
  const { select, from, visible, id } = record;
  const found = await db.read(one(select, from, all(eq(from.id, id), visible)));
  if (found === null) throw notFound();
  return found;
}
