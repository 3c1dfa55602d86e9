import type { Project } from '@diwan/contract/projects';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { AddButton } from '@/components/kit/AddButton';
import { ChipBar, ChoiceChips } from '@/components/kit/Chip';
import { TaskList } from '@/components/tasks/TaskList';
import type { TaskListFilters } from '@/hooks/tasks/useTaskList';
import { t } from '@/locales';
import type { TaskShelf } from './Overview';

const shelves: TaskShelf[] = ['open', 'overdue', 'closed'];

interface ProjectTasksProps {
  project: Project;
  shelf: TaskShelf;
  onShelf: (shelf: TaskShelf) => void;
}

export function ProjectTasks({ project, shelf, onShelf }: ProjectTasksProps): ReactElement {
  const filters: TaskListFilters = {
    project_id: project.id,
    status: shelf === 'closed' ? 'closed' : 'open',
    due: shelf === 'overdue' ? 'overdue' : undefined,
  };
  const add = project.can.add_task && {
    label: t('projects.newTask'),
    onPress: () => router.push({ pathname: '/tasks/new', params: { project_id: project.id } }),
  };
  return (
    <>
      <ChipBar>
        <ChoiceChips
          choices={shelves.map((value) => ({ value, label: t(`projects.shelves.${value}`) }))}
          value={shelf}
          onChange={onShelf}
        />
      </ChipBar>
      <TaskList
        filters={filters}
        empty={{
          icon: ListChecks,
          message: t(`projects.emptyShelves.${shelf}`),
          action: shelf === 'open' && add && { ...add, label: t('projects.addTask') },
        }}
      />
      {add && <AddButton {...add} />}
    </>
  );
}
