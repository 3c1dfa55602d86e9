import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { Editing } from '@/components/shell/Editing';
import { TaskEditor } from '@/components/tasks/TaskForms';
import { useRouteTask } from '@/hooks/tasks/useTaskDetail';
import { t } from '@/locales';

export default function EditTaskScreen(): ReactElement {
  return (
    <LoadedScreen title={t('tasks.edit')} from={useRouteTask()}>
      {(task) => (
        <Editing allowed={task.can.edit}>
          <TaskEditor task={task} />
        </Editing>
      )}
    </LoadedScreen>
  );
}
