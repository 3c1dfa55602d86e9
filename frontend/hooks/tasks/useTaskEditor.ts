import { ids } from '@diwan/contract/fields';
import { limits } from '@diwan/contract/limits';
import { newTask, type NewTask, type Task } from '@diwan/contract/tasks';
import { useState } from 'react';
import { CallError, failedWith } from '@/data/call-error';
import { loadTask, useUpdateTask } from '@/data/tasks';
import { changedFields, isEmpty } from '@/forms/changed-fields';
import { rebased, showMerged } from '@/forms/rebase';
import { valuesOf, type TaskField, type TaskValues } from '@/forms/task-values';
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

/** A task whose assignees have all left its project may stay without any. */
const unassignedTask = newTask.extend({ assignee_ids: ids(limits.people) });

const differences = (from: TaskValues, to: TaskValues): TaskField[] =>
  Object.keys(changedFields(from, to)) as TaskField[];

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
    const latest = await loadTask(base.id);
    const theirs = valuesOf(latest);
    const merge = (mine: TaskValues): TaskValues => ({
      ...rebased(opened, mine, theirs),
      // I chose to share with one project's client, and not with the client of the one it moved to.
      ...(theirs.project_id !== opened.project_id && { client_visible: theirs.client_visible }),
    });
    // They saved the same, or my own earlier try arrived after all.
    if (isEmpty(changedFields(theirs, merge(valid)))) return latest;

    const merged = merge(record.form.getValues());
    const changed = differences(opened, theirs);
    const contested = differences(theirs, merged).filter((field) => changed.includes(field));
    setBase(latest);
    setClashes(clashesWith(latest, contested));
    showMerged<NewTask>(record.form, theirs, merged);
    const fields = listed(changed.map((field) => t(`tasks.fields.${field}`)));
    throw new CallError('stale', t(fields ? 'tasks.changedFirst' : 'tasks.savedFirst', { fields }));
  }

  const record: RecordForm<NewTask, NewTask> = useRecordForm({
    schema: base.assignees.length > 0 ? newTask : unassignedTask,
    defaults: opened,
    async save(valid) {
      const changes = changedFields(opened, valid);
      if (isEmpty(changes)) return base;
      const { id, version } = base;
      try {
        return await update.mutateAsync({ ...changes, id, version });
      } catch (error) {
        if (failedWith(error, 'stale')) return reconcile(valid);
        throw error;
      }
    },
  });
  return { ...record, base, clashes };
}
