import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import type { FormActions } from '@/components/kit/FormScreen';
import { goBack } from '@/components/kit/navigation';
import { t } from '@/locales';
import { toast } from '@/stores/toasts';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmission } from './useSubmission';

interface RecordFormOptions<Values extends FieldValues, Valid, Saved> {
  schema: z.ZodType<Valid, Values>;
  defaults: DefaultValues<Values>;
  /** A create's comes from `useCreation`. Answer `undefined` to stay on the form. */
  save: (valid: Valid) => Promise<Saved | undefined>;
  /** Defaults to going back. */
  onSaved?: (saved: Saved) => void;
  /** Offers "Save and add another", which starts over from what this returns. */
  another?: (typed: Values) => DefaultValues<Values>;
}

export interface RecordForm<Values extends FieldValues, Valid> {
  form: UseFormReturn<Values, unknown, Valid>;
  actions: FormActions;
}

/** A whole-screen form that creates or edits a record. */
export function useRecordForm<Values extends FieldValues, Valid extends FieldValues, Saved>(
  options: RecordFormOptions<Values, Valid, Saved>,
): RecordForm<Values, Valid> {
  const { schema, defaults, save, onSaved = goBack, another } = options;
  const { form, submit, busy, failure } = useSubmission(schema, defaults);
  const release = useLeaveGuard(form.formState.isDirty);

  const saveThen = (next: (saved: Saved) => void) => (): void =>
    submit(async (valid) => {
      const saved = await save(valid);
      if (saved === undefined) return;
      toast(t('common.saved'));
      next(saved);
    });

  return {
    form,
    actions: {
      busy,
      failure,
      save: saveThen((saved) => {
        release();
        onSaved(saved);
      }),
      saveAndAddAnother: another && saveThen(() => form.reset(another(form.getValues()))),
    },
  };
}
