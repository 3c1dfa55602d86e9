import type { Task } from '@diwan/contract/tasks';
import { useMemo } from 'react';
import { useChangeTask, withDueDate, withStatus } from '@/data/task-actions';
import { DOUBLE_TAP_MS } from '@/device/double-tap';
import { t } from '@/locales';
import { weekdayDate } from '@/locales/format';
import { toast } from '@/stores/toasts';

export interface TaskActions {
  close: (task: Task) => void;
  reopen: (task: Task) => void;
  reschedule: (task: Task, day: string) => void;
}

const lastClosed = { id: '', at: -Infinity };

/** A closed task's row leaves at once, so the second half of a double tap lands on the next one. */
function isStrayTap({ id }: Task): boolean {
  const at = performance.now();
  if (id !== lastClosed.id && at - lastClosed.at < DOUBLE_TAP_MS) return true;
  Object.assign(lastClosed, { id, at });
  return false;
}

/** Each shows at once and offers Undo. Call it once for a screen; its answer never changes. */
export function useTaskActions(): TaskActions {
  const { mutate } = useChangeTask();
  return useMemo(() => {
    function change(before: Task, after: Task, undone: Task, message: string): void {
      toast(message, {
        label: t('common.undo'),
        onPress: () => mutate({ before: after, after: undone }),
      });
      mutate({ before, after });
    }
    return {
      close(task) {
        if (isStrayTap(task)) return;
        change(task, withStatus(task, 'closed'), task, t('dashboard.task.closed'));
      },
      reopen: (task) => change(task, withStatus(task, 'open'), task, t('dashboard.task.reopened')),
      reschedule(task, day) {
        if (day === task.due_date) return;
        const moved = withDueDate(task, day);
        const message = t('dashboard.task.moved', { date: weekdayDate(day) });
        change(task, moved, withDueDate(moved, task.due_date), message);
      },
    };
  }, [mutate]);
}
