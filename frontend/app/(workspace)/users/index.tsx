import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { AddButton } from '@/components/kit/AddButton';
import { RecordList } from '@/components/kit/RecordList';
import { Screen } from '@/components/kit/Screen';
import { SearchBox } from '@/components/kit/SearchBox';
import { UserRow } from '@/components/users/UserRow';
import { useUserList } from '@/hooks/users/useUserList';
import { t } from '@/locales';

export default function UsersScreen(): ReactElement {
  const { list, onSearch, invite } = useUserList();
  return (
    <Screen title={t('users.title')}>
      <SearchBox onSearch={onSearch} />
      <RecordList
        list={list}
        renderItem={(user) => <UserRow user={user} />}
        empty={{ icon: Users, message: t('common.nothingFound'), action: invite }}
      />
      {invite && <AddButton {...invite} />}
    </Screen>
  );
}
