import type { Dashboard } from '@diwan/contract/dashboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { Text } from '@/components/kit/Text';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';
import { BudgetChart } from './BudgetChart';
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
  const any = budgets.length > 0;
  return (
    <Card kind="hero" className="grow">
      <CardHeading title={t('dashboard.budgets.title')}>
        {any && (
          <View className="flex-row gap-3 pe-4">
            <Legend label={t('dashboard.budgets.budget')} ground="bg-outline" />
            <Legend label={t('dashboard.budgets.spent')} ground="bg-primary" />
          </View>
        )}
      </CardHeading>
      {any ? <BudgetChart budgets={budgets} /> : <NoBudgets />}
    </Card>
  );
}
