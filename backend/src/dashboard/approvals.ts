import type { Approval, ApprovalKind } from '@diwan/contract/approvals';
import type { PageQuery } from '@diwan/contract/paging';
import { eq, sql, type SQL } from 'drizzle-orm';
import { all, bool, count, literal, one } from '../core/database/json';
import { keyset, type Listing } from '../core/database/paging';
import type { Viewer } from '../core/viewer';
import { isPending, type Decidable } from '../decisions/views';
import { mayDecideExpense } from '../expenses/policy';
import { expenses } from '../expenses/tables';
import { expenseView } from '../expenses/views';
import { itemView } from '../meetings/item-views';
import { mayDecideItem } from '../meetings/policy';
import { meetingItems } from '../meetings/tables';

interface Inbox {
  kind: ApprovalKind;
  table: Decidable;
  view: (viewer: Viewer) => SQL;
  mayDecide: (viewer: Viewer) => SQL;
}

const inboxes: Inbox[] = [
  { kind: 'meeting_item', table: meetingItems, view: itemView, mayDecide: mayDecideItem },
  { kind: 'expense', table: expenses, view: expenseView, mayDecide: mayDecideExpense },
];

const awaiting = (viewer: Viewer, { table, mayDecide }: Inbox): SQL =>
  all(isPending(table), mayDecide(viewer));

export const approvalCount = (viewer: Viewer): SQL<number> =>
  sql`${sql.join(
    inboxes.map((inbox) => count(inbox.table, awaiting(viewer, inbox))),
    sql` + `,
  )}`;

/** Takes a page of keys from each kind's own index, and builds only the records that remain. */
export function approvalListing(
  viewer: Viewer,
  page: PageQuery & { kind?: ApprovalKind },
): Listing<Approval> {
  const chosen = inboxes.filter(({ kind }) => (page.kind ?? kind) === kind);
  const heads = chosen.map((inbox) => {
    const { kind, table } = inbox;
    const { after, tail } = keyset({ by: [table.created_at, table.id] }, page);
    return sql`(select ${literal(kind)} as kind, ${table.id}, ${table.created_at} from ${table}
      where ${all(awaiting(viewer, inbox), after)} ${tail})`;
  });
  const records = chosen.map(
    ({ kind, table, view }) =>
      sql` when ${literal(kind)} then ${one(view(viewer), table, eq(table.id, sql`waiting.id`))}`,
  );
  return {
    select: sql`(case waiting.kind ${sql.join(records)} end)::jsonb || jsonb_build_object('kind', waiting.kind)`,
    from: sql`(${sql.join(heads, sql` union all `)}) waiting`,
    where: bool(true),
    order: { by: [sql`waiting.created_at`, sql`waiting.id`] },
  };
}
