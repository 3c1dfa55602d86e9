import { day, id as recordId } from '@diwan/contract/fields';
import type { Person } from '@diwan/contract/mentions';
import { newTask, type NewTask, type Task } from '@diwan/contract/tasks';
import { useLocalSearchParams } from 'expo-router';
import { useCreateTask, useUpdateTask } from '@/data/tasks';
import { blankTask, valuesOf } from '@/forms/task-values';
import { useCreation } from '@/forms/useCreation';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';
import { useAccount } from '@/hooks/shell/useAccount';

type Start = Partial<Record<'title' | 'project_id' | 'due_date' | 'mine', string>>;

export function useNewTaskForm(): RecordForm<NewTask, NewTask> & { people: Person[] } {
  const me = useAccount();
  const start = useLocalSearchParams<Start>();
  const create = useCreateTask();
  const update = useUpdateTask();
  const { save } = useCreation<NewTask, Task>({
    create: create.mutateAsync,
    valuesOf,
    async amend({ id, version }, changes) {
      const task = await update.mutateAsync({ ...changes, id, version });
      // A move turns sharing off, also where it was then chosen for the new project.
      if (!changes.project_id || !record.form.getValues('client_visible')) return task;
      return update.mutateAsync({ client_visible: true, id, version: task.version });
    },
  });
  const record: RecordForm<NewTask, NewTask> = useRecordForm({
    schema: newTask,
    defaults: {
      ...blankTask,
      title: start.title ?? '',
      project_id: recordId.safeParse(start.project_id).data ?? null,
      due_date: day.safeParse(start.due_date).data ?? null,
      assignee_ids: start.mine === 'true' ? [me.id] : [],
    },
    save,
    another: (typed) => ({ ...typed, title: '', description: '', client_visible: false }),
  });
  return { ...record, people: [me] };
}
