const DAY_MS = 86_400_000;
const WEEK_DAYS = 7;

export const agencyTimeZone = 'Asia/Kuwait';

/** Calendar arithmetic on `YYYY-MM-DD`, which no time zone or clock change can shift. */
export const addDays = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Today in Kuwait (UTC+3 all year), for a caller who names no date of their own. */
export const agencyToday = (): string =>
  new Date(Date.now() + DAY_MS / 8).toISOString().slice(0, 10);

export const dueGroups = ['overdue', 'today', 'week', 'later', 'undated'] as const;
export type DueGroup = (typeof dueGroups)[number];

export interface DueRange {
  due_from?: string;
  /** Exclusive. */
  due_before?: string;
  undated?: boolean;
}

/** Each group as a filter of the task list. */
export const dueRanges = (today: string): Record<DueGroup, DueRange> => ({
  overdue: { due_before: today },
  today: { due_from: today, due_before: addDays(today, 1) },
  week: { due_from: addDays(today, 1), due_before: addDays(today, WEEK_DAYS + 1) },
  later: { due_from: addDays(today, WEEK_DAYS + 1) },
  undated: { undated: true },
});

export function dueGroupOf(due: string | null, today: string): DueGroup {
  if (due === null) return 'undated';
  if (due <= today) return due < today ? 'overdue' : 'today';
  return daysBetween(today, due) <= WEEK_DAYS ? 'week' : 'later';
}
