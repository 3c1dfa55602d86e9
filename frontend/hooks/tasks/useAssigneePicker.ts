import { useState } from 'react';
import type { Option, Selection } from '@/components/kit/OptionList';
import { useAddMember, useProject } from '@/data/projects';
import type { PeopleFilters } from '@/hooks/pickers/useOptions';
import { t } from '@/locales';
import { ask } from '@/stores/questions';
import type { Sharing } from './useSharing';

interface AssigneePicker extends Selection {
  among: PeopleFilters;
  /** A manager may look beyond the project's members. */
  mayWiden: boolean;
  widened: boolean;
  setWidened: (widened: boolean) => void;
}

export function useAssigneePicker(
  { projectId, shared }: Sharing,
  { chosenIds, onToggle }: Selection,
): AssigneePicker {
  const project = useProject(projectId).data;
  const addMember = useAddMember();
  const [widened, setWidened] = useState(false);

  async function choose(person: Option): Promise<void> {
    const belongs =
      chosenIds.includes(person.id) || project?.members.some(({ id }) => id === person.id);
    if (!project || !widened || belongs) return onToggle(person);
    const agreed = await ask({
      title: t('tasks.join.title', { name: person.name }),
      message: t('tasks.join.message', { project: project.name }),
      confirmLabel: t('tasks.join.confirm'),
    });
    if (!agreed) return;
    addMember.mutate({ id: project.id, user_id: person.id }, { onSuccess: () => onToggle(person) });
  }

  return {
    chosenIds,
    several: true,
    onToggle: (person) => void choose(person),
    among: {
      active: true,
      project_id: widened ? undefined : projectId,
      group: shared ? undefined : 'employees',
    },
    mayWiden: project?.can.edit ?? false,
    widened,
    setWidened,
  };
}
