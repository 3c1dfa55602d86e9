import type { Dashboard } from '@diwan/contract/dashboard';
import { budgetUse, type BudgetUse } from '@diwan/contract/money';
import { router } from 'expo-router';
import { t } from '@/locales';
import { dinars, listed } from '@/locales/format';
import type { ColorRole } from '@/theme/palette';

export type Budget = Dashboard['budgets'][number];

const inks = { fine: 'primary', near: 'warning', over: 'error' } as const;

interface Standing extends Pick<BudgetUse, 'percent'> {
  over: boolean;
  ink: ColorRole;
  /** "57%"; a zero budget has none. */
  share: string | undefined;
  /** All that its bars show, in words. */
  sentence: string;
  open: () => void;
}

export function standingOf({ project_id, name, budget, spent }: Budget): Standing {
  const { percent, level } = budgetUse(budget, spent);
  const over = level === 'over';
  const share = percent === null ? undefined : `${percent}%`;
  const amounts = t('dashboard.budgets.bar', {
    name,
    spent: dinars(spent),
    budget: dinars(budget),
  });
  return {
    percent,
    over,
    share,
    ink: inks[level],
    sentence: listed([amounts, share, over && t('dashboard.budgets.over')]),
    open: () => router.push(`/projects/${project_id}`),
  };
}
