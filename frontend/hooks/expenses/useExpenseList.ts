import { decisionStatuses, type DecisionStatus } from '@diwan/contract/decisions';
import type { Expense } from '@diwan/contract/expenses';
import { router } from 'expo-router';
import { useState } from 'react';
import type { Action } from '@/components/kit/Button';
import type { Choice } from '@/components/kit/Chip';
import type { PagedList } from '@/components/kit/loadable';
import { useExpenses } from '@/data/expenses';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';

type Status = DecisionStatus | undefined;

interface ExpenseList {
  list: PagedList<Expense>;
  filter: { choices: Choice<Status>[]; value: Status; onChange: (status: Status) => void };
  add: Action | false;
  emptyMessage: string;
}

export function useExpenseList(project_id?: string): ExpenseList {
  const [status, setStatus] = useState<Status>();
  return {
    list: useExpenses({ status, project_id }),
    filter: {
      choices: [undefined, ...decisionStatuses].map((value) => ({
        value,
        label: value ? t(`approvals.statuses.${value}`) : t('common.all'),
      })),
      value: status,
      onChange: setStatus,
    },
    add: useAccount().can.create_expense && {
      label: t('expenses.add'),
      onPress: () =>
        router.push(project_id ? `/expenses/new?project_id=${project_id}` : '/expenses/new'),
    },
    emptyMessage: t(`expenses.empty.${status ?? 'all'}`),
  };
}
