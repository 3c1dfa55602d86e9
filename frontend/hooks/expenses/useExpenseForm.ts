import { newExpense, type Expense, type NewExpense } from '@diwan/contract/expenses';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { loadExpense, useCreateExpense, useUpdateExpense } from '@/data/expenses';
import { failedWith } from '@/data/http';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';
import { deviceToday } from '@/stores/today';

export type ExpenseForm = RecordForm<NewExpense, NewExpense>;

const blank = { amount: '', category: '', vendor: '', notes: '', file_ids: [] };

export function useNewExpense(): ExpenseForm {
  const create = useCreateExpense();
  const params = useLocalSearchParams<{ project_id?: string }>();
  return useRecordForm({
    schema: newExpense,
    defaults: { ...blank, spent_on: deviceToday(), project_id: params.project_id ?? null },
    save: (valid, id) => create.mutateAsync({ ...valid, id }),
    another: ({ spent_on, project_id }) => ({ ...blank, spent_on, project_id }),
  });
}

function valuesOf(expense: Expense): NewExpense {
  const { amount, category, spent_on, project_id, vendor, notes, files } = expense;
  const file_ids = files.map(({ id }) => id);
  return { amount, category, spent_on, project_id, vendor, notes, file_ids };
}

export function useExpenseEditor(expense: Expense): ExpenseForm {
  const update = useUpdateExpense(expense.id);
  // The version that the fields were filled from, which a live update must not move.
  const [version, setVersion] = useState(expense.version);

  /** Shows the other person's changes in the untouched fields, ready for a second try. */
  async function catchUp(error: unknown): Promise<never> {
    if (failedWith(error, 'stale')) {
      const latest = await loadExpense(expense.id);
      editor.form.reset(valuesOf(latest), { keepDirtyValues: true });
      setVersion(latest.version);
    }
    throw error;
  }

  const editor: ExpenseForm = useRecordForm({
    schema: newExpense,
    defaults: valuesOf(expense),
    save: (valid) => update.mutateAsync({ ...valid, version }).catch(catchUp),
  });
  return editor;
}
