import { useMemo } from 'react';
import type { Option, OptionSource } from '@/components/kit/OptionList';
import { usePeople, type PeopleFilters } from '@/data/people';
import { useProject, useProjects } from '@/data/projects';
import { useSearch } from '@/hooks/shell/useSearch';
import { t } from '@/locales';

export type { PeopleFilters };

export function useProjectOptions(): OptionSource {
  const [q, onSearch] = useSearch();
  const list = useProjects({ q });
  const data = useMemo(
    () =>
      list.data?.map(({ id, name, status }) => ({
        id,
        name,
        note: status === 'active' ? undefined : t(`projects.statuses.${status}`),
      })),
    [list.data],
  );
  return {
    onSearch,
    list: { ...list, data },
    emptyMessage: t(q ? 'common.nothingFound' : 'projects.none'),
  };
}

/** A project of which only the id is at hand, as from a link or a filter. */
export const useProjectOption = (id: string | null | undefined): Option | undefined =>
  useProject(id).data;

export function usePeopleOptions(filters: PeopleFilters): OptionSource {
  const [q, onSearch] = useSearch();
  const list = usePeople({ ...filters, q });
  const data = useMemo(
    () =>
      list.data?.map(({ id, name, role }) => ({
        id,
        name,
        note: role && t(`common.roles.${role}`),
      })),
    [list.data],
  );
  return {
    onSearch,
    list: { ...list, data },
    emptyMessage: t(q ? 'common.nothingFound' : 'common.nobodyToChoose'),
  };
}
