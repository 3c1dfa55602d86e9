import type { ReactElement } from 'react';
import { ExpenseEditor } from '@/components/expenses/ExpenseForms';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { useRouteExpense } from '@/hooks/expenses/useRouteExpense';
import { t } from '@/locales';

export default function EditExpenseScreen(): ReactElement {
  return (
    <LoadedScreen title={t('expenses.edit')} from={useRouteExpense()}>
      {(expense) => <ExpenseEditor expense={expense} />}
    </LoadedScreen>
  );
}
