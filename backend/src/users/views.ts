import type { Person } from '@diwan/contract/mentions';
import type { User } from '@diwan/contract/users';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import { bool, columns, json, many, one, type Source } from '../core/database/json';
import type { Viewer } from '../core/viewer';
import { mayManageUsers, seesPersonDetails } from './policy';
import { users } from './tables';

export const userView = (viewer: Viewer): SQL<User> =>
  json({
    ...columns(users, 'id', 'name'),
    ...(seesPersonDetails(viewer) && {
      ...columns(users, 'email', 'role', 'active', 'created_at'),
      can: json({ edit: bool(mayManageUsers(viewer)) }),
    }),
  });

/** The current row of `users` as a mention; `details` are added for employees only. */
function mention(viewer: Viewer, details: Record<string, Column> = {}): SQL<Person> {
  const named = columns(users, 'id', 'name');
  if (!seesPersonDetails(viewer)) return json(named);
  const known = { ...named, ...details };
  return sql`case when ${users.active} then ${json(known)} else ${json({ ...known, deactivated: bool(true) })} end`;
}

export const optionalPerson = (viewer: Viewer, id: Column): SQL<Person | null> =>
  one(mention(viewer), users, eq(users.id, id));

export const person = (viewer: Viewer, id: Column): SQL<Person> =>
  sql`${optionalPerson(viewer, id)}`;

/** The people that a join table links to a record, by name. */
export const people = (
  viewer: Viewer,
  links: Source & { user_id: Column },
  where: SQL,
  details?: Record<string, Column>,
): SQL<Person[]> =>
  many(
    mention(viewer, details),
    sql`${links} join ${users} on ${users.id} = ${links.user_id}`,
    where,
    sql`order by ${users.search}, ${users.id}`,
  );
