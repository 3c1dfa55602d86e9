import { dueGroups, type DueGroup } from '@diwan/contract/dates';
import type { ReactElement } from 'react';
import { ChipBar } from '@/components/kit/Chip';
import { FilterChip } from '@/components/kit/FilterChip';
import { OptionRow } from '@/components/kit/OptionList';
import { PeoplePicker } from '@/components/pickers/PeoplePicker';
import { ProjectPicker } from '@/components/pickers/ProjectPicker';
import { useAccount } from '@/hooks/shell/useAccount';
import type { TasksTab } from '@/hooks/tasks/useTasksTab';
import { t } from '@/locales';
import { dueTitle } from './due';

const ME = 'me';

export function TaskFilterBar({ tab }: { tab: TasksTab }): ReactElement {
  const { filters, change, assigneeName, projectName } = tab;
  const employee = useAccount().role !== 'client';
  // A closed task is never overdue.
  const dueName = (group: DueGroup): string =>
    group === 'overdue' && filters.status === 'closed' ? t('tasks.filters.past') : dueTitle(group);
  return (
    <ChipBar>
      <FilterChip
        tall
        label={t('tasks.filters.assignee')}
        applied={Boolean(filters.mine ?? filters.assignee_id)}
        name={assigneeName}
        onChange={(person) =>
          change(
            person?.id === ME ? { mine: 'true' } : { mine: undefined, assignee_id: person?.id },
          )
        }
      >
        {(selection) => (
          <>
            {employee && (
              <OptionRow {...selection} option={{ id: ME, name: t('tasks.filters.mine') }} />
            )}
            <PeoplePicker {...selection} among={{}} />
          </>
        )}
      </FilterChip>
      <FilterChip
        tall
        label={t('common.project')}
        applied={Boolean(filters.project_id)}
        name={projectName}
        onChange={(project) => change({ project_id: project?.id })}
      >
        {(selection) => <ProjectPicker {...selection} />}
      </FilterChip>
      <FilterChip
        label={t('tasks.filters.due')}
        applied={Boolean(filters.due)}
        name={filters.due && dueName(filters.due)}
        onChange={(group) => change({ due: group?.id })}
      >
        {(selection) =>
          dueGroups.map((id) => (
            <OptionRow key={id} {...selection} option={{ id, name: dueName(id) }} />
          ))
        }
      </FilterChip>
    </ChipBar>
  );
}
