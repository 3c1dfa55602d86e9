import type { Dashboard } from '@diwan/contract/dashboard';
import { router } from 'expo-router';
import { spendingOf } from '@/components/projects/spending';
import { t } from '@/locales';
import { dinars, listed } from '@/locales/format';
import type { ColorRole } from '@/theme/palette';

export type Budget = Dashboard['budgets'][number];

interface Standing {
  percent: number;
  over: boolean;
  ink: ColorRole;
  /** "57%"; a zero budget has none. */
  share: string | undefined;
  /** All that its bars show, in words. */
  sentence: string;
  open: () => void;
}

export function standingOf({ project_id, name, budget, spent }: Budget): Standing {
  const { over, percentage: share, bar } = spendingOf(budget, spent);
  const amounts = t('dashboard.budgets.bar', {
    name,
    spent: dinars(spent),
    budget: dinars(budget),
  });
  return {
    percent: bar.percent,
    over,
    share,
    ink: bar.color,
    sentence: listed([amounts, share, over && t('dashboard.budgets.over')]),
    open: () => router.push(`/projects/${project_id}`),
  };
}
