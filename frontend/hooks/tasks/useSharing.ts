import type { NewTask } from '@diwan/contract/tasks';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useProject } from '@/data/projects';
import { t } from '@/locales';

export interface Sharing {
  projectId: string | undefined;
  shared: boolean;
  disabled: boolean;
  hint: string;
}

/** "Share with client", for a task that is now in the project `home`, if any. */
export function useSharing(
  { control, watch, setValue }: UseFormReturn<NewTask, unknown, NewTask>,
  home?: string | null,
): Sharing {
  const projectId = useWatch({ control, name: 'project_id' }) ?? undefined;
  const shared = useWatch({ control, name: 'client_visible' }) ?? false;
  const members = useProject(projectId).data?.members;

  // Another project means another client.
  useEffect(() => {
    let before = projectId;
    return watch(({ project_id }, { name }) => {
      if (name !== 'project_id' || project_id === before) return;
      before = project_id ?? undefined;
      setValue('client_visible', false, { shouldDirty: true });
    }).unsubscribe;
  }, [projectId, watch, setValue]);

  const moved = Boolean(home) && projectId !== home;
  function situation(): 'needsProject' | 'moved' | 'off' | 'on' | 'noClient' {
    if (!projectId) return 'needsProject';
    if (moved) return 'moved';
    if (!shared) return 'off';
    return members?.every(({ role }) => role !== 'client') ? 'noClient' : 'on';
  }
  return {
    projectId,
    shared,
    disabled: !projectId || moved,
    hint: t(`tasks.sharing.${situation()}`),
  };
}
