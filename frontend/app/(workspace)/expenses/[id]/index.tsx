import type { ReactElement } from 'react';
import { ExpenseDetail } from '@/components/expenses/ExpenseDetail';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { useRouteExpense } from '@/hooks/expenses/useRouteExpense';
import { t } from '@/locales';

export default function ExpenseScreen(): ReactElement {
  return (
    <LoadedScreen title={t('expenses.one')} from={useRouteExpense()}>
      {(expense) => <ExpenseDetail expense={expense} />}
    </LoadedScreen>
  );
}
