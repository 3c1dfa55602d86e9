import { responseRoutes } from '@diwan/contract/responses';
import { taskRoutes } from '@diwan/contract/tasks';
import { readKeyed } from '../core/database/paging';
import type { Feature } from '../core/http/api';
import { createTask, readTask, setTaskStatus, updateTask } from './service';
import { readThread, reply } from './thread';
import { taskPage } from './views';

export const tasksFeature: Feature = ({ route }) => {
  route(taskRoutes.list, ({ db, viewer }, { query }) =>
    readKeyed(db, taskPage(viewer, query), query),
  );
  route(taskRoutes.read, (context, { id }) => readTask(context, id));
  route(taskRoutes.create, (context, { body }) => createTask(context, body));
  route(taskRoutes.update, (context, { id, body }) => updateTask(context, id, body));
  route(taskRoutes.close, (context, { id }) => setTaskStatus(context, id, 'closed'));
  route(taskRoutes.reopen, (context, { id }) => setTaskStatus(context, id, 'open'));
  route(responseRoutes.list, (context, { id, query }) => readThread(context, id, query));
  route(responseRoutes.create, (context, { id, body }) => reply(context, id, body));
};
