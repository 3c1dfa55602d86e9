import type { Task } from '@diwan/contract/tasks';
import { isolate, type Wording } from '@diwan/contract/wording';
import { eq, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { all, among, exists, json, many, when } from '../core/database/json';
import { invalidField } from '../core/refusal';
import { announce } from '../core/signals';
import { projectMembers } from '../projects/tables';
import { userVisible } from '../users/policy';
import { users } from '../users/tables';
import { noteAssignees } from './history';
import { assignable, type Placement } from './policy';
import { taskAssignees, tasks } from './tables';

function unassignable(
  name: string | undefined,
  { project_id }: Placement,
  holdsIt: boolean,
): Wording {
  const rule: Wording = project_id
    ? {
        en: 'Assignees must be active members of the project, and a client only of a shared task.',
        ar: 'تُسند المهمة إلى أعضاء المشروع النشطين فقط، ولا تُسند إلى عميل إلا إذا كانت مشاركة معه.',
      }
    : {
        en: 'A task without a project goes to active employees only.',
        ar: 'تُسند المهمة التي بلا مشروع إلى الموظفين النشطين فقط.',
      };
  if (name === undefined) return rule;
  if (holdsIt)
    return {
      en: `Take ${isolate(name, 'en')} off the task first. ${rule.en}`,
      ar: `أزل ${isolate(name, 'ar')} من المكلّفين أولًا. ${rule.ar}`,
    };
  return {
    en: `${isolate(name, 'en')} cannot be assigned. ${rule.en}`,
    ar: `لا يمكن الإسناد إلى ${isolate(name, 'ar')}. ${rule.ar}`,
  };
}

/** Someone who was already deactivated or removed may stay, so that they never block an edit. */
export async function checkPlacement(
  { db, viewer }: Context,
  placement: Placement,
  ids: string[],
  before?: Task,
): Promise<void> {
  if (placement.client_visible && placement.project_id === null) {
    throw invalidField('client_visible', {
      en: 'Choose a project to share this task with its client.',
      ar: 'اختر مشروعًا لمشاركة هذه المهمة مع عميله.',
    });
  }
  const lapsed = when(before, (task) =>
    all(
      among(
        users.id,
        task.assignees.map(({ id }) => id),
      ),
      not(assignable(task)),
    ),
  );
  const verdict = json({
    id: users.id,
    name: sql<string | null>`case when ${userVisible(viewer)} then ${users.name} end`,
    fits: lapsed ? sql<boolean>`${assignable(placement)} or ${lapsed}` : assignable(placement),
  });
  const found = await db.read(many(verdict, users, among(users.id, ids)));
  const misfit = found.find(({ fits }) => !fits);
  if (misfit || found.length < ids.length) {
    const holdsIt = before?.assignees.some(({ id }) => id === misfit?.id) ?? false;
    throw invalidField('assignee_ids', unassignable(misfit?.name ?? undefined, placement, holdsIt));
  }
}

export async function assign({ db }: Context, taskId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.orm.insert(taskAssignees).values(ids.map((user_id) => ({ task_id: taskId, user_id })));
}

export async function unassign({ db }: Context, taskId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.orm
    .delete(taskAssignees)
    .where(all(eq(taskAssignees.task_id, taskId), among(taskAssignees.user_id, ids)));
}

/** Takes whoever has left a project off its open tasks, of those that `which` picks. */
export async function dropFormerMembers(context: Context, which: SQL): Promise<void> {
  const { orm } = context.db;
  const isMember = exists(
    projectMembers,
    all(
      eq(projectMembers.project_id, tasks.project_id),
      eq(projectMembers.user_id, taskAssignees.user_id),
    ),
  );
  const lapsed = all(
    eq(tasks.id, taskAssignees.task_id),
    eq(tasks.status, 'open'),
    isNotNull(tasks.project_id),
    which,
    not(isMember),
  );
  const left = await orm
    .delete(taskAssignees)
    .where(exists(tasks, lapsed))
    .returning({ id: taskAssignees.task_id });
  for (const id of new Set(left.map((each) => each.id))) {
    await orm
      .update(tasks)
      .set({ version: sql`${tasks.version} + 1` })
      .where(eq(tasks.id, id));
    await noteAssignees(context, id);
    announce(context, 'task', id);
  }
}
