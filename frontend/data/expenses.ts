import {
  expenseRoutes,
  type Expense,
  type ExpenseChanges,
  type ExpenseQuery,
  type NewExpense,
} from '@diwan/contract/expenses';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { Loadable, PagedList } from '@/components/kit/loadable';
import { approvalKeys } from './approvals';
import { call } from './http';
import { findInPages, usePages, useRead } from './queries';
import { useWrite, type Writer } from './writes';

type ExpenseFilters = Pick<ExpenseQuery, 'status' | 'project_id'>;

export const expenseKeys = {
  lists: ['expense', 'list'],
  list: (filters: ExpenseFilters) => [...expenseKeys.lists, filters] as const,
  detail: (id: string) => ['expense', 'detail', id] as const,
} as const;

export const useExpenses = (filters: ExpenseFilters): PagedList<Expense> =>
  usePages(expenseKeys.list(filters), (cursor, signal) =>
    call(expenseRoutes.list, { query: { ...filters, cursor } }, { signal }),
  );

export const loadExpense = (id: string, signal?: AbortSignal): Promise<Expense> =>
  call(expenseRoutes.read, { id }, { signal });

export function useExpense(id: string): Loadable<Expense> {
  const client = useQueryClient();
  return useRead(expenseKeys.detail(id), (signal) => loadExpense(id, signal), {
    placeholderData: () =>
      findInPages<Expense>(client, expenseKeys.lists, id) ??
      findInPages<Expense>(client, approvalKeys.lists, id),
  });
}

function keep(client: QueryClient, expense: Expense): void {
  client.setQueryData(expenseKeys.detail(expense.id), expense);
}

export const useCreateExpense = (): Writer<NewExpense, Expense> =>
  useWrite({
    kind: 'expense',
    quiet: true,
    send: (body: NewExpense) => call(expenseRoutes.create, { body }),
    keep,
  });

export const useUpdateExpense = (): Writer<ExpenseChanges & { id: string }, Expense> =>
  useWrite({
    kind: 'expense',
    quiet: true,
    send: ({ id, ...body }: ExpenseChanges & { id: string }) =>
      call(expenseRoutes.update, { id, body }),
    keep,
  });
