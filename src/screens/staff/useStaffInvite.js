import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useInviteUserMutation } from '../../api/generated/endpoints';
import { useAppForm, useToast } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { listAssignableRoles } from '../../lib/staff';

import { userSchema } from './UserFields';

export function useStaffInvite({ role, clientId = null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const currentUser = useCurrentUser();
  const [inviteUser] = useInviteUserMutation();
  const canAssignRole = role === 'client' || listAssignableRoles(currentUser).includes(role);

  return useAppForm({
    schema: userSchema,
    defaultValues: {
      full_name: '',
      email: '',
      role: canAssignRole ? role : 'guard',
      client_id: clientId,
      phone: '',
      employee_number: '',
    },
    async onSubmit(body) {
      const user = await inviteUser({ body }).unwrap();
      if (user.invitation_sent_at) {
        showToast(t('staff.invite.sent', { email: user.email }));
      } else {
        showToast(t('staff.invite.mailFailed', { name: user.full_name }), { tone: 'danger' });
      }
      navigation.goBack();
    },
  });
}
