import { priorities, type Task } from '@diwan/contract/tasks';

const AFTER_EVERY_DAY = '9999-12-31';

const urgency = ({ due_date, priority }: Task): string =>
  (due_date ?? AFTER_EVERY_DAY) + priorities.indexOf(priority);

/** The server's order: open tasks by due date, priority and age, then closed ones newest first. */
export function comesBefore(a: Task, b: Task): boolean {
  if (a.status !== b.status) return a.status === 'open';
  if (a.closed_at !== b.closed_at) return (a.closed_at ?? '') > (b.closed_at ?? '');
  return urgency(a) + a.created_at + a.id < urgency(b) + b.created_at + b.id;
}

/** One stretch of a list with the task in its place, unless that place is in a later stretch. */
export function placed(items: Task[], task: Task, last: boolean): Task[] {
  const at = items.findIndex((item) => comesBefore(task, item));
  if (at >= 0) return [...items.slice(0, at), task, ...items.slice(at)];
  return last ? [...items, task] : items;
}
