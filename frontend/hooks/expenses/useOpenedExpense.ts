import type { Expense } from '@diwan/contract/expenses';
import { useLocalSearchParams } from 'expo-router';
import type { Loadable } from '@/components/kit/loadable';
import { useExpense } from '@/data/expenses';

export const useOpenedExpense = (): Loadable<Expense> =>
  useExpense(useLocalSearchParams<{ id: string }>().id);
