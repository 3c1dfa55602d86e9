import { eq, isNull, sql, type SQL } from 'drizzle-orm';
import { all, bool, either, exists } from '../core/database/json';
import { isEmployee, isManager, type Subject } from '../core/viewer';
import { memberOf } from '../projects/policy';
import { projectMembers } from '../projects/tables';
import { users } from '../users/tables';
import { taskAssignees, tasks } from './tables';

const createdBy = ({ id }: Subject): SQL => eq(tasks.created_by, id);

export const assignedTo = ({ id }: Pick<Subject, 'id'>): SQL =>
  exists(taskAssignees, all(eq(taskAssignees.task_id, tasks.id), eq(taskAssignees.user_id, id)));

/** Which tasks a person sees in a project that they see. */
export const visibleInOwnProject = (subject: Subject): SQL<boolean> =>
  either(isEmployee(subject), sql`${tasks.client_visible}`);

/** The ways in which a person can come to see a task. None overlaps another, and each has its index. */
export function waysToSeeTask(subject: Subject): SQL<boolean>[] {
  if (isManager(subject)) return [bool(true)];
  const inOwnProject = all(memberOf(subject, tasks.project_id), visibleInOwnProject(subject));
  const ownWithoutProject = all(
    isNull(tasks.project_id),
    either(createdBy(subject), assignedTo(subject)),
  );
  return isEmployee(subject) ? [inOwnProject, ownWithoutProject] : [inOwnProject];
}

export const taskVisible = (subject: Subject): SQL<boolean> => either(...waysToSeeTask(subject));

export const mayCreateTasks = isEmployee;

export const mayEditTask = (subject: Subject): SQL<boolean> =>
  either(isManager(subject), all(isEmployee(subject), createdBy(subject)));

export const mayCloseTask = (subject: Subject): SQL<boolean> =>
  either(createdBy(subject), assignedTo(subject));

export interface Placement {
  project_id: string | null;
  client_visible: boolean;
}

/** Whether the current row of `users` may be assigned a task that is placed so. */
export const assignable = ({ project_id, client_visible }: Placement): SQL<boolean> =>
  all(
    sql`${users.active}`,
    either(client_visible, sql`${users.role} <> 'client'`),
    project_id === null ||
      exists(
        projectMembers,
        all(eq(projectMembers.project_id, project_id), eq(projectMembers.user_id, users.id)),
      ),
  );
