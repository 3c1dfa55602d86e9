import { newTask, type NewTask, type Task } from '@diwan/contract/tasks';
import { useState } from 'react';
import { CallError, failedWith } from '@/data/http';
import { fetchTask, useUpdateTask } from '@/data/tasks';
import {
  changedFields,
  changesBetween,
  rebased,
  valuesOf,
  type TaskField,
} from '@/forms/task-values';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';
import { t } from '@/locales';
import { listed, weekdayDate } from '@/locales/format';

export type FieldHints = Partial<Record<TaskField, string>>;

interface TaskEditor extends RecordForm<NewTask, NewTask> {
  /** The version that the next save is based on. */
  base: Task;
  /** What someone else saved, under each field where the form now holds something else. */
  clashes: FieldHints;
}

function clashesWith(theirs: Task, fields: TaskField[]): FieldHints {
  const wording: FieldHints = {
    title: theirs.title,
    description: theirs.description,
    project_id: theirs.project?.name,
    due_date: theirs.due_date ? weekdayDate(theirs.due_date) : undefined,
    priority: t(`tasks.priorities.${theirs.priority}`),
  };
  return Object.fromEntries(
    fields
      .filter((field) => field in wording)
      .map((field) => [field, t('tasks.theirs', { value: wording[field] || t('common.none') })]),
  );
}

export function useTaskEditor(task: Task): TaskEditor {
  // Live updates must not advance the version, or a save would overwrite an edit never seen.
  const [base, setBase] = useState(task);
  const [clashes, setClashes] = useState<FieldHints>({});
  const update = useUpdateTask();
  const opened = valuesOf(base);

  async function reconcile(valid: NewTask): Promise<Task> {
    const latest = await fetchTask(base.id);
    const theirs = valuesOf(latest);
    // They saved the same, or my own earlier try arrived after all.
    if (changedFields(theirs, rebased(opened, valid, theirs)).length === 0) return latest;

    const merged = rebased(opened, record.form.getValues(), theirs);
    const changed = changedFields(opened, theirs);
    const contested = changedFields(theirs, merged).filter((field) => changed.includes(field));
    setBase(latest);
    setClashes(clashesWith(latest, contested));
    record.form.reset(theirs);
    record.form.reset(merged, { keepDefaultValues: true });
    const fields = listed(changed.map((field) => t(`tasks.fields.${field}`)));
    throw new CallError('stale', t(fields ? 'tasks.changedFirst' : 'tasks.savedFirst', { fields }));
  }

  const record: RecordForm<NewTask, NewTask> = useRecordForm({
    schema: newTask,
    defaults: opened,
    async save(valid) {
      if (changedFields(opened, valid).length === 0) return base;
      const { id, version } = base;
      try {
        return await update.mutateAsync({ ...changesBetween(opened, valid), id, version });
      } catch (error) {
        if (failedWith(error, 'stale')) return reconcile(valid);
        throw error;
      }
    },
  });
  return { ...record, base, clashes };
}
