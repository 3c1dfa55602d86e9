import type { ReactElement } from 'react';
import type { PromptProps } from '@/components/kit/Prompt';
import { RecordList } from '@/components/kit/RecordList';
import { SectionHeader } from '@/components/kit/SectionHeader';
import { isGroup, useTaskList, type TaskListFilters } from '@/hooks/tasks/useTaskList';
import { dueSection } from './due';
import { TaskRow } from './TaskRow';

interface TaskListProps {
  filters: TaskListFilters;
  header?: ReactElement;
  empty: PromptProps;
}

/** Fills its parent. Open tasks are grouped by due date. */
export function TaskList({ filters, header, empty }: TaskListProps): ReactElement {
  const { list, today, actions } = useTaskList(filters);
  return (
    <RecordList
      // Another set of tasks starts from its top.
      key={JSON.stringify({ ...filters, q: undefined })}
      list={list}
      header={header}
      empty={empty}
      isHeader={isGroup}
      renderItem={(item) =>
        isGroup(item) ? (
          <SectionHeader {...dueSection(item.id)} />
        ) : (
          <TaskRow
            task={item}
            today={today}
            actions={actions}
            withAssignees
            inProject={filters.project_id !== undefined}
          />
        )
      }
    />
  );
}
