import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { UserEditor } from '@/components/users/UserForms';
import { useEditedUser } from '@/hooks/users/useUserEditor';
import { t } from '@/locales';

export default function UserScreen(): ReactElement {
  return (
    <LoadedScreen title={t('users.person')} from={useEditedUser()}>
      {(user) => <UserEditor user={user} />}
    </LoadedScreen>
  );
}
