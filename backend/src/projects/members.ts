import { limits } from '@diwan/contract/limits';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { all, among, count, json, many } from '../core/database/json';
import { invalidField } from '../core/refusal';
import { announce } from '../core/signals';
import { meetingParticipants, meetings } from '../meetings/tables';
import { dropFormerMembers } from '../tasks/assignment';
import { taskAssignees, tasks } from '../tasks/tables';
import { users } from '../users/tables';
import { projectMembers } from './tables';

export async function addMembers({ db }: Context, projectId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  if (
    (await db.read(count(users, all(among(users.id, ids), eq(users.active, true))))) < ids.length
  ) {
    throw invalidField('member_ids', {
      en: 'Members must be active people.',
      ar: 'يجب أن تكون حسابات الأعضاء نشطة.',
    });
  }
  await db.orm
    .insert(projectMembers)
    .values(ids.map((user_id) => ({ project_id: projectId, user_id })))
    .onConflictDoNothing();
  if (
    (await db.read(count(projectMembers, eq(projectMembers.project_id, projectId)))) > limits.people
  ) {
    throw invalidField('member_ids', {
      en: `A project has at most ${limits.people} members.`,
      ar: `الحد الأقصى لأعضاء المشروع ${limits.people}.`,
    });
  }
}

const openTasksOf = (projectId: string): SQL =>
  sql`(select ${tasks.id} from ${tasks} where ${tasks.project_id} = ${projectId} and ${tasks.status} = 'open')`;

/** Removed members leave the project's open tasks, and removed clients its draft meetings. */
export async function removeMembers(
  context: Context,
  projectId: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const { orm } = context.db;
  await orm
    .delete(projectMembers)
    .where(all(eq(projectMembers.project_id, projectId), among(projectMembers.user_id, ids)));

  await dropFormerMembers(context, eq(tasks.project_id, projectId));

  const drafts = orm
    .select({ id: meetings.id })
    .from(meetings)
    .where(all(eq(meetings.project_id, projectId), eq(meetings.status, 'draft')));
  const clients = orm
    .select({ id: users.id })
    .from(users)
    .where(all(among(users.id, ids), eq(users.role, 'client')));
  const seats = await orm
    .delete(meetingParticipants)
    .where(
      all(
        inArray(meetingParticipants.meeting_id, drafts),
        inArray(meetingParticipants.user_id, clients),
      ),
    )
    .returning({ id: meetingParticipants.meeting_id });
  seats.forEach(({ id }) => announce(context, 'meeting', id));
}

export function openTasksByMember(
  { db }: Context,
  projectId: string,
): Promise<{ id: string; task_ids: string[] }[]> {
  const task_ids = sql<string[]>`json_agg(${taskAssignees.task_id})`;
  return db.read(
    many(
      json({ id: taskAssignees.user_id, task_ids }),
      taskAssignees,
      inArray(taskAssignees.task_id, openTasksOf(projectId)),
      sql`group by ${taskAssignees.user_id}`,
    ),
  );
}
