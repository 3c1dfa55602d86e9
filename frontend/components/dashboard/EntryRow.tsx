import type { ReactElement } from 'react';
import { memoByValue } from '@/components/kit/memo-by-value';
import { SectionHeader } from '@/components/kit/SectionHeader';
import type { Entry } from '@/hooks/dashboard/entries';
import type { TaskActions } from '@/hooks/tasks/useTaskActions';
import { ApprovalRow } from '../approvals/ApprovalRow';
import { dueSection } from '../tasks/due';
import { TaskRow } from '../tasks/TaskRow';
import { AwaitingHeader } from './AwaitingHeader';

interface EntryRowProps {
  entry: Exclude<Entry, { type: 'noTasks' }>;
  today: string;
  actions: TaskActions;
}

export const EntryRow = memoByValue(function EntryRow({
  entry,
  today,
  actions,
}: EntryRowProps): ReactElement {
  switch (entry.type) {
    case 'awaiting':
      return <AwaitingHeader count={entry.count} />;
    case 'approval':
      return <ApprovalRow approval={entry.approval} />;
    case 'group':
      return <SectionHeader {...dueSection(entry.group)} count={entry.count} />;
    case 'task':
      return <TaskRow task={entry.task} today={today} actions={actions} />;
  }
});
