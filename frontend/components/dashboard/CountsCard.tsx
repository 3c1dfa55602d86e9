import type { Dashboard } from '@diwan/contract/dashboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/kit/Card';
import { Figure, FigureRow } from '@/components/kit/Figures';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';
import { dueTitle } from '../tasks/due';
import { CountLink } from './CountLink';
import { showApprovals, showOpenTasks } from './links';

export function CountsCard({ counts }: Pick<Dashboard, 'counts'>): ReactElement {
  const isClient = useAccount().role === 'client';
  return (
    <Card kind="hero" className="grow">
      <View className="grow justify-evenly pb-1 pt-2">
        <Figure
          large
          label={t(isClient ? 'dashboard.sharedTasks' : 'dashboard.openTasks')}
          value={counts.open_tasks}
          onPress={() => showOpenTasks({ mine: 'true' })}
        />
        <FigureRow
          figures={[
            {
              label: dueTitle('overdue'),
              value: counts.overdue_tasks,
              color: counts.overdue_tasks > 0 ? 'error' : 'onSurfaceVariant',
              onPress: () => showOpenTasks({ mine: 'true', due: 'overdue' }),
            },
            {
              label: t('dashboard.activeProjects'),
              value: counts.active_projects,
              color: 'primary',
              onPress: () => router.navigate('/projects?status=active'),
            },
          ]}
        />
      </View>
      <CountLink
        label={t('dashboard.awaiting')}
        value={counts.awaiting_approval}
        color="warning"
        onPress={showApprovals}
        className="border-t border-outline-variant"
      />
    </Card>
  );
}
