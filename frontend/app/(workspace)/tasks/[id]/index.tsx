import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { TaskDetail } from '@/components/tasks/TaskDetail';
import { useTaskDetail } from '@/hooks/tasks/useTaskDetail';
import { t } from '@/locales';

export default function TaskScreen(): ReactElement {
  const { task, thread } = useTaskDetail();
  return (
    <LoadedScreen title={t('tasks.task')} from={task}>
      {(loaded) => <TaskDetail key={loaded.id} task={loaded} thread={thread} />}
    </LoadedScreen>
  );
}
