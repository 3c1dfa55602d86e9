import type { ReactElement } from 'react';
import { memoByValue } from '@/components/kit/memo-by-value';
import { Pager, type PagerPage } from '@/components/kit/Pager';
import type { Summary } from '@/hooks/dashboard/useToDo';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';
import { BudgetCard } from './BudgetCard';
import { CountsCard } from './CountsCard';
import { TeamCard } from './TeamCard';

// Closing a task changes the counts, and should not draw the chart again.
const Budgets = memoByValue(BudgetCard);

export function SummaryPager({ counts, budgets, team }: Summary): ReactElement {
  const pages: PagerPage[] = [
    { title: t('dashboard.summary'), content: <CountsCard counts={counts} /> },
  ];
  if (useAccount().can.see_expenses) {
    pages.push({ title: t('dashboard.budgets.title'), content: <Budgets budgets={budgets} /> });
  }
  if (team) pages.push({ title: t('dashboard.team.title'), content: <TeamCard team={team} /> });
  return <Pager key={pages.length} pages={pages} />;
}
