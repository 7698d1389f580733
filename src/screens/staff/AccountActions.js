import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Stack } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getAccountStatus } from '../../lib/staff';

import { DeleteUserSheet } from './DeleteUserSheet';
import { useAccountActions } from './useAccountActions';

export function AccountActions({ user }) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const { deactivateUser, reactivateUser, resendInvitation } = useAccountActions(user);
  const [isDeleting, setIsDeleting] = useState(false);

  if (user.active) {
    return (
      <Stack gap="sm">
        {getAccountStatus(user) === 'invited' && (
          <Button
            icon="paper-plane-outline"
            label={t('staff.invite.resend')}
            onPress={resendInvitation}
          />
        )}
        <Button variant="danger" label={t('staff.deactivate.action')} onPress={deactivateUser} />
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      <Button label={t('staff.reactivate')} onPress={reactivateUser} />
      {isAdmin && (
        <Button
          variant="danger"
          label={t('staff.deletion.action')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && <DeleteUserSheet user={user} onClose={() => setIsDeleting(false)} />}
    </Stack>
  );
}
