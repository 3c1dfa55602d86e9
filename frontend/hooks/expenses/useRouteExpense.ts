import type { Expense } from '@diwan/contract/expenses';
import type { Loadable } from '@/components/kit/loadable';
import { useExpense } from '@/data/expenses';
import { useRouteId } from '@/hooks/shell/useRouteId';

export const useRouteExpense = (): Loadable<Expense> => useExpense(useRouteId());
