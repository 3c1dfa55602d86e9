import type { ReactElement } from 'react';
import { ExpenseEditor } from '@/components/expenses/ExpenseForms';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { useOpenedExpense } from '@/hooks/expenses/useOpenedExpense';
import { t } from '@/locales';

export default function EditExpenseScreen(): ReactElement {
  return (
    <LoadedScreen title={t('expenses.edit')} from={useOpenedExpense()}>
      {(expense) => <ExpenseEditor expense={expense} />}
    </LoadedScreen>
  );
}
