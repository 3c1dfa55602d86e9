import { alertKinds, type AlertType } from '@diwan/contract/notifications';
import { ne, sql, type SQL } from 'drizzle-orm';
import { readerSees } from '../access/audience';
import type { Services } from '../core/context';
import { all, many, when } from '../core/database/json';
import { signal } from '../core/signals';
import { users } from '../users/tables';
import { notifications, type Outcome } from './tables';

interface Alert {
  type: AlertType;
  record_id: string;
  /** The record's own words, such as a task's title. */
  subject: string;
  amount?: string;
  outcome?: Outcome;
  /** A condition on `users`. */
  to: SQL;
}

/** Who did it. Given an id, they are not alerted of their own action. */
type Actor = { viewer: { id?: string; name: string } };

/** Call it in the change's transaction. It skips those who muted the type or may not see the record. */
export async function alert(context: Services & Actor, { to, ...happening }: Alert): Promise<void> {
  const { db, viewer } = context;
  const wanted = all(
    to,
    when(viewer.id, (id) => ne(users.id, id)),
    sql`${happening.type} <> all(${users.muted_types})`,
    readerSees(users, alertKinds[happening.type], happening.record_id),
  );
  const readers = await db.read(many(users.id, users, wanted));
  if (readers.length === 0) return;
  const added = await db.orm
    .insert(notifications)
    .values(readers.map((user_id) => ({ ...happening, user_id, actor: viewer.name })))
    .returning({ id: notifications.id, user_id: notifications.user_id });
  added.forEach((each) => signal(context, { type: 'alert', ...each }));
}
