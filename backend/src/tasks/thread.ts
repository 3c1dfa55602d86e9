import type { Page, PageQuery } from '@diwan/contract/paging';
import type { NewReply, TaskResponse } from '@diwan/contract/responses';
import { eq, sql, type SQL } from 'drizzle-orm';
import { recordVisible } from '../access/audience';
import type { Context } from '../core/context';
import { createOnce } from '../core/create-once';
import { all, columns, json, one } from '../core/database/json';
import { keyedItems, readKeyed, readRecord, type Order } from '../core/database/paging';
import { perRole } from '../core/database/templates';
import { announce } from '../core/signals';

import { attach } from '../files/attachments';
import { attachmentsOf } from '../files/views';
import { alert } from '../notifications/alert';
import { users } from '../users/tables';
import { person } from '../users/views';
import { taskVisible } from './policy';
import { taskAssignees, taskResponses as responses, tasks } from './tables';

const responseView = perRole((viewer): SQL<TaskResponse> =>
  json({
    ...columns(responses, 'id', 'task_id', 'body', 'event', 'author_id', 'created_at'),
    kind: sql<
      TaskResponse['kind']
    >`case when ${responses.event} is null then 'reply' else 'event' end`,
    author: person(viewer, responses.author_id),
    files: attachmentsOf('task_response', responses.id),
  }),
);

function threadOwner(
  { db, viewer }: Context,
  id: string,
): Promise<{ title: string; project_id: string | null }> {
  const select = json(columns(tasks, 'title', 'project_id'));
  return readRecord(db, { select, from: tasks, visible: taskVisible(viewer), id });
}

const followersOf = (taskId: string): SQL => sql`${users.id} = any(array(
  select created_by from ${tasks} where id = ${taskId}
  union select user_id from ${taskAssignees} where task_id = ${taskId}
  union select author_id from ${responses} where task_id = ${taskId} and event is null))`;

const threadPage = perRole((viewer, { task_id, ...page }: PageQuery & { task_id: string }) => {
  const order: Order = { by: [responses.created_at, responses.id], descending: true };
  const where = eq(responses.task_id, task_id);
  const thread = keyedItems({ select: responseView(viewer), from: responses, where, order }, page);
  return one(thread, tasks, all(eq(tasks.id, task_id), taskVisible(viewer)));
});

export const readThread = (
  { db, viewer }: Context,
  task_id: string,
  page: PageQuery,
): Promise<Page<TaskResponse>> => readKeyed(db, threadPage(viewer, { ...page, task_id }), page);

export function reply(context: Context, taskId: string, input: NewReply): Promise<TaskResponse> {
  const { db, viewer } = context;
  return createOnce(context, {
    id: input.id,
    table: responses,
    creator: responses.author_id,
    async write(id) {
      const { title, project_id } = await threadOwner(context, taskId);
      await db.orm
        .insert(responses)
        .values({ id, task_id: taskId, author_id: viewer.id, body: input.body });
      await attach(
        context,
        { owner_type: 'task_response', owner_id: id, project_id },
        input.file_ids,
      );
      await alert(context, {
        type: 'task_reply',
        record_id: taskId,
        subject: title,
        to: followersOf(taskId),
      });
      announce(context, 'task', taskId);
    },
    read(id) {
      const visible = recordVisible(viewer, 'task', responses.task_id);
      return readRecord(db, { select: responseView(viewer), from: responses, visible, id });
    },
  });
}
