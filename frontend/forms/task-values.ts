import type { NewTask, Task } from '@diwan/contract/tasks';

export type TaskValues = Omit<NewTask, 'id'>;
export type TaskField = keyof TaskValues;

export const blankTask: TaskValues = {
  title: '',
  description: '',
  project_id: null,
  client_visible: false,
  assignee_ids: [],
  due_date: null,
  priority: 'normal',
};

export const valuesOf = (task: Task): TaskValues => ({
  title: task.title,
  description: task.description,
  project_id: task.project_id,
  client_visible: task.client_visible,
  assignee_ids: task.assignees.map(({ id }) => id),
  due_date: task.due_date,
  priority: task.priority,
});

const comparable = (value: TaskValues[TaskField]): unknown =>
  Array.isArray(value) ? [...value].sort().join() : value;

export const changedFields = (from: TaskValues, to: TaskValues): TaskField[] =>
  (Object.keys(blankTask) as TaskField[]).filter(
    (field) => comparable(from[field]) !== comparable(to[field]),
  );

export const changesBetween = (from: TaskValues, to: TaskValues): Partial<TaskValues> =>
  Object.fromEntries(changedFields(from, to).map((field) => [field, to[field]]));

/** My changes to `opened`, laid over what someone else has saved since. */
export function rebased(opened: TaskValues, mine: TaskValues, theirs: TaskValues): TaskValues {
  const added = mine.assignee_ids.filter((id) => !opened.assignee_ids.includes(id));
  const removed = opened.assignee_ids.filter((id) => !mine.assignee_ids.includes(id));
  const kept = theirs.assignee_ids.filter((id) => !removed.includes(id));
  return {
    ...theirs,
    ...changesBetween(opened, mine),
    assignee_ids: [...new Set([...kept, ...added])],
    // I chose to share with one project's client, and not with the client of the one it moved to.
    ...(theirs.project_id !== opened.project_id && { client_visible: theirs.client_visible }),
  };
}
