import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, View } from 'react-native';
import { Button } from 'react-native-paper';
import { t } from '@/locales';

export interface DateTriggerProps {
  label: string;
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  onPick: (value: string) => void;
  children: ReactNode;
}

const SATURDAY = 6;

/** Opens the platform's own date or time picker when its children are tapped. */
export function DateTrigger({
  label,
  mode = 'date',
  value,
  onPick,
  children,
}: DateTriggerProps): ReactElement {
  const [shown, setShown] = useState<Date>();
  const pick = (date: Date): void =>
    onPick(dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'));

  function open(): void {
    const start = value
      ? dayjs(mode === 'date' ? value : `2000-01-01T${value}`).toDate()
      : new Date();
    if (Platform.OS !== 'android') return setShown(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      firstDayOfWeek: SATURDAY,
      onValueChange: (_event, date) => pick(date),
    });
  }

  return (
    <>
      <Pressable role="button" aria-label={label} onPress={open} className="active:opacity-60">
        <View pointerEvents="none">{children}</View>
      </Pressable>
      {shown && (
        <Modal transparent animationType="fade" onRequestClose={() => setShown(undefined)}>
          <View className="flex-1 items-center justify-center bg-outline/60">
            <View className="rounded-hero bg-surface-container-high p-3">
              <DateTimePicker
                mode={mode}
                value={shown}
                display={mode === 'date' ? 'inline' : 'spinner'}
                locale={t('common.calendarLocale')}
                onValueChange={(_event, date) => setShown(date)}
              />
              <View className="flex-row justify-end">
                <Button onPress={() => setShown(undefined)}>{t('common.cancel')}</Button>
                <Button
                  onPress={() => {
                    setShown(undefined);
                    pick(shown);
                  }}
                >
                  {t('common.done')}
                </Button>
              </View>
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}
