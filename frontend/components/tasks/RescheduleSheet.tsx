import type { Task } from '@diwan/contract/tasks';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/kit/Icon';
import { Sheet } from '@/components/kit/Sheet';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { DateTrigger } from '@/device/DateTrigger';
import { t } from '@/locales';
import { weekdayDate } from '@/locales/format';
import { dueShortcuts } from './due';

interface RescheduleSheetProps {
  task: Task;
  today: string;
  onPick: (day: string) => void;
  onClose: () => void;
}

const line = 'flex-row items-center gap-3 border-t border-outline-variant/50 px-4 py-3.5';

export function RescheduleSheet(props: RescheduleSheetProps): ReactElement {
  const { task, today, onPick, onClose } = props;
  function pick(day: string): void {
    onClose();
    onPick(day);
  }
  return (
    <Sheet title={t('dashboard.task.reschedule')} onClose={onClose}>
      <Text color="onSurfaceVariant" numberOfLines={2} className="mx-4 mb-3">
        {task.title}
      </Text>
      {dueShortcuts(today).map(({ label, value }) => (
        <Tap key={value} onPress={() => pick(value)} className={line}>
          <Text variant="title" className="flex-1">
            {label}
          </Text>
          <Text variant="note" color="onSurfaceVariant">
            {weekdayDate(value)}
          </Text>
        </Tap>
      ))}
      <DateTrigger label={t('dashboard.task.pickDate')} value={task.due_date} onPick={pick}>
        <View className={line}>
          <Text variant="title" className="flex-1">
            {t('dashboard.task.pickDate')}
          </Text>
          <Icon icon={CalendarDays} />
        </View>
      </DateTrigger>
    </Sheet>
  );
}
