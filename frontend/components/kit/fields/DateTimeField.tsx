import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { DateTrigger } from '@/device/DateTrigger';
import { weekdayDate } from '@/locales/format';
import { useRoom } from '../useRoom';
import { FieldFace, FieldFrame, type FieldProps } from './field';

type DateTimeFieldProps<Values extends FieldValues> = FieldProps<Values> & { timeLabel: string };

/** Holds an instant in ISO 8601, picked as a date and a time of the device's zone. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  timeLabel,
  hint,
}: DateTimeFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const instant = dayjs(field.value);
  const [day, time] = [instant.format('YYYY-MM-DD'), instant.format('HH:mm')];
  const { invalid } = fieldState;

  function pick(local: string): void {
    const picked = dayjs(new Date(local));
    if (picked.isValid()) field.onChange(picked.toISOString());
  }

  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} focusRef={field.ref}>
      <View className="flex-row flex-wrap gap-3">
        <View className="grow-[2] basis-44">
          <DateTrigger label={label} value={day} onPick={(picked) => pick(`${picked}T${time}`)}>
            <FieldFace label={label} value={weekdayDate(day)} icon={Calendar} invalid={invalid} />
          </DateTrigger>
        </View>
        <View className={useRoom().narrow ? 'w-full' : 'grow basis-32'}>
          <DateTrigger
            mode="time"
            label={timeLabel}
            value={time}
            onPick={(picked) => pick(`${day}T${picked}`)}
          >
            <FieldFace label={timeLabel} value={time} icon={Clock} invalid={invalid} />
          </DateTrigger>
        </View>
      </View>
    </FieldFrame>
  );
}
