import { projectStatuses, type Project, type ProjectStatus } from '@diwan/contract/projects';
import { router, useLocalSearchParams } from 'expo-router';
import type { Action } from '@/components/kit/Button';
import type { PagedList } from '@/components/kit/loadable';
import { useProjects } from '@/data/projects';
import { useAccount } from '@/hooks/shell/useAccount';
import { useRouteSearch } from '@/hooks/shell/useRouteSearch';
import { t } from '@/locales';

interface ProjectList {
  list: PagedList<Project>;
  status: ProjectStatus | undefined;
  onStatus: (status: ProjectStatus | undefined) => void;
  searching: boolean;
  setSearching: (searching: boolean) => void;
  onSearch: (typed: string) => void;
  create: Action | false;
  empty: { message: string; action?: Action | false };
}

const setSearching = (searching: boolean): void =>
  router.setParams({ search: searching ? '1' : undefined });

export function useProjectList(): ProjectList {
  const params = useLocalSearchParams<{ status?: string }>();
  const status = projectStatuses.find((each) => each === params.status);
  const { searching, q, onSearch } = useRouteSearch();
  const onStatus = (chosen?: ProjectStatus): void => router.setParams({ status: chosen });
  const create = useAccount().can.create_project && {
    label: t('projects.new'),
    onPress: () => router.push('/projects/new'),
  };

  function empty(): ProjectList['empty'] {
    const showAll = status && { label: t('projects.showAll'), onPress: () => onStatus() };
    if (q) return { message: t('common.nothingFound'), action: showAll };
    if (status) return { message: t('projects.noneWithStatus'), action: showAll };
    if (!create) return { message: t('projects.noneForYou') };
    return { message: t('projects.none'), action: { ...create, label: t('projects.createFirst') } };
  }

  return {
    list: useProjects({ status, q }),
    status,
    onStatus,
    searching,
    setSearching,
    onSearch,
    create,
    empty: empty(),
  };
}
