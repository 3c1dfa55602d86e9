import type { ReactElement } from 'react';
import { Prompt, type PromptProps } from '@/components/kit/Prompt';
import { SectionHeader } from '@/components/kit/SectionHeader';
import type { Entry } from '@/hooks/dashboard/entries';
import type { TaskActions } from '@/hooks/tasks/useTaskActions';
import { ApprovalRow } from '../approvals/ApprovalRow';
import { dueSection } from '../tasks/due';
import { TaskRow } from '../tasks/TaskRow';
import { AwaitingHeader } from './AwaitingHeader';

interface EntryRowProps {
  entry: Entry;
  today: string;
  actions: TaskActions;
  idle: PromptProps;
}

export function EntryRow({ entry, today, actions, idle }: EntryRowProps): ReactElement {
  switch (entry.type) {
    case 'awaiting':
      return <AwaitingHeader count={entry.count} />;
    case 'approval':
      return <ApprovalRow approval={entry.approval} />;
    case 'group':
      return <SectionHeader {...dueSection(entry.group)} count={entry.count} />;
    case 'task':
      return <TaskRow task={entry.task} today={today} actions={actions} />;
    case 'noTasks':
      return <Prompt {...idle} />;
  }
}
