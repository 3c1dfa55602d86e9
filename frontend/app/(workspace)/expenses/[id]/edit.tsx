import type { ReactElement } from 'react';
import { ExpenseEditor } from '@/components/expenses/ExpenseForms';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { Editing } from '@/components/shell/Editing';
import { useRouteExpense } from '@/hooks/expenses/useRouteExpense';
import { t } from '@/locales';

export default function EditExpenseScreen(): ReactElement {
  return (
    <LoadedScreen title={t('expenses.edit')} from={useRouteExpense()}>
      {(expense) => (
        <Editing allowed={expense.can.edit}>
          <ExpenseEditor expense={expense} />
        </Editing>
      )}
    </LoadedScreen>
  );
}
