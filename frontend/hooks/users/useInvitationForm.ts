import { newUser, type NewUser, type User } from '@diwan/contract/users';
import { useInvite, useUpdatePerson } from '@/data/people';
import { useCreation } from '@/forms/useCreation';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';

export function useInvitationForm(): RecordForm<NewUser, NewUser> {
  const invite = useInvite();
  const update = useUpdatePerson();
  const { save } = useCreation<NewUser, User>({
    create: invite.mutateAsync,
    valuesOf: (user) => user,
    amend: ({ id }, { email, ...changes }) =>
      email ? undefined : update.mutateAsync({ ...changes, id }),
  });
  return useRecordForm({
    schema: newUser,
    defaults: { email: '', name: '', role: 'staff' },
    save,
    another: ({ role }) => ({ email: '', name: '', role }),
  });
}
