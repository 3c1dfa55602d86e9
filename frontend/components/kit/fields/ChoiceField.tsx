import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup, ChoiceChips, type Choice } from '../Chip';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './field';

type ChoiceFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  choices: Choice<unknown>[];
};

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} focusRef={field.ref}>
      <Text variant="note" color="onSurfaceVariant" className="px-1">
        {label}
      </Text>
      <ChipGroup label={label}>
        <ChoiceChips choices={choices} value={field.value} onChange={field.onChange} />
      </ChipGroup>
    </FieldFrame>
  );
}
