import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { UserEditor } from '@/components/users/UserForms';
import { useRouteUser } from '@/hooks/users/useUserEditor';
import { t } from '@/locales';

export default function UserScreen(): ReactElement {
  return (
    <LoadedScreen title={t('users.person')} from={useRouteUser()}>
      {(user) => <UserEditor user={user} />}
    </LoadedScreen>
  );
}
