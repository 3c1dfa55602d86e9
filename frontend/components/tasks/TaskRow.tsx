import type { Task } from '@diwan/contract/tasks';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatars } from '@/components/kit/Avatars';
import { Icon } from '@/components/kit/Icon';
import { memoByValue } from '@/components/kit/memo-by-value';
import { Row } from '@/components/kit/Row';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { useLeaving } from '@/components/kit/useLeaving';
import { useRoom } from '@/components/kit/useRoom';
import { isStrayTap } from '@/device/double-tap';
import { useAccount } from '@/hooks/shell/useAccount';
import type { TaskActions } from '@/hooks/tasks/useTaskActions';
import { t } from '@/locales';
import { shortDate } from '@/locales/format';
import { dueLabel, isOverdue } from './due';
import { RescheduleSheet } from './RescheduleSheet';

interface TaskRowProps {
  task: Task;
  today: string;
  actions: TaskActions;
  withAssignees?: boolean;
  /** The list is one project's, so the row need not name it. */
  inProject?: boolean;
}

interface StatusCircleProps {
  task: Task;
  closed: boolean;
  onPress: () => void;
}

function StatusCircle({ task, closed, onPress }: StatusCircleProps): ReactElement {
  const frame = '-ms-1 size-11 items-center justify-center';
  if (!task.can.close && !task.can.reopen) {
    return (
      <View className={frame}>
        <Icon icon={closed ? CircleCheck : CircleDashed} size={26} color="outlineVariant" />
      </View>
    );
  }
  return (
    <Tap
      role="checkbox"
      aria-checked={closed}
      aria-label={t(`dashboard.task.${closed ? 'reopen' : 'close'}`, { title: task.title })}
      onPress={onPress}
      className={frame}
    >
      <Icon icon={closed ? CircleCheck : Circle} size={26} color={closed ? 'primary' : 'outline'} />
    </Tap>
  );
}

function Marks({ task }: { task: Task }): ReactElement {
  // All that a client sees is shared, so the eye would tell them nothing.
  const shared = useAccount().role !== 'client' && task.client_visible;
  return (
    <>
      {task.priority === 'high' && (
        <Icon icon={Flag} size={15} color="error" label={t('dashboard.task.highPriority')} />
      )}
      {shared && <Icon icon={Eye} size={15} color="tertiary" label={t('dashboard.task.shared')} />}
    </>
  );
}

function Whereabouts({
  task: { project, reply_count },
  inProject,
}: Pick<TaskRowProps, 'task' | 'inProject'>): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      {project && !inProject && (
        <Text variant="note" color="onSurfaceVariant" numberOfLines={1} className="shrink">
          {project.name}
        </Text>
      )}
      {reply_count > 0 && (
        <View
          accessible
          role="img"
          aria-label={t('dashboard.task.replies', { count: reply_count })}
          className="flex-row items-center gap-1"
        >
          <Icon icon={MessageSquare} size={14} />
          <Text variant="note" color="onSurfaceVariant">
            {reply_count}
          </Text>
        </View>
      )}
    </View>
  );
}

function When({ task, today }: Pick<TaskRowProps, 'task' | 'today'>): ReactElement | null {
  const late = isOverdue(task, today);
  const label = task.closed_at
    ? t('dashboard.task.closedOn', { date: shortDate(task.closed_at) })
    : task.due_date && dueLabel(task.due_date, today);
  if (!label) return null;
  return (
    <Text variant={late ? 'noteStrong' : 'note'} color={late ? 'error' : 'onSurfaceVariant'}>
      {label}
    </Text>
  );
}

/** A tap opens the task, its circle closes it, and a long press moves its due date. */
export const TaskRow = memoByValue(function TaskRow(props: TaskRowProps): ReactElement {
  const { task, today, actions, withAssignees, inProject } = props;
  const [rescheduling, setRescheduling] = useState(false);
  const [leaving, leave] = useLeaving();
  const closed = task.status === 'closed';
  function toggle(): void {
    if (!isStrayTap(task.id)) leave(() => actions[closed ? 'reopen' : 'close'](task));
  }
  // Alone at the end of a row, "Today" would only repeat its header.
  const obvious = !withAssignees && task.status === 'open' && task.due_date === today;
  const movable = task.can.edit && task.status === 'open';
  // Where the title would be squeezed, all else goes under it.
  const { narrow } = useRoom();
  const marks = <Marks task={task} />;
  const details = (
    <>
      {!obvious && <When task={task} today={today} />}
      {withAssignees && <Avatars people={task.assignees} size={26} />}
    </>
  );
  return (
    <>
      <Row
        title={task.title}
        marks={!narrow && marks}
        before={<StatusCircle task={task} closed={closed !== leaving} onPress={toggle} />}
        leaving={leaving}
        trailing={!narrow && details}
        onPress={() => router.push(`/tasks/${task.id}`)}
        onLongPress={movable ? () => setRescheduling(true) : undefined}
      >
        <Whereabouts task={task} inProject={inProject} />
        {narrow && (
          <View className="flex-row flex-wrap items-center gap-x-2">
            {details}
            {marks}
          </View>
        )}
      </Row>
      {rescheduling && (
        <RescheduleSheet
          task={task}
          today={today}
          onPick={(day) => actions.reschedule(task, day)}
          onClose={() => setRescheduling(false)}
        />
      )}
    </>
  );
});
