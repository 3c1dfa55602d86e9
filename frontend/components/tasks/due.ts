import { addDays, daysBetween, dueGroupOf, type DueGroup } from '@diwan/contract/dates';
import type { Task } from '@diwan/contract/tasks';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { Choice } from '@/components/kit/Chip';
import { t } from '@/locales';
import { weekdayDate } from '@/locales/format';

export const dueIcons: Record<DueGroup, LucideIcon> = {
  overdue: ClockAlert,
  today: Calendar,
  week: CalendarDays,
  later: CalendarRange,
  undated: CalendarOff,
};

export const dueTitle = (group: DueGroup): string => t(`dashboard.groups.${group}`);

/** The props of a group's `SectionHeader`. */
export const dueSection = (
  group: DueGroup,
): { title: string; icon: LucideIcon; urgent: boolean } => ({
  title: dueTitle(group),
  icon: dueIcons[group],
  urgent: group === 'overdue',
});

export const isOverdue = ({ status, due_date }: Task, today: string): boolean =>
  status === 'open' && dueGroupOf(due_date, today) === 'overdue';

/** "3 days late", "Yesterday", "Today", "Tomorrow" or "Sat 9 Jan". */
export function dueLabel(due: string, today: string): string {
  const days = daysBetween(today, due);
  if (days < -1) return t('dashboard.task.late', { count: -days });
  if (days > 1) return weekdayDate(due);
  return t(days < 0 ? 'common.yesterday' : days > 0 ? 'common.tomorrow' : 'common.today');
}

export const dueShortcuts = (today: string): Choice<string>[] => [
  { label: t('common.today'), value: today },
  { label: t('common.tomorrow'), value: addDays(today, 1) },
  { label: t('dashboard.task.nextWeek'), value: addDays(today, 7) },
];
