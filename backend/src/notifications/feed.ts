import { alertKinds, type Notification } from '@diwan/contract/notifications';
import type { Page, PageQuery } from '@diwan/contract/paging';
import type { Locale } from '@diwan/contract/wording';
import { eq, sql, type SQL } from 'drizzle-orm';
import { recordVisible } from '../access/audience';
import type { Context } from '../core/context';
import { all, columns, commas, count, json, literal } from '../core/database/json';
import { readPage, readRecord, type Order } from '../core/database/paging';
import { announce } from '../core/signals';
import type { Viewer } from '../core/viewer';
import { notifications } from './tables';
import { titleOf, type Happening } from './titles';

const stored = json({
  ...columns(notifications, 'id', 'user_id', 'type', 'record_id', 'read', 'created_at'),
  ...columns(notifications, 'actor', 'subject', 'amount', 'outcome'),
});

const unread = sql`not ${notifications.read}`;

/** An alert leaves the feed as soon as its record is hidden from the reader. */
function inFeedOf(viewer: Viewer): SQL {
  const cases = [...new Set(Object.values(alertKinds))].map((kind) => {
    const types = Object.entries(alertKinds).filter(([, of]) => of === kind);
    const ofKind = sql`${notifications.type} in (${commas(types.map(([type]) => literal(type)))})`;
    return sql` when ${ofKind} then ${recordVisible(viewer, kind, notifications.record_id)}`;
  });
  return all(eq(notifications.user_id, viewer.id), sql`case ${sql.join(cases)} end`);
}

function present(row: Omit<Notification, 'title'> & Happening, locale: Locale): Notification {
  const { id, user_id, type, record_id, read, created_at } = row;
  return { id, user_id, type, record_id, read, created_at, title: titleOf(row, locale) };
}

export async function readFeed(
  { db, viewer, locale }: Context,
  query: PageQuery,
): Promise<Page<Notification> & { unread: number }> {
  const where = inFeedOf(viewer);
  const order: Order = { by: [notifications.created_at, notifications.id], descending: true };
  const page = await readPage(db, { select: stored, from: notifications, where, order }, query);
  return {
    ...page,
    items: page.items.map((row) => present(row, locale)),
    unread: await db.read(count(notifications, all(where, unread))),
  };
}

export async function readNotification(
  { db, viewer, locale }: Context,
  id: string,
): Promise<Notification> {
  const visible = inFeedOf(viewer);
  return present(
    await readRecord(db, { select: stored, from: notifications, visible, id }),
    locale,
  );
}

/** Marks one alert or, without an id, all of them. */
export function markRead(context: Context, id?: string): Promise<void> {
  const { db, viewer } = context;
  const chosen = id
    ? all(eq(notifications.id, id), inFeedOf(viewer))
    : eq(notifications.user_id, viewer.id);
  return db.transaction(async () => {
    const [marked] = await db.orm
      .update(notifications)
      .set({ read: true })
      .where(all(chosen, unread))
      .returning({ id: notifications.id });
    if (marked) announce(context, 'notification', marked.id);
  });
}
