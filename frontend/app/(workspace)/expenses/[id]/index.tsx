import type { ReactElement } from 'react';
import { ExpenseDetail } from '@/components/expenses/ExpenseDetail';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { useOpenedExpense } from '@/hooks/expenses/useOpenedExpense';
import { t } from '@/locales';

export default function ExpenseScreen(): ReactElement {
  return (
    <LoadedScreen title={t('expenses.one')} from={useOpenedExpense()}>
      {(expense) => <ExpenseDetail expense={expense} />}
    </LoadedScreen>
  );
}
