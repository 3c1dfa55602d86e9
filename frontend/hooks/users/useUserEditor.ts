import { userChanges, type User, type UserChanges } from '@diwan/contract/users';
import { useState } from 'react';
import type { Loadable } from '@/components/kit/loadable';
import { usePerson, useUpdatePerson } from '@/data/people';
import { changedFields } from '@/forms/changed-fields';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';
import { useRouteId } from '@/hooks/shell/useRouteId';
import { t } from '@/locales';
import { ask } from '@/stores/questions';

export const useRouteUser = (): Loadable<User> => usePerson(useRouteId());

const confirmDeactivation = (name: string): Promise<boolean> =>
  ask({
    title: t('users.deactivateTitle', { name }),
    message: t('users.activeHint'),
    confirmLabel: t('users.deactivate'),
    destructive: true,
  });

export function useUserEditor({
  id,
  name,
  role,
  active,
}: User): RecordForm<UserChanges, UserChanges> {
  const update = useUpdatePerson();
  const [opened] = useState({ name, role, active });
  return useRecordForm({
    schema: userChanges,
    defaults: opened,
    async save(valid) {
      const changes = changedFields(opened, valid);
      if (active && changes.active === false && !(await confirmDeactivation(name)))
        return undefined;
      return update.mutateAsync({ ...changes, id });
    },
  });
}
