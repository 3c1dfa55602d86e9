import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** For a record without a version: sending only these keeps what others changed meanwhile. */
export function changedFields<Values extends FieldValues, Valid extends FieldValues>(
  form: UseFormReturn<Values, unknown, Valid>,
  valid: Valid,
): Partial<Valid> {
  const typed: FieldValues = form.getValues();
  const loaded: FieldValues = form.formState.defaultValues ?? {};
  const changed = Object.entries(valid).filter(
    ([name]) => JSON.stringify(typed[name]) !== JSON.stringify(loaded[name]),
  );
  return Object.fromEntries(changed) as Partial<Valid>;
}
