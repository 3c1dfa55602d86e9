import { sql, type Column, type SQL } from 'drizzle-orm';
import { either } from '../core/database/json';
import { isEmployee, isManager, type Subject } from '../core/viewer';
import { projectMembers, projects } from './tables';

export function memberOf({ id }: Subject, projectId: Column): SQL<boolean> {
  const memberships = sql`${projectMembers} membership where membership.user_id = ${id}`;
  // One person's projects are gathered once and then drive an index; many people are probed.
  return typeof id === 'string'
    ? sql`${projectId} = any(array(select membership.project_id from ${memberships}))`
    : sql`exists (select from ${memberships} and membership.project_id = ${projectId})`;
}

export const projectVisible = (subject: Subject): SQL<boolean> =>
  either(isManager(subject), memberOf(subject, projects.id));

export const seesMoney = isEmployee;
export const mayManageProjects = isManager;
