import type { Project, ProjectStatus } from '@diwan/contract/projects';
import { useLocalSearchParams } from 'expo-router';
import type { Loadable } from '@/components/kit/loadable';
import { useProject, useSetProjectStatus } from '@/data/projects';
import { confirmStatus } from './confirmations';

export const useOpenedProject = (): Loadable<Project> =>
  useProject(useLocalSearchParams<{ id: string }>().id);

export function useStatusChange(project: Project): (status: ProjectStatus) => void {
  const { mutate } = useSetProjectStatus(project);
  return (status) => {
    if (status === project.status) return;
    void confirmStatus(project, status).then((agreed) => agreed && mutate(status));
  };
}
