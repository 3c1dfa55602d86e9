import { newTask, type Task } from '@diwan/contract/tasks';
import { router } from 'expo-router';
import { useEffect } from 'react';
import type * as z from 'zod';
import { useCreateTask, useUpdateTask } from '@/data/tasks';
import { useCreation } from '@/forms/useCreation';
import { useSubmission, type Submission } from '@/forms/useSubmission';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';
import { toast } from '@/stores/toasts';

const quickTask = newTask.pick({ title: true, due_date: true });
type Fields = z.input<typeof quickTask>;

interface QuickTask extends Omit<Submission<Fields, Fields>, 'submit'> {
  add: () => void;
  /** Hands what was typed to the full form. */
  expand: () => void;
}

/** A task for oneself. What was typed outlives a closed sheet, so closing needs no question. */
export function useQuickTask(today: string, onDone: () => void): QuickTask {
  const me = useAccount();
  const { mutateAsync: create } = useCreateTask();
  const { mutateAsync: update } = useUpdateTask();
  const blank = { title: '', due_date: today };
  const { submit, ...submission } = useSubmission(quickTask, blank);
  const { save, startOver } = useCreation<Fields, Task>({
    create: (fields) => create({ ...fields, assignee_ids: [me.id] }),
    valuesOf: (task) => task,
    amend: ({ id, version }, changes) => update({ ...changes, id, version }),
  });

  const { setValue } = submission.form;
  useEffect(() => setValue('due_date', today), [setValue, today]);

  function finish(): void {
    onDone();
    startOver();
    submission.form.reset(blank);
  }

  return {
    ...submission,
    add: () =>
      submit(async (fields) => {
        const { id } = await save(fields);
        finish();
        toast(t('dashboard.quick.added'), {
          label: t('common.open'),
          onPress: () => router.push(`/tasks/${id}`),
        });
      }),
    expand() {
      const { title, due_date } = submission.form.getValues();
      finish();
      const params = { title, mine: 'true', ...(due_date && { due_date }) };
      router.push({ pathname: '/tasks/new', params });
    },
  };
}
