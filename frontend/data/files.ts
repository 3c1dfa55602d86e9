import { fileRoutes, type StoredFile } from '@diwan/contract/files';
import type { QueryClient } from '@tanstack/react-query';
import type { Loadable, PagedList } from '@/components/kit/loadable';
import { call } from './http';
import { usePages, useRead } from './queries';

const fileKeys = {
  list: (filters: { project_id?: string }) => ['file', 'list', filters] as const,
  detail: (id: string) => ['file', 'detail', id] as const,
} as const;

export const useFiles = (project_id: string | undefined): PagedList<StoredFile> =>
  usePages(fileKeys.list({ project_id }), (cursor, signal) =>
    call(fileRoutes.list, { query: { project_id, cursor } }, { signal }),
  );

export const useFile = (id: string): Loadable<StoredFile> =>
  useRead(fileKeys.detail(id), (signal) => call(fileRoutes.read, { id }, { signal }));

/** Lets the preview open at once. It counts as stale, so lost access still shows. */
export function rememberFile(client: QueryClient, file: StoredFile): void {
  client.setQueryData(fileKeys.detail(file.id), file, { updatedAt: 1 });
}

export const pathOf = (id: string, what: 'content' | 'thumbnail' | 'picture'): string =>
  fileRoutes[what].path.replace(':id', id);
