import type { ReactElement } from 'react';
import { ExpenseList } from '@/components/expenses/ExpenseList';
import { Screen } from '@/components/kit/Screen';
import { t } from '@/locales';

export default function ExpensesScreen(): ReactElement {
  return (
    <Screen title={t('expenses.title')}>
      <ExpenseList />
    </Screen>
  );
}
