import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTrigger } from '@/device/DateTrigger';
import { t } from '@/locales';
import { weekdayDate } from '@/locales/format';
import { ChipGroup, ChoiceChips, type Choice } from '../Chip';
import { ClearButton } from './ClearButton';
import { FieldFace, FieldFrame, type FieldProps } from './field';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** It can be cleared, to `null`. */
  optional?: boolean;
  shortcuts?: Choice<string>[];
}

/** Holds `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
  shortcuts,
}: DateFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const day = (field.value as string | undefined) ?? null;
  const clearable = optional && day !== null;
  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} focusRef={field.ref}>
      <DateTrigger label={label} value={day} onPick={field.onChange}>
        <FieldFace
          label={label}
          value={day ? weekdayDate(day) : undefined}
          icon={clearable ? undefined : Calendar}
          invalid={fieldState.invalid}
        />
      </DateTrigger>
      {clearable && <ClearButton name={label} onPress={() => field.onChange(null)} />}
      {shortcuts && (
        <ChipGroup label={t('common.quickDates')}>
          <ChoiceChips choices={shortcuts} value={day} onChange={field.onChange} />
        </ChipGroup>
      )}
    </FieldFrame>
  );
}
