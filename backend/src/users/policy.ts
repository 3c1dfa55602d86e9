import { eq, sql, type SQL } from 'drizzle-orm';
import { bool, either, exists } from '../core/database/json';
import { isAdmin, isEmployee, isManager, type Subject } from '../core/viewer';
import { memberOf } from '../projects/policy';
import { projectMembers } from '../projects/tables';
import { users } from './tables';

export function userVisible(subject: Subject): SQL<boolean> {
  if (isManager(subject)) return bool(true);
  if (isEmployee(subject)) return sql`${users.active}`;
  const sharesProject = exists(
    projectMembers,
    sql`${projectMembers.user_id} = ${users.id} and ${memberOf(subject, projectMembers.project_id)}`,
  );
  return either(eq(users.id, subject.id), sharesProject);
}

export const mayManageUsers = isAdmin;

/** Clients learn nothing of a person but their id and name. */
export const seesPersonDetails = isEmployee;
