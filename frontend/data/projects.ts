import { projectRoutes, type Project, type ProjectQuery } from '@diwan/contract/projects';
import { useQueryClient } from '@tanstack/react-query';
import type { Loadable, PagedList } from '@/components/kit/loadable';
import { deviceToday } from '@/stores/today';
import { call } from './http';
import { findInPages, usePages, useRead } from './queries';
import { useWrite, type Writer } from './writes';

type ProjectFilters = Pick<ProjectQuery, 'status' | 'q'>;

const projectKeys = {
  lists: ['project', 'list'],
  list: (filters: ProjectFilters) => [...projectKeys.lists, filters] as const,
  detail: (id?: string | null) => ['project', 'detail', id] as const,
} as const;

// The date stays out of the keys, so that yesterday's cache still shows offline.
const asOfToday = (): { today: string } => ({ today: deviceToday() });

export const useProjects = (filters: ProjectFilters): PagedList<Project> =>
  usePages(
    projectKeys.list(filters),
    (cursor, signal) =>
      call(projectRoutes.list, { query: { ...filters, ...asOfToday(), cursor } }, { signal }),
    { searching: Boolean(filters.q) },
  );

/** Without an id it loads nothing. */
export function useProject(id: string | null | undefined): Loadable<Project> {
  const client = useQueryClient();
  return useRead(
    projectKeys.detail(id),
    (signal) => call(projectRoutes.read, { id: id ?? '', query: asOfToday() }, { signal }),
    {
      enabled: Boolean(id),
      placeholderData: () => findInPages<Project>(client, projectKeys.lists, id ?? ''),
    },
  );
}

export const useAddMember = (): Writer<{ id: string; user_id: string }, Project> =>
  useWrite({
    kind: 'project',
    send: ({ id, user_id }: { id: string; user_id: string }) =>
      call(projectRoutes.addMember, { id, query: asOfToday(), body: { user_id } }),
    keep: (client, project) => client.setQueryData(projectKeys.detail(project.id), project),
  });
