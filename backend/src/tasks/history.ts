import type { TaskEvent } from '@diwan/contract/responses';
import { eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import { people } from '../users/views';
import { taskAssignees, taskResponses } from './tables';

/** Adds a quiet line to a task's thread. */
export async function noteInThread(
  { db, viewer }: Context,
  id: string,
  event: TaskEvent,
): Promise<void> {
  await db.orm.insert(taskResponses).values({ task_id: id, author_id: viewer.id, event });
}

/** Only ids and names are kept, since a client may come to read the line. */
export async function noteAssignees(context: Context, id: string): Promise<void> {
  const found = await context.db.read(
    people(context.viewer, taskAssignees, eq(taskAssignees.task_id, id)),
  );
  const assignees = found.map((each) => ({ id: each.id, name: each.name }));
  await noteInThread(context, id, { type: 'reassigned', assignees });
}
