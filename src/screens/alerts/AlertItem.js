import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListItem, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';

import { APPEARANCE_BY_TYPE, getAlertTitle, getFollowUp } from './alertPresentation';

/** A row that opens the alert. Further props go to the ListItem. */
export function AlertItem({ alert, ...itemProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const followUp = alert.status === 'closed' ? null : getFollowUp(t, alert, formatTime);

  return (
    <ListItem
      {...APPEARANCE_BY_TYPE[alert.type]}
      title={getAlertTitle(t, alert)}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
      {...itemProps}
    >
      {followUp && (
        <Text variant="caption" weight="semibold" color="success">
          {followUp}
        </Text>
      )}
    </ListItem>
  );
}
