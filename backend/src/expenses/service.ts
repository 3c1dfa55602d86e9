import { statusAfter, type Verdict } from '@diwan/contract/decisions';
import type {
  Expense,
  ExpenseChanges,
  ExpenseDecision,
  NewExpense,
} from '@diwan/contract/expenses';
import { roles } from '@diwan/contract/users';
import { eq, inArray } from 'drizzle-orm';
import { audienceOf } from '../access/audience';
import type { Context } from '../core/context';
import { createOnce } from '../core/create-once';
import { all, exists } from '../core/database/json';
import { lockRow } from '../core/database/locks';
import { readRecord } from '../core/database/paging';
import { permit, Refusal, stale } from '../core/refusal';
import { announce } from '../core/signals';
import { isManager } from '../core/viewer';
import { decide } from '../decisions/decide';
import { noDecision } from '../decisions/tables';
import { attach, replaceAttachments } from '../files/attachments';
import { alert } from '../notifications/alert';
import { requireProject } from '../projects/labels';
import { users } from '../users/tables';
import { expenseVisible, mayDecideExpense, mayEditExpense, mayRecordExpenses } from './policy';
import { expenses } from './tables';
import { expenseView } from './views';

type Cost = Pick<Expense, 'amount' | 'category'>;

export const readExpense = ({ db, viewer }: Context, id: string): Promise<Expense> =>
  readRecord(db, {
    select: expenseView(viewer),
    from: expenses,
    visible: expenseVisible(viewer),
    id,
  });

const managerRoles = roles.filter((role) => isManager({ id: '', role }));

const alertManagers = (context: Context, id: string, cost: Cost): Promise<void> =>
  alert(context, {
    type: 'expense_new',
    record_id: id,
    subject: cost.category,
    amount: cost.amount,
    to: inArray(users.role, managerRoles),
  });

export function createExpense(
  context: Context,
  { file_ids, ...fields }: NewExpense,
): Promise<Expense> {
  const { db, viewer } = context;
  const { project_id = null } = fields;
  permit(mayRecordExpenses(viewer));
  return createOnce(context, {
    id: fields.id,
    table: expenses,
    creator: expenses.created_by,
    async write(id) {
      await requireProject(context, project_id);
      await db.orm.insert(expenses).values({ ...fields, id, created_by: viewer.id });
      await attach(context, { owner_type: 'expense', owner_id: id, project_id }, file_ids);
      await alertManagers(context, id, fields);
      announce(context, 'expense', id);
    },
    read: (id) => readExpense(context, id),
  });
}

const mustResetFirst = (): Refusal =>
  new Refusal('wrong_state', {
    en: 'This expense is approved. A manager must reset it before it can be edited.',
    ar: 'هذا المصروف معتمد. يجب أن يلغي المدير القرار قبل تعديله.',
  });

/** A corrected expense is pending again, and so is news to the managers once more. */
export function updateExpense(
  context: Context,
  id: string,
  { version, file_ids, ...fields }: ExpenseChanges,
): Promise<Expense> {
  const { db, viewer } = context;
  return db.transaction(async () => {
    await lockRow(db, expenses, id);
    const before = await readExpense(context, id);
    permit(await db.read(exists(expenses, all(eq(expenses.id, id), mayEditExpense(viewer)))));
    if (before.status === 'approved') throw mustResetFirst();
    if (version !== before.version) throw stale();

    // Someone who has left the project may still correct what they spent on it.
    const { project_id = before.project_id } = fields;
    if (project_id !== before.project_id) await requireProject(context, project_id);

    const sawBefore = await audienceOf(db, 'expense', id);
    await db.orm
      .update(expenses)
      .set({ ...fields, ...noDecision, version: version + 1 })
      .where(eq(expenses.id, id));
    await replaceAttachments(
      context,
      { owner_type: 'expense', owner_id: id, project_id },
      file_ids,
    );

    const after = await readExpense(context, id);
    if (before.status === 'rejected') await alertManagers(context, id, after);
    announce(context, 'expense', id, sawBefore);
    return after;
  });
}

export const decideExpense = (
  context: Context,
  id: string,
  verdict: Verdict,
  { reason, version }: ExpenseDecision,
): Promise<Expense> =>
  decide(context, {
    table: expenses,
    id,
    verdict,
    reason,
    mayDecide: mayDecideExpense(context.viewer),
    read: () => readExpense(context, id),
    async onChange(before) {
      if (version !== undefined && version !== before.version) throw stale();
      // A new version keeps an edit that began earlier from wiping this decision unseen.
      await context.db.orm
        .update(expenses)
        .set({ version: before.version + 1 })
        .where(eq(expenses.id, id));
      if (verdict !== 'reset') {
        await alert(context, {
          type: 'expense_decided',
          record_id: id,
          subject: before.category,
          amount: before.amount,
          outcome: statusAfter[verdict],
          to: eq(users.id, before.created_by),
        });
      }
      announce(context, 'expense', id);
    },
  });
