import { budgetUse, type BudgetUse } from '@diwan/contract/money';
import { currentLocale, t } from '@/locales';
import type { ColorRole } from '@/theme/palette';

const colors: Record<BudgetUse['level'], ColorRole> = {
  fine: 'primary',
  near: 'warning',
  over: 'error',
};

interface Spending {
  over: boolean;
  /** "57%". A zero budget has none. */
  percentage: string | undefined;
  bar: { label: string; percent: number; color: ColorRole };
}

/** After Arabic words, the sign would change sides. */
const percentageOf = (percent: number): string =>
  currentLocale() === 'ar' ? `\u2066${percent}%\u2069` : `${percent}%`;

export function spendingOf(budget: string, spent: string): Spending {
  const { percent, level } = budgetUse(budget, spent);
  const over = level === 'over';
  return {
    over,
    percentage: percent === null ? undefined : percentageOf(percent),
    bar: {
      label: t(`projects.budgetLevels.${level}`),
      percent: percent ?? (over ? 100 : 0),
      color: colors[level],
    },
  };
}
