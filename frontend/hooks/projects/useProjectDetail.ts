import type { Project, ProjectStatus } from '@diwan/contract/projects';
import type { Loadable } from '@/components/kit/loadable';
import { useProject, useSetProjectStatus } from '@/data/projects';
import { useRouteId } from '@/hooks/shell/useRouteId';
import { confirmStatus } from './confirmations';

export const useRouteProject = (): Loadable<Project> => useProject(useRouteId());

export function useStatusChange(project: Project): (status: ProjectStatus) => void {
  const { mutate } = useSetProjectStatus(project);
  return (status) => {
    if (status === project.status) return;
    void confirmStatus(project, status).then((agreed) => agreed && mutate(status));
  };
}
