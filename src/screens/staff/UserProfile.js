import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  ListCard,
  ListItem,
  Pill,
  Row,
  Section,
  Stack,
  Text,
} from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { getAccountStatus } from '../../lib/staff';
import { useTheme } from '../../theme';

const STATUS_TONES = {
  active: 'success',
  invited: 'warning',
  deactivated: 'neutral',
  deleted: 'neutral',
};

function InvitationBanner({ user }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (!user.invitation_sent_at) {
    return <Banner tone="warning" message={t('staff.invite.notSent')} />;
  }
  return (
    <Banner
      icon="mail-outline"
      message={t('staff.invite.pending', { date: formatDate(user.invitation_sent_at) })}
      detail={t('staff.invite.pendingHint')}
    />
  );
}

export function UserProfile({ user }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { linking } = useServices();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const status = getAccountStatus(user);
  const canChat = status === 'active' && user.role !== 'client' && user.id !== currentUser.id;
  const openRoute = (name) => navigation.navigate(name, { userId: user.id });

  return (
    <>
      <Stack align="center" style={{ paddingVertical: spacing.md }}>
        <Avatar name={user.full_name} size="xl" tone={user.active ? undefined : 'neutral'} />
        <Text role="heading" variant="title" align="center">
          {user.full_name}
        </Text>
        <Row wrap justify="center">
          <Pill tone="primary" label={t(`common.roles.${user.role}`)} />
          <Pill tone={STATUS_TONES[status]} label={t(`staff.statuses.${status}`)} />
        </Row>
      </Stack>
      {status === 'invited' && <InvitationBanner user={user} />}
      {status === 'deleted' && <Banner tone="neutral" message={t('staff.deletion.deletedHint')} />}
      {(user.email || user.employee_number) && (
        <ListCard>
          {user.email && (
            <ListItem icon="mail-outline" title={user.email} subtitle={t('staff.fields.email')} />
          )}
          {user.phone && (
            <ListItem
              icon="call-outline"
              tone="success"
              title={user.phone}
              subtitle={t('staff.call')}
              onPress={() => linking.callPhoneNumber(user.phone)}
            />
          )}
          {user.employee_number && (
            <ListItem
              icon="id-card-outline"
              tone="accent"
              title={user.employee_number}
              subtitle={t('staff.fields.employeeNumber')}
            />
          )}
          {canChat && (
            <ListItem
              icon="chatbubble-outline"
              title={t('staff.sendMessage')}
              onPress={() => openRoute('Conversation')}
            />
          )}
        </ListCard>
      )}
      {user.role === 'guard' && user.active && (
        <Section title={t('staff.planning')}>
          <ListCard>
            <ListItem
              icon="calendar-clear-outline"
              tone="success"
              title={t('settings.links.Availability')}
              onPress={() => openRoute('Availability')}
            />
            <ListItem
              icon="ribbon-outline"
              tone="warning"
              title={t('settings.links.Licences')}
              onPress={() => openRoute('Licences')}
            />
            <ListItem
              icon="time-outline"
              title={t('staff.timesheet')}
              onPress={() => navigation.navigate('GuardTimesheet', { guardId: user.id })}
            />
          </ListCard>
        </Section>
      )}
    </>
  );
}
