import { newTask } from '@diwan/contract/tasks';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type * as z from 'zod';
import { useCreateTask } from '@/data/tasks';
import { newId } from '@/device/ids';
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
  const blank = { title: '', due_date: today };
  const { submit, ...submission } = useSubmission(quickTask, blank);
  const [id, setId] = useState(newId);

  const { setValue } = submission.form;
  useEffect(() => setValue('due_date', today), [setValue, today]);

  function finish(): void {
    onDone();
    setId(newId());
    submission.form.reset(blank);
  }

  return {
    ...submission,
    add: () =>
      submit(async (fields) => {
        await create({ ...fields, id, assignee_ids: [me.id] });
        finish();
        toast(t('dashboard.quick.added'), {
          label: t('common.open'),
          onPress: () => router.push(`/tasks/${id}`),
        });
      }),
    expand() {
      const { title, due_date } = submission.form.getValues();
      finish();
      router.push({ pathname: '/tasks/new', params: { title, ...(due_date && { due_date }) } });
    },
  };
}
