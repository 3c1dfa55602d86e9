import { limits } from '@diwan/contract/limits';
import { roles, type User } from '@diwan/contract/users';
import type { ReactElement } from 'react';
import type { Choice } from '@/components/kit/Chip';
import { ChoiceField } from '@/components/kit/fields/ChoiceField';
import { SwitchField } from '@/components/kit/fields/SwitchField';
import { TextField } from '@/components/kit/fields/TextField';
import { FormScreen } from '@/components/kit/FormScreen';
import { Text } from '@/components/kit/Text';
import { useInvitationForm } from '@/hooks/users/useInvitationForm';
import { useUserEditor } from '@/hooks/users/useUserEditor';
import { t } from '@/locales';

const roleChoices = (): Choice<string>[] =>
  roles.map((role) => ({ value: role, label: t(`common.roles.${role}`) }));

export function InvitationForm(): ReactElement {
  const {
    form: { control },
    actions,
  } = useInvitationForm();
  return (
    <FormScreen title={t('users.invite')} actions={actions} saveLabel={t('users.sendInvitation')}>
      <TextField control={control} name="email" label={t('users.email')} kind="email" autoFocus />
      <TextField control={control} name="name" label={t('users.name')} limit={limits.title} />
      <ChoiceField control={control} name="role" label={t('users.role')} choices={roleChoices()} />
    </FormScreen>
  );
}

export function UserEditor({ user }: { user: User }): ReactElement {
  const {
    form: { control },
    actions,
  } = useUserEditor(user);
  return (
    <FormScreen title={t('users.person')} actions={actions}>
      <Text selectable variant="title" className="px-1">
        {user.email}
      </Text>
      <TextField
        control={control}
        name="name"
        label={t('users.name')}

        limit={limits.title}
      />
      <ChoiceField control={control} name="role" label={t('users.role')} choices={roleChoices()} />
      <SwitchField
        control={control}
        name="active"
        label={t('users.active')}
        hint={t('users.activeHint')}
      />
    </FormScreen>
  );
}
