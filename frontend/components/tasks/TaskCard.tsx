import { daysBetween } from '@diwan/contract/dates';
import type { Task } from '@diwan/contract/tasks';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatars, displayName } from '@/components/kit/Avatars';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { Tag } from '@/components/kit/Chip';
import { Prose } from '@/components/kit/Prose';
import { RecordTitle } from '@/components/kit/RecordTitle';
import { Tap } from '@/components/kit/Tap';
import { Paragraph, Text } from '@/components/kit/Text';
import { useRoom } from '@/components/kit/useRoom';
import { useAccount } from '@/hooks/shell/useAccount';
import { useTaskActions } from '@/hooks/tasks/useTaskActions';
import { t } from '@/locales';
import { dotted, firstName, listed, shortDate, weekdayDate } from '@/locales/format';
import { dueIcons, dueLabel, isOverdue } from './due';

interface TaskCardProps {
  task: Task;
  today: string;
}

const NAMES_BESIDE_BUTTON = 2;

const isLong = (text: string): boolean => text.length > 160 || text.split('\n').length > 3;

function Description({ text }: { text: string }): ReactElement {
  const [whole, setWhole] = useState(false);
  if (!isLong(text)) return <Prose>{text}</Prose>;
  return (
    <View>
      {whole ? <Prose>{text}</Prose> : <Paragraph numberOfLines={2}>{text}</Paragraph>}
      <Tap aria-expanded={whole} onPress={() => setWhole(!whole)} className="-my-2 justify-center">
        <Text variant="label" color="primary">
          {t(whole ? 'tasks.showLess' : 'tasks.showMore')}
        </Text>
      </Tap>
    </View>
  );
}

function DueTag({ task, today }: TaskCardProps): ReactElement {
  const due = task.due_date;
  if (!due) return <Tag icon={dueIcons.undated} label={t('tasks.noDueDate')} />;
  const late = isOverdue(task, today);
  const near = task.status === 'open' && daysBetween(today, due) <= 1;
  return (
    <Tag
      tone={late ? 'error' : undefined}
      icon={late ? dueIcons.overdue : dueIcons.today}
      label={near ? dotted(shortDate(due), dueLabel(due, today)) : weekdayDate(due)}
    />
  );
}

function Tags({ task, today }: TaskCardProps): ReactElement {
  const employee = useAccount().role !== 'client';
  const closed =
    task.closed_at && t('dashboard.task.closedOn', { date: shortDate(task.closed_at) });
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {closed ? <Tag tone="primary" icon={CircleCheck} label={closed} /> : null}
      <DueTag task={task} today={today} />
      <Tag icon={Flag} label={t(`tasks.priorities.${task.priority}`)} />
      {task.client_visible
        ? employee && <Tag tone="tertiary" icon={Eye} label={t('tasks.shared')} />
        : employee && <Tag icon={Lock} label={t('tasks.internal')} />}
    </View>
  );
}

function StatusControl({ task }: { task: Task }): ReactElement | null {
  const { close, reopen } = useTaskActions();
  if (task.can.close) {
    return <Button icon={Check} label={t('tasks.close')} onPress={() => close(task)} />;
  }
  if (task.can.reopen) {
    return (
      <Button
        kind="tonal"
        icon={RotateCcw}
        label={t('tasks.reopen')}
        onPress={() => reopen(task)}
      />
    );
  }
  if (task.status === 'closed') return null;
  return (
    <View className="flex-row">
      <Tag tone="secondary" label={t('tasks.isOpen')} />
    </View>
  );
}

function Summary({ task: { project, title, description } }: { task: Task }): ReactElement {
  return (
    <View>
      {project && (
        <Tap
          role="link"
          onPress={() => router.push(`/projects/${project.id}`)}
          className="-my-3 max-w-full justify-center self-start"
        >
          <Text variant="note" color="primary" numberOfLines={1}>
            {project.name}
          </Text>
        </Tap>
      )}
      <RecordTitle title={title} />
      {description ? <Description text={description} /> : null}
    </View>
  );
}

/** Where room is short, its text scrolls and its button stays. */
export function TaskCard({ task, today }: TaskCardProps): ReactElement {
  const { assignees } = task;
  const { tight } = useRoom();
  const names =
    listed(assignees.map((one) => displayName({ ...one, name: firstName(one.name) }))) ||
    t('tasks.unassigned');
  const namesBeside = !tight && assignees.length <= NAMES_BESIDE_BUTTON;
  return (
    <Card kind="hero" className="max-h-[60%]">
      <ScrollView className="rounded-t-hero" contentContainerClassName="gap-2.5 px-4 pt-4">
        <Summary task={task} />
        <Tags task={task} today={today} />
        {!namesBeside && (
          <Text variant="note" color="onSurfaceVariant">
            {names}
          </Text>
        )}
      </ScrollView>
      <View className="flex-row items-center gap-2 px-4 pb-4 pt-2.5">
        {!tight && (
          <>
            <Avatars people={assignees} />
            <Text variant="note" color="onSurfaceVariant" numberOfLines={2} className="flex-1">
              {namesBeside && names}
            </Text>
          </>
        )}
        <View className={tight ? 'flex-1' : 'max-w-[60%]'}>
          <StatusControl task={task} />
        </View>
      </View>
    </Card>
  );
}
