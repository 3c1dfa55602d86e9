import type { RecordKind } from '@diwan/contract/records';
import { roles } from '@diwan/contract/users';
import { eq, sql, type Column, type SQL, type Table } from 'drizzle-orm';
import { assetVisible } from '../assets/policy';
import { assets } from '../assets/tables';
import type { Database } from '../core/database/database';
import { all, among, literal, many, one, when } from '../core/database/json';
import type { Subject } from '../core/viewer';
import { expenseVisible } from '../expenses/policy';
import { expenses } from '../expenses/tables';
import { fileVisible } from '../files/policy';
import { files } from '../files/tables';
import { meetingVisible } from '../meetings/policy';
import { meetings } from '../meetings/tables';
import { notifications } from '../notifications/tables';
import { paymentLinkVisible } from '../payments/policy';
import { paymentLinks } from '../payments/tables';
import { projectVisible } from '../projects/policy';
import { projects } from '../projects/tables';
import { taskVisible } from '../tasks/policy';
import { tasks } from '../tasks/tables';
import { userVisible } from '../users/policy';
import { users } from '../users/tables';

const rules: Record<RecordKind, [Table & { id: Column }, (subject: Subject) => SQL]> = {
  project: [projects, projectVisible],
  task: [tasks, taskVisible],
  meeting: [meetings, meetingVisible],
  expense: [expenses, expenseVisible],
  asset: [assets, assetVisible],
  payment_link: [paymentLinks, paymentLinkVisible],
  file: [files, fileVisible],
  user: [users, userVisible],
  notification: [notifications, ({ id }) => eq(notifications.user_id, id)],
};

export function recordVisible(
  subject: Subject,
  kind: RecordKind,
  id: Column | string,
): SQL<boolean> {
  const [table, visible] = rules[kind];
  // Written as a value, it is always one lookup; EXISTS may gather every visible record first.
  return sql`(${one(visible(subject), table, eq(table.id, id))} is true)`;
}

/** Each record's own rule turned round: whether the active person in row `reader` sees it. */
export function readerSees(reader: SQL | Table, kind: RecordKind, id: string): SQL<boolean> {
  const cases = roles.map(
    (role) =>
      sql` when ${literal(role)} then ${recordVisible({ id: sql`${reader}.id`, role }, kind, id)}`,
  );
  return sql`(${reader}.active and case ${reader}.role ${sql.join(cases)} end)`;
}

/** The ids of those who see a record, of all people or of the `candidates`. */
export function audienceOf(
  db: Database,
  kind: RecordKind,
  id: string,
  candidates?: string[],
): Promise<string[]> {
  const readerId = sql<string>`reader.id`;
  const where = all(
    when(candidates, (ids) => among(readerId, ids)),
    readerSees(sql`reader`, kind, id),
  );
  return db.read(many(readerId, sql`${users} reader`, where));
}
