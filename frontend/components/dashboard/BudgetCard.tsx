import type { Dashboard } from '@diwan/contract/dashboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { Text } from '@/components/kit/Text';
import { useRoom } from '@/components/kit/useRoom';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';
import { BudgetChart } from './BudgetChart';
import { BudgetLine } from './BudgetLine';
import { CardHeading } from './CardHeading';

function Legend({ label, ground }: { label: string; ground: string }): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-1.5">
      <View className={`size-2 rounded-full ${ground}`} />
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
    </View>
  );
}

function NoBudgets(): ReactElement {
  const mayCreate = useAccount().can.create_project;
  return (
    <View className="grow items-center justify-center gap-3 px-6 pb-6">
      <Text color="onSurfaceVariant" align="center">
        {t(mayCreate ? 'dashboard.budgets.emptyForManager' : 'dashboard.budgets.empty')}
      </Text>
      {mayCreate && (
        <Button
          kind="tonal"
          label={t('dashboard.budgets.newProject')}
          onPress={() => router.push('/projects/new')}
        />
      )}
    </View>
  );
}

export function BudgetCard({ budgets }: Pick<Dashboard, 'budgets'>): ReactElement {
  const { tight } = useRoom();
  const charted = budgets.length > 0 && !tight;
  return (
    <Card kind="hero" className="grow pb-1.5">
      <CardHeading title={t('dashboard.budgets.title')}>
        {charted && (
          <View className="flex-row gap-3 pe-4">
            <Legend label={t('dashboard.budgets.budget')} ground="bg-outline" />
            <Legend label={t('dashboard.budgets.spent')} ground="bg-primary" />
          </View>
        )}
      </CardHeading>
      {budgets.length === 0 && <NoBudgets />}
      {charted && <BudgetChart budgets={budgets} />}
      {tight && budgets.map((project) => <BudgetLine key={project.project_id} project={project} />)}
    </Card>
  );
}
