import type { Dashboard } from '@diwan/contract/dashboard';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/kit/Avatars';
import { Card } from '@/components/kit/Card';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { tones } from '@/components/kit/tones';
import { useRoom } from '@/components/kit/useRoom';
import { t } from '@/locales';
import { firstName } from '@/locales/format';
import { CardHeading } from './CardHeading';
import { CountLink } from './CountLink';
import { showOpenTasks } from './links';

type Team = NonNullable<Dashboard['team']>;

function Workload({ id, name, open, overdue }: Team['people'][number]): ReactElement {
  const { ground, ink } = tones[overdue > 0 ? 'error' : 'neutral'];
  // At large text sizes each person gets a line in place of a column.
  const { tight } = useRoom();
  return (
    <View className={tight ? 'flex-row gap-2 px-2' : 'flex-1 justify-between px-0.5'}>
      <Tap
        aria-label={t('dashboard.team.openOf', { name, open })}
        onPress={() => showOpenTasks({ assignee_id: id })}
        className={clsx('items-center', tight && 'flex-1 flex-row gap-2')}
      >
        {!tight && <Avatar name={name} size={36} />}
        <Text
          variant={tight ? 'caption' : 'note'}
          numberOfLines={1}
          align={tight ? 'start' : 'center'}
          className={tight ? 'flex-1' : 'w-full pt-0.5'}
        >
          {firstName(name)}
        </Text>
        <Text variant="captionStrong" color="primary" align="center">
          {t('dashboard.team.open', { count: open })}
        </Text>
      </Tap>
      <Tap
        aria-label={t('dashboard.team.overdueOf', { name, overdue })}
        onPress={() => showOpenTasks({ assignee_id: id, due: 'overdue' })}
        className="items-center justify-center"
      >
        <View className={clsx('max-w-full rounded-row px-1.5 py-0.5', ground)}>
          <Text variant={overdue > 0 ? 'captionStrong' : 'caption'} color={ink} align="center">
            {t('dashboard.team.late', { count: overdue })}
          </Text>
        </View>
      </Tap>
    </View>
  );
}

export function TeamCard({ team }: { team: Team }): ReactElement {
  const { tight } = useRoom();
  return (
    <Card kind="hero" className="grow">
      <CardHeading title={t('dashboard.team.title')}>
        <CountLink
          label={t('dashboard.team.overdue')}
          value={team.overdue_tasks}
          color="error"
          onPress={() => showOpenTasks({ due: 'overdue' })}
        />
      </CardHeading>
      <View className="grow justify-center px-2 pb-1">
        {team.people.length === 0 ? (
          <Text color="onSurfaceVariant" align="center" className="pb-6">
            {t('dashboard.team.empty')}
          </Text>
        ) : (
          <View className={tight ? 'flex-col' : 'flex-row'}>
            {team.people.map((person) => (
              <Workload key={person.id} {...person} />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}
