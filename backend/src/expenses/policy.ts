import { eq, type SQL } from 'drizzle-orm';
import { bool, either } from '../core/database/json';
import { isEmployee, isManager, type Subject } from '../core/viewer';
import { memberOf } from '../projects/policy';
import { expenses } from './tables';

export function waysToSeeExpense(subject: Subject): SQL[] {
  if (isManager(subject) || !isEmployee(subject)) return [bool(isManager(subject))];
  return [eq(expenses.created_by, subject.id), memberOf(subject, expenses.project_id)];
}

export const expenseVisible = (subject: Subject): SQL<boolean> =>
  either(...waysToSeeExpense(subject));

export const mayRecordExpenses = isEmployee;

export const mayEditExpense = (subject: Subject): SQL<boolean> =>
  either(isManager(subject), eq(expenses.created_by, subject.id));

export const mayDecideExpenses = isManager;

export const mayDecideExpense = (subject: Subject): SQL<boolean> =>
  bool(mayDecideExpenses(subject));
