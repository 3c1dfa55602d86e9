import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Toggle } from '../Toggle';
import { FieldFrame, type FieldProps } from './field';

type SwitchFieldProps<Values extends FieldValues> = FieldProps<Values> & { disabled?: boolean };

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  disabled,
}: SwitchFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} focusRef={field.ref}>
      <Toggle
        label={label}
        on={Boolean(field.value)}
        onChange={field.onChange}
        disabled={disabled}
      />
    </FieldFrame>
  );
}
