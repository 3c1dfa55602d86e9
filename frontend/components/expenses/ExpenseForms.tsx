import type { Expense } from '@diwan/contract/expenses';
import { limits } from '@diwan/contract/limits';
import type { ReactElement } from 'react';
import { AttachmentsField } from '@/components/files/AttachmentsField';
import { DateField } from '@/components/kit/fields/DateField';
import { TextField } from '@/components/kit/fields/TextField';
import { FormScreen } from '@/components/kit/FormScreen';
import { Notice } from '@/components/kit/Notice';
import { ProjectField } from '@/components/pickers/ProjectPicker';
import { useExpenseEditor, useNewExpense, type ExpenseForm } from '@/hooks/expenses/useExpenseForm';
import { t } from '@/locales';

interface ExpenseFieldsProps {
  form: ExpenseForm['form'];
  expense?: Expense;
}

function ExpenseFields({ form: { control }, expense }: ExpenseFieldsProps): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name="amount"
        label={t('expenses.amount')}
        kind="amount"
        autoFocus={!expense}
      />
      <TextField
        control={control}
        name="category"
        label={t('expenses.category')}
        hint={t('expenses.categoryHint')}
        limit={limits.title}
      />
      <DateField control={control} name="spent_on" label={t('expenses.date')} />
      <ProjectField control={control} name="project_id" label={t('common.project')} />
      <TextField
        control={control}
        name="vendor"
        label={t('expenses.vendor')}
        limit={limits.title}
      />
      <TextField
        control={control}
        name="notes"
        label={t('expenses.notes')}
        kind="paragraphs"
        limit={limits.longText}
      />
      <AttachmentsField
        control={control}
        name="file_ids"
        label={t('expenses.receipts')}
        ownerType="expense"
        known={expense?.files}
      />
    </>
  );
}

export function NewExpenseForm(): ReactElement {
  const { form, actions } = useNewExpense();
  return (
    <FormScreen title={t('expenses.new')} actions={actions}>
      <ExpenseFields form={form} />
    </FormScreen>
  );
}

export function ExpenseEditor({ expense }: { expense: Expense }): ReactElement {
  const { form, actions } = useExpenseEditor(expense);
  const { status, reason } = expense;
  return (
    <FormScreen
      title={t('expenses.edit')}
      actions={actions}
      saveLabel={status === 'rejected' ? t('expenses.resubmit') : undefined}
    >
      <Notice
        tone="warning"
        message={status === 'rejected' && !!reason && t('expenses.rejectedFor', { reason })}
      />
      <ExpenseFields form={form} expense={expense} />
    </FormScreen>
  );
}
