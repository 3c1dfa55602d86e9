import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { NoSuchPage } from '@/components/shell/NoSuchPage';
import { TaskEditor } from '@/components/tasks/TaskForms';
import { useRouteTask } from '@/hooks/tasks/useTaskDetail';
import { t } from '@/locales';

export default function EditTaskScreen(): ReactElement {
  return (
    <LoadedScreen title={t('tasks.edit')} from={useRouteTask()}>
      {(task) => (task.can.edit ? <TaskEditor task={task} /> : <NoSuchPage />)}
    </LoadedScreen>
  );
}
