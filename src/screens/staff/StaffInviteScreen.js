import { useTranslation } from 'react-i18next';

import { Form, Screen, SubmitButton } from '../../components';

import { UserFields } from './UserFields';
import { useStaffInvite } from './useStaffInvite';

export function StaffInviteScreen({ route }) {
  const { t } = useTranslation();
  const form = useStaffInvite(route.params ?? {});
  return (
    <Screen
      isModal
      title={t('staff.invite.title')}
      footer={
        <SubmitButton form={form} icon="paper-plane-outline" label={t('staff.invite.submit')} />
      }
    >
      <Form form={form}>
        <UserFields employeeNumberHint={t('staff.invite.employeeNumberHint')} />
      </Form>
    </Screen>
  );
}
