import type { User } from '@diwan/contract/users';
import { router } from 'expo-router';
import type { Action } from '@/components/kit/Button';
import type { PagedList } from '@/components/kit/loadable';
import { usePeople } from '@/data/people';
import { useAccount } from '@/hooks/shell/useAccount';
import { useSearch } from '@/hooks/shell/useSearch';
import { t } from '@/locales';

interface UserList {
  list: PagedList<User>;
  onSearch: (typed: string) => void;
  invite: Action | false;
}

export function useUserList(): UserList {
  const [q, onSearch] = useSearch();
  return {
    onSearch,
    list: usePeople({ q }),
    invite: useAccount().can.manage_users && {
      label: t('users.invite'),
      onPress: () => router.push('/users/new'),
    },
  };
}
