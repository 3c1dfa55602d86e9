import type { Expense, ExpenseQuery } from '@diwan/contract/expenses';
import { eq, sql, type SQL } from 'drizzle-orm';
import { all, columns, json, when } from '../core/database/json';
import { onPage, type Listing, type Order } from '../core/database/paging';
import { perRole } from '../core/database/templates';
import type { Viewer } from '../core/viewer';
import { decisionAbilities, decisionFields, isPending } from '../decisions/views';
import { attachmentsOf } from '../files/views';
import { ofProject, projectLabel } from '../projects/labels';
import { asMoney, remaining } from '../projects/spending';
import { person } from '../users/views';
import { mayDecideExpense, mayEditExpense, waysToSeeExpense } from './policy';
import { expenses } from './tables';

export const expenseView = perRole((viewer): SQL<Expense> => {
  const wouldLeave = ofProject(
    viewer,
    expenses.project_id,
    asMoney(sql`${remaining} - ${expenses.amount}`),
  );
  return json({
    ...columns(expenses, 'id', 'project_id', 'amount', 'category', 'vendor', 'spent_on', 'notes'),
    ...columns(expenses, 'created_by', 'created_at', 'version'),
    ...decisionFields(viewer, expenses),
    project: projectLabel(viewer, expenses.project_id),
    creator: person(viewer, expenses.created_by),
    files: attachmentsOf('expense', expenses.id),
    remaining_after: sql<string | null>`case when ${isPending(expenses)} then ${wouldLeave} end`,
    can: json({
      ...decisionAbilities(viewer, expenses, mayDecideExpense(viewer)),
      edit: all(sql`${expenses.status} <> 'approved'`, mayEditExpense(viewer)),
    }),
  });
});

export function expenseListing(viewer: Viewer, query: ExpenseQuery): Listing<Expense> {
  const order: Order = {
    by: [expenses.spent_on, expenses.created_at, expenses.id],
    descending: true,
  };
  const filters = all(
    when(query.status, (status) => eq(expenses.status, status)),
    when(query.project_id, (id) => eq(expenses.project_id, id)),
  );
  const ways = waysToSeeExpense(viewer).map((visible) => all(visible, filters));
  return {
    select: expenseView(viewer),
    from: expenses,
    where: onPage(expenses, ways, order, query),
    order,
  };
}
