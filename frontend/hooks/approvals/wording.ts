import type { Approval } from '@diwan/contract/approvals';
import type { Expense } from '@diwan/contract/expenses';
import dayjs from 'dayjs';
import { t } from '@/locales';
import { dinars, dotted, figure } from '@/locales/format';

const TITLE_LENGTH = 100;

/** An item's text can run to pages; rows, labels and messages take its start. */
function excerpt(text: string): string {
  const letters = Array.from(text.replace(/\s+/g, ' '));
  return letters.slice(0, TITLE_LENGTH).join('') + (letters.length > TITLE_LENGTH ? '…' : '');
}

export const titleOf = (record: Approval): string =>
  record.kind === 'expense'
    ? dotted(dinars(record.amount), excerpt(record.category))
    : excerpt(record.text);

export type Length = 'short' | 'long';

export interface BudgetEffect {
  label: string;
  over: boolean;
}

/** What approving would do to the project's budget, for a row or as a sentence. */
export function budgetEffect(
  { remaining_after }: Expense,
  length: Length,
): BudgetEffect | undefined {
  if (remaining_after === null) return undefined;
  const over = remaining_after.startsWith('-');
  const amount = (length === 'short' ? figure : dinars)(remaining_after.replace('-', ''));
  return { over, label: t(`approvals.${over ? 'over' : 'leaves'}.${length}`, { amount }) };
}

/** "2 days" or "2d": the time since an instant, in its largest whole unit. */
export function timeSince(instant: string, length: Length): string {
  const units = ['day', 'hour', 'minute'] as const;
  const unit = units.find((each) => dayjs().diff(instant, each) > 0) ?? 'minute';
  return t(`approvals.waited.${length}.${unit}`, {
    count: Math.max(1, dayjs().diff(instant, unit)),
  });
}

/** Says whose decision came first. */
export const decidedFirst = (record: Approval): string =>
  t(record.status === 'approved' ? 'approvals.alreadyApproved' : 'approvals.alreadyRejected', {
    name: record.decider?.name,
    what: titleOf(record),
  });
