import type { Project } from '@diwan/contract/projects';
import { router } from 'expo-router';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/kit/Card';
import { Tag } from '@/components/kit/Chip';
import { Disc } from '@/components/kit/Icon';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { Text } from '@/components/kit/Text';
import { useRoom } from '@/components/kit/useRoom';
import { t } from '@/locales';
import { spendingOf } from './spending';
import { statusLabel, statusTones } from './status';

function TaskCounts({ open, overdue, closed }: Project['task_counts']): ReactElement {
  const nothingOpen = t(closed > 0 ? 'projects.allClosed' : 'projects.noTasksYet');
  return (
    <Text variant="note" color="onSurfaceVariant">
      {open > 0 ? t('projects.openCount', { count: open }) : nothingOpen}
      {overdue > 0 && ' · '}
      {overdue > 0 && (
        <Text variant="noteStrong" color="error">
          {t('projects.overdueCount', { count: overdue })}
        </Text>
      )}
    </Text>
  );
}

function SpentLine({ budget, spent }: { budget: string; spent: string }): ReactElement {
  const { over, percentage, bar } = spendingOf(budget, spent);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <ProgressBar {...bar} height={6} />
      </View>
      <Text variant="label" align="end" color={over ? 'error' : 'onSurface'} className="min-w-11">
        {percentage ?? t(over ? 'projects.budgetLevels.over' : 'projects.noBudget')}
      </Text>
    </View>
  );
}

export const ProjectCard = memo(function ProjectCard({
  project,
}: {
  project: Project;
}): ReactElement {
  const { id, name, status, budget, spent, task_counts } = project;
  const { tight } = useRoom();
  return (
    <Card
      kind="row"
      className="gap-1.5 px-3.5 py-2.5"
      onPress={() => router.push(`/projects/${id}`)}
    >
      <View className={tight ? 'items-start gap-1' : 'flex-row items-center gap-3'}>
        {!tight && <Disc icon={FolderKanban} />}
        <View className={tight ? 'w-full' : 'flex-1'}>
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          <TaskCounts {...task_counts} />
        </View>
        <Tag tone={statusTones[status]} label={statusLabel(status)} />
      </View>
      {budget && spent ? <SpentLine budget={budget} spent={spent} /> : null}
    </Card>
  );
});
