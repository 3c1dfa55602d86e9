import type { Task } from '@diwan/contract/tasks';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { changeTask, withDueDate, withStatus } from '@/data/task-actions';
import { t } from '@/locales';
import { weekdayDate } from '@/locales/format';
import { toast } from '@/stores/toasts';

export interface TaskActions {
  close: (task: Task) => void;
  reopen: (task: Task) => void;
  reschedule: (task: Task, day: string) => void;
}

/** Each shows at once and offers Undo. Call it once for a screen; its answer never changes. */
export function useTaskActions(): TaskActions {
  const client = useQueryClient();
  return useMemo(() => {
    function change(before: Task, after: Task, undone: Task, message: string): void {
      toast(message, {
        label: t('common.undo'),
        onPress: () => changeTask(client, { before: after, after: undone }),
      });
      changeTask(client, { before, after });
    }
    return {
      close: (task) => change(task, withStatus(task, 'closed'), task, t('dashboard.task.closed')),
      reopen: (task) => change(task, withStatus(task, 'open'), task, t('dashboard.task.reopened')),
      reschedule(task, day) {
        if (day === task.due_date) return;
        const moved = withDueDate(task, day);
        const message = t('dashboard.task.moved', { date: weekdayDate(day) });
        change(task, moved, withDueDate(moved, task.due_date), message);
      },
    };
  }, [client]);
}
