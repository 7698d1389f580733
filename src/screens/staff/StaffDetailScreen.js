import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUserQuery } from '../../api/generated/endpoints';
import { IconButton, QueryState, Screen, Skeleton } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { canManageUser, getAccountStatus } from '../../lib/staff';

import { AccountActions } from './AccountActions';
import { EditUserSheet } from './EditUserSheet';
import { UserProfile } from './UserProfile';

export function StaffDetailScreen({ route }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const query = useGetUserQuery({ userId: route.params.userId });
  const [isEditing, setIsEditing] = useState(false);
  const user = query.data;
  const canManage = user !== undefined && canManageUser(currentUser, user);
  const hasAccountActions = canManage && user.id !== currentUser.id;
  // An active account's only action is deactivation, which is too rare for the footer.
  const isActive = user !== undefined && getAccountStatus(user) === 'active';

  return (
    <Screen
      title={t('staff.profile')}
      onRefresh={query.refetch}
      actions={
        canManage && (
          <IconButton
            variant="plain"
            icon="create-outline"
            label={t('staff.edit')}
            onPress={() => setIsEditing(true)}
          />
        )
      }
      footer={hasAccountActions && !isActive && <AccountActions user={user} />}
    >
      <QueryState query={query} skeleton={<Skeleton hasHero rowCount={3} />}>
        {(loadedUser) => <UserProfile user={loadedUser} />}
      </QueryState>
      {hasAccountActions && isActive && <AccountActions user={user} />}
      {isEditing && <EditUserSheet user={user} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
