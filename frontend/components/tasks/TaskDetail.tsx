import type { TaskResponse } from '@diwan/contract/responses';
import type { Task } from '@diwan/contract/tasks';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, type ReactElement } from 'react';
import { View, type FlatList } from 'react-native';
import { IconButton } from '@/components/kit/Button';
import type { PagedList } from '@/components/kit/loadable';
import { Screen } from '@/components/kit/Screen';
import { useKeyboardShown } from '@/components/kit/useKeyboardShown';
import { t } from '@/locales';
import { useToday } from '@/stores/today';
import { ReplyBox } from './ReplyBox';
import { TaskCard } from './TaskCard';
import { Thread } from './Thread';

interface TaskDetailProps {
  task: Task;
  thread: PagedList<TaskResponse>;
}

export function TaskDetail({ task, thread }: TaskDetailProps): ReactElement {
  const today = useToday();
  const list = useRef<FlatList<TaskResponse>>(null);
  // With the keyboard up, the card gives its room to the thread and its title to the header.
  const typing = useKeyboardShown();
  const edit = (): void => router.push(`/tasks/${task.id}/edit`);
  return (
    <Screen
      title={typing ? task.title : t('tasks.task')}
      actions={task.can.edit && <IconButton icon={Pencil} label={t('tasks.edit')} onPress={edit} />}
    >
      <View className="flex-1">
        {!typing && <TaskCard task={task} today={today} />}
        <Thread ref={list} thread={thread} today={today} />
      </View>
      {task.can.reply && (
        <ReplyBox task={task} onSent={() => list.current?.scrollToOffset({ offset: 0 })} />
      )}
    </Screen>
  );
}
