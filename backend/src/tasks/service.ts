import type { NewTask, Task, TaskChanges, TaskStatus } from '@diwan/contract/tasks';
import { eq, ne } from 'drizzle-orm';
import { audienceOf } from '../access/audience';
import type { Context } from '../core/context';
import { createOnce } from '../core/create-once';
import { now } from '../core/database/columns';
import { all, among, bool } from '../core/database/json';
import { lockRow } from '../core/database/locks';
import { readRecord } from '../core/database/paging';
import { permit, stale } from '../core/refusal';
import { announce } from '../core/signals';
import { alert } from '../notifications/alert';
import { requireProject } from '../projects/labels';
import { users } from '../users/tables';
import { assign, checkPlacement, dropFormerMembers, unassign } from './assignment';
import { noteAssignees, noteInThread } from './history';
import { mayCreateTasks, taskVisible, type Placement } from './policy';
import { tasks } from './tables';
import { taskView } from './views';

export const readTask = ({ db, viewer }: Context, id: string): Promise<Task> =>
  readRecord(db, { select: taskView(viewer), from: tasks, visible: taskVisible(viewer), id });

const assigneeIds = (task: Task): string[] => task.assignees.map(({ id }) => id);

const alertAssignees = (
  context: Context,
  id: string,
  title: string,
  ids: string[],
): Promise<void> =>
  alert(context, { type: 'task_new', record_id: id, subject: title, to: among(users.id, ids) });

export function createTask(context: Context, { assignee_ids, ...fields }: NewTask): Promise<Task> {
  const { db, viewer } = context;
  const { project_id = null, client_visible = false } = fields;
  permit(mayCreateTasks(viewer));
  return createOnce(context, {
    id: fields.id,
    table: tasks,
    creator: tasks.created_by,
    async write(id) {
      await requireProject(context, project_id);
      await checkPlacement(context, { project_id, client_visible }, assignee_ids);
      await db.orm.insert(tasks).values({ ...fields, id, created_by: viewer.id });
      await assign(context, id, assignee_ids);
      await alertAssignees(context, id, fields.title, assignee_ids);
      announce(context, 'task', id);
    },
    read: (id) => readTask(context, id),
  });
}

/** A move turns sharing off, so that one client never inherits another's thread. */
function placementAfter(before: Task, changes: Partial<Placement>): Placement {
  const { project_id = before.project_id, client_visible = before.client_visible } = changes;
  const moved = before.project_id !== null && project_id !== before.project_id;
  return { project_id, client_visible: client_visible && !moved };
}

export function updateTask(context: Context, id: string, changes: TaskChanges): Promise<Task> {
  const { db, viewer } = context;
  const { version, assignee_ids, ...fields } = changes;
  return db.transaction(async () => {
    await lockRow(db, tasks, id);
    const before = await readTask(context, id);
    permit(before.can.edit);
    if (version !== before.version) throw stale();

    const placement = placementAfter(before, fields);
    const current = assigneeIds(before);
    const wanted = assignee_ids ?? current;
    await requireProject(context, placement.project_id);
    await checkPlacement(context, placement, wanted, before);

    const sawBefore = await audienceOf(db, 'task', id);
    const added = wanted.filter((each) => !current.includes(each));
    const removed = current.filter((each) => !wanted.includes(each));
    await db.orm
      .update(tasks)
      .set({ ...fields, ...placement, version: version + 1 })
      .where(eq(tasks.id, id));
    await unassign(context, id, removed);
    await assign(context, id, added);

    const after = await readRecord(db, {
      select: taskView(viewer),
      from: tasks,
      visible: bool(true),
      id,
    });
    if (added.length + removed.length > 0) await noteAssignees(context, id);
    if (after.due_date !== before.due_date) {
      await noteInThread(context, id, { type: 'rescheduled', due_date: after.due_date });
    }
    await alertAssignees(context, id, after.title, added);
    announce(context, 'task', id, sawBefore);
    return after;
  });
}

/** Asking for the status that a task already has changes nothing, so a double tap is harmless. */
export function setTaskStatus(context: Context, id: string, status: TaskStatus): Promise<Task> {
  const { db } = context;
  return db.transaction(async () => {
    const task = await readTask(context, id);
    permit(task.can.close || task.can.reopen, {
      en: 'Only its assignees and its creator close or reopen a task.',
      ar: 'إغلاق المهمة وإعادة فتحها للمكلّفين بها ولمنشئها فقط.',
    });
    const changed = await db.orm
      .update(tasks)
      .set({ status, closed_at: status === 'closed' ? now : null })
      .where(all(eq(tasks.id, id), ne(tasks.status, status)))
      .returning({ id: tasks.id });
    if (changed.length > 0) {
      const outcome = status === 'closed' ? 'closed' : 'reopened';
      const to = among(users.id, [task.created_by, ...assigneeIds(task)]);
      await noteInThread(context, id, { type: outcome });
      if (status === 'open') await dropFormerMembers(context, eq(tasks.id, id));
      await alert(context, {
        type: 'task_status',
        record_id: id,
        subject: task.title,
        outcome,
        to,
      });
      announce(context, 'task', id);
    }
    return readTask(context, id);
  });
}
