import { dueGroups, type DueGroup } from '@diwan/contract/dates';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Chip, ChipBar } from '@/components/kit/Chip';
import { OptionRow, type Selection } from '@/components/kit/OptionList';
import { Sheet } from '@/components/kit/Sheet';
import { PeoplePicker } from '@/components/pickers/PeoplePicker';
import { ProjectPicker } from '@/components/pickers/ProjectPicker';
import { useAccount } from '@/hooks/shell/useAccount';
import type { TasksTab } from '@/hooks/tasks/useTasksTab';
import { t } from '@/locales';
import { dueTitle } from './due';

interface FilterProps {
  label: string;
  applied: boolean;
  /** The chosen value, once its name has loaded. */
  name: string | undefined;
  onChange: (id: string | undefined) => void;
  tall?: boolean;
  children: (selection: Selection) => ReactNode;
}

function Filter({ label, applied, name, onChange, tall, children }: FilterProps): ReactElement {
  const [open, setOpen] = useState(false);
  if (applied) {
    return (
      <Chip
        tone="secondary"
        label={name ?? label}
        endIcon={X}
        hint={t('common.clear', { name: name ?? label })}
        onPress={() => onChange(undefined)}
      />
    );
  }
  function onToggle({ id }: { id: string }): void {
    setOpen(false);
    onChange(id);
  }
  return (
    <>
      <Chip label={label} endIcon={ChevronDown} onPress={() => setOpen(true)} />
      {open && (
        <Sheet tall={tall} title={label} onClose={() => setOpen(false)}>
          {children({ chosenIds: [], onToggle })}
        </Sheet>
      )}
    </>
  );
}

const ME = 'me';

export function TaskFilterBar({ tab }: { tab: TasksTab }): ReactElement {
  const { filters, change, assigneeName, projectName } = tab;
  const employee = useAccount().role !== 'client';
  // A closed task is never overdue.
  const dueName = (group: DueGroup): string =>
    group === 'overdue' && filters.status === 'closed' ? t('tasks.filters.past') : dueTitle(group);
  return (
    <ChipBar>
      <Filter
        tall
        label={t('tasks.filters.assignee')}
        applied={Boolean(filters.mine ?? filters.assignee_id)}
        name={assigneeName}
        onChange={(id) =>
          change(id === ME ? { mine: 'true' } : { mine: undefined, assignee_id: id })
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
      </Filter>
      <Filter
        tall
        label={t('common.project')}
        applied={Boolean(filters.project_id)}
        name={projectName}
        onChange={(project_id) => change({ project_id })}
      >
        {(selection) => <ProjectPicker {...selection} />}
      </Filter>
      <Filter
        label={t('tasks.filters.due')}
        applied={Boolean(filters.due)}
        name={filters.due && dueName(filters.due)}
        onChange={(due) => change({ due })}
      >
        {(selection) =>
          dueGroups.map((id) => (
            <OptionRow key={id} {...selection} option={{ id, name: dueName(id) }} />
          ))
        }
      </Filter>
    </ChipBar>
  );
}
