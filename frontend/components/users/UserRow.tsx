import type { User } from '@diwan/contract/users';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Avatar } from '@/components/kit/Avatars';
import { Tag } from '@/components/kit/Chip';
import { Row } from '@/components/kit/Row';
import { t } from '@/locales';

export const UserRow = memo(function UserRow({ user }: { user: User }): ReactElement {
  const { id, name, email, role, active, can } = user;
  const standing =
    active === false ? (
      <Tag tone="error" label={t('users.deactivated')} />
    ) : (
      role && (
        <Tag
          tone={role === 'client' ? 'tertiary' : 'secondary'}
          label={t(`common.roles.${role}`)}
        />
      )
    );
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      note={email}
      trailing={standing}
      onPress={can?.edit ? () => router.push(`/users/${id}`) : undefined}
    />
  );
});
