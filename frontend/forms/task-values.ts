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
