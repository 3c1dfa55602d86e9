import { day, id } from '@diwan/contract/fields';
import type { Person } from '@diwan/contract/mentions';
import { newTask, type NewTask } from '@diwan/contract/tasks';
import { useLocalSearchParams } from 'expo-router';
import { useCreateTask, useUpdateTask } from '@/data/tasks';
import { blankTask, changedFields, changesBetween, valuesOf } from '@/forms/task-values';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';
import { useAccount } from '@/hooks/shell/useAccount';

type Start = Partial<Record<'title' | 'project_id' | 'due_date' | 'mine', string>>;

export function useNewTaskForm(): RecordForm<NewTask, NewTask> & { people: Person[] } {
  const me = useAccount();
  const start = useLocalSearchParams<Start>();
  const create = useCreateTask();
  const update = useUpdateTask();
  const record = useRecordForm({
    schema: newTask,
    defaults: {
      ...blankTask,
      title: start.title ?? '',
      project_id: id.safeParse(start.project_id).data ?? null,
      due_date: day.safeParse(start.due_date).data ?? null,
      assignee_ids: start.mine === 'true' ? [me.id] : [],
    },
    async save(valid, taskId) {
      const task = await create.mutateAsync({ ...valid, id: taskId });
      const saved = valuesOf(task);
      // An earlier try may have arrived after all, without what has been changed since.
      if (task.version > 1 || changedFields(saved, valid).length === 0) return task;
      return update.mutateAsync({ ...changesBetween(saved, valid), id: taskId, version: 1 });
    },
    another: (typed) => ({ ...typed, title: '', description: '', client_visible: false }),
  });
  return { ...record, people: [me] };
}
