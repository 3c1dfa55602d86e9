import { newUser, type NewUser } from '@diwan/contract/users';
import { useInvite } from '@/data/people';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';

export function useInvitationForm(): RecordForm<NewUser, NewUser> {
  const invite = useInvite();
  return useRecordForm({
    schema: newUser,
    defaults: { email: '', name: '', role: 'staff' },
    save: (valid, id) => invite.mutateAsync({ ...valid, id }),
    another: ({ role }) => ({ email: '', name: '', role }),
  });
}
