import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/kit/fields/field';
import { TextField } from '@/components/kit/fields/TextField';
import { maskMobile } from '@/forms/mobile';

export function MobileField<Values extends FieldValues>(field: FieldProps<Values>): ReactElement {
  return <TextField {...field} kind="phone" mask={maskMobile} />;
}
