import type { Approval } from '@diwan/contract/approvals';
import type { Dashboard } from '@diwan/contract/dashboard';
import type { Expense } from '@diwan/contract/expenses';
import type { MeetingItem } from '@diwan/contract/meeting-items';
import type { Page } from '@diwan/contract/paging';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { approvalKeys, type ApprovalFilters } from './approvals';
import { dashboardKey } from './dashboard-key';
import { expenseKeys } from './expenses';
import { meetingKeys } from './meetings';
import { editPages } from './queries';

const placeOf = ({ created_at, id }: Approval): string => created_at + id;

const swapped = <Item extends { id: string }>(items: Item[], record: Item): Item[] =>
  items.map((item) => (item.id === record.id ? record : item));

/** One stretch of the inbox without the record, or with it at its place by age. */
function requeued(items: Approval[], record: Approval, waitsHere: boolean): Approval[] {
  const others = items.filter(({ id }) => id !== record.id);
  if (!waitsHere) return others;
  return [...others, record].sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1));
}

function showInInbox(client: QueryClient, record: Approval): void {
  const lists = client.getQueriesData<InfiniteData<Page<Approval>>>({
    queryKey: approvalKeys.lists,
  });
  for (const [key, data] of lists) {
    const { kind = record.kind } = key[2] as ApprovalFilters;
    if (!data || kind !== record.kind) continue;
    const home = data.pages.find(
      ({ items, next_cursor }) =>
        next_cursor === null || items.some((item) => placeOf(item) >= placeOf(record)),
    );
    const pages = data.pages.map((page) => ({
      ...page,
      items: requeued(page.items, record, record.can.approve && page === home),
    }));
    client.setQueryData(key, { ...data, pages });
  }
}

/** Shows a record's decision wherever it is cached. `waiting` is what that adds to the count. */
export function showDecision(client: QueryClient, record: Approval, waiting = 0): void {
  client.setQueryData<Dashboard>(
    dashboardKey,
    (dashboard) =>
      dashboard && {
        ...dashboard,
        approvals: requeued(dashboard.approvals, record, record.can.approve),
        counts: {
          ...dashboard.counts,
          awaiting_approval: Math.max(0, dashboard.counts.awaiting_approval + waiting),
        },
      },
  );
  showInInbox(client, record);
  if (record.kind === 'expense') {
    editPages<Expense>(client, expenseKeys.lists, (items) => swapped(items, record));
    client.setQueryData<Expense>(expenseKeys.detail(record.id), (cached) => cached && record);
  } else {
    client.setQueryData<{ items: MeetingItem[] }>(
      meetingKeys.detail(record.meeting_id),
      (meeting) => meeting && { ...meeting, items: swapped(meeting.items, record) },
    );
  }
}
