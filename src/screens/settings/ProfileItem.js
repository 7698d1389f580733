import { useTranslation } from 'react-i18next';

import { Avatar, ListItem } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { joinDetails } from '../../lib/text';

export function ProfileItem({ onPress }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <ListItem
      leading={<Avatar name={user.full_name} size="lg" />}
      title={user.full_name}
      subtitle={joinDetails(t(`common.roles.${user.role}`), user.email)}
      onPress={onPress}
    />
  );
}
