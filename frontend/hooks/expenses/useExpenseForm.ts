import { newExpense, type Expense, type NewExpense } from '@diwan/contract/expenses';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { loadExpense, useCreateExpense, useUpdateExpense } from '@/data/expenses';
import { failedWith } from '@/data/call-error';
import { rebased, showMerged } from '@/forms/rebase';
import { useCreation } from '@/forms/useCreation';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';
import { deviceToday } from '@/stores/today';

export type ExpenseForm = RecordForm<NewExpense, NewExpense>;

const blank = { amount: '', category: '', vendor: '', notes: '', file_ids: [] };

export function useNewExpense(): ExpenseForm {
  const create = useCreateExpense();
  const update = useUpdateExpense();
  const { save } = useCreation<NewExpense, Expense>({
    create: create.mutateAsync,
    valuesOf,
    amend: ({ id, version }, changes) => update.mutateAsync({ ...changes, id, version }),
  });
  const params = useLocalSearchParams<{ project_id?: string }>();
  return useRecordForm({
    schema: newExpense,
    defaults: { ...blank, spent_on: deviceToday(), project_id: params.project_id ?? null },
    save,
    another: ({ spent_on, project_id }) => ({ ...blank, spent_on, project_id }),
  });
}

function valuesOf(expense: Expense): NewExpense {
  const { amount, category, spent_on, project_id, vendor, notes, files } = expense;
  const file_ids = files.map(({ id }) => id);
  return { amount, category, spent_on, project_id, vendor, notes, file_ids };
}

export function useExpenseEditor(expense: Expense): ExpenseForm {
  const update = useUpdateExpense();
  // The version that the fields were filled from, which a live update must not move.
  const [opened, setOpened] = useState(expense);

  async function save(valid: NewExpense): Promise<Expense> {
    try {
      return await update.mutateAsync({ ...valid, id: opened.id, version: opened.version });
    } catch (error) {
      if (!failedWith(error, 'stale')) throw error;
      const latest = await loadExpense(opened.id);
      const theirs = valuesOf(latest);
      setOpened(latest);
      showMerged(editor.form, theirs, rebased(valuesOf(opened), editor.form.getValues(), theirs));
      throw error;
    }
  }

  const editor = useRecordForm({ schema: newExpense, defaults: valuesOf(opened), save });
  return editor;
}
