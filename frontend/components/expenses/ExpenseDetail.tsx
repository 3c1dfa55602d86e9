import type { Expense } from '@diwan/contract/expenses';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { DecisionControls } from '@/components/approvals/DecisionControls';
import { Button, IconButton } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { Screen } from '@/components/kit/Screen';
import { t } from '@/locales';
import { ExpenseFacts, ExpenseHeading } from './ExpenseSummary';

export function ExpenseDetail({ expense }: { expense: Expense }): ReactElement {
  const { id, status, can } = expense;
  const edit = (): void => router.push(`/expenses/${id}/edit`);
  return (
    <Screen
      title={t('expenses.one')}
      actions={can.edit && <IconButton icon={Pencil} label={t('common.edit')} onPress={edit} />}
    >
      <ScrollView contentContainerClassName="pb-4">
        <Card kind="hero" className="gap-3 p-4">
          <ExpenseHeading expense={expense} />
          <DecisionControls record={{ ...expense, kind: 'expense' }} />
          {can.edit && status === 'rejected' && (
            <Button kind="tonal" label={t('expenses.correct')} onPress={edit} />
          )}
        </Card>
        <ExpenseFacts expense={expense} />
      </ScrollView>
    </Screen>
  );
}
