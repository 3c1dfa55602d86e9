import {
  projectRoutes,
  type NewProject,
  type Project,
  type ProjectChanges,
  type ProjectQuery,
  type ProjectStatus,
} from '@diwan/contract/projects';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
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

export const loadProject = (id: string, signal?: AbortSignal): Promise<Project> =>
  call(projectRoutes.read, { id, query: asOfToday() }, { signal });

/** Without an id it loads nothing. */
export function useProject(id: string | null | undefined): Loadable<Project> {
  const client = useQueryClient();
  return useRead(projectKeys.detail(id), (signal) => loadProject(id ?? '', signal), {
    enabled: Boolean(id),
    placeholderData: () => findInPages<Project>(client, projectKeys.lists, id ?? ''),
  });
}

/** How many of the project's open tasks these members are on; a shared one counts once. */
export async function countOpenTasksOf(id: string, memberIds: string[]): Promise<number> {
  const { members } = await call(projectRoutes.workload, { id });
  const theirs = members.filter((member) => memberIds.includes(member.id));
  return new Set(theirs.flatMap((member) => member.task_ids)).size;
}

const keep = (client: QueryClient, project: Project): unknown =>
  client.setQueryData(projectKeys.detail(project.id), project);

const update = (id: string, body: ProjectChanges): Promise<Project> =>
  call(projectRoutes.update, { id, query: asOfToday(), body });

export const useCreateProject = (): Writer<NewProject, Project> =>
  useWrite({
    kind: 'project',
    quiet: true,
    send: (body: NewProject) => call(projectRoutes.create, { query: asOfToday(), body }),
    keep,
  });

export const useUpdateProject = (): Writer<ProjectChanges & { id: string }, Project> =>
  useWrite({
    kind: 'project',
    quiet: true,
    send: ({ id, ...body }: ProjectChanges & { id: string }) => update(id, body),
    keep,
  });

export const useSetProjectStatus = (project: Project): Writer<ProjectStatus, Project> =>
  useWrite({
    kind: 'project',
    send: (status: ProjectStatus) => update(project.id, { status, version: project.version }),
    instant: {
      topics: ['project'],
      apply: (client, status) => keep(client, { ...project, status }),
    },
    keep,
  });

export const useAddMember = (): Writer<{ id: string; user_id: string }, Project> =>
  useWrite({
    kind: 'project',
    send: ({ id, user_id }: { id: string; user_id: string }) =>
      call(projectRoutes.addMember, { id, query: asOfToday(), body: { user_id } }),
    keep,
  });
