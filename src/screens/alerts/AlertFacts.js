import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, ListCard, ListItem, MapCard, MapPin } from '../../components';
import { useFormat } from '../../hooks/useFormat';

import { GuardContactButtons } from './GuardContactButtons';
import { PositionItem } from './PositionItem';

/** Where the alert happened, and whom it concerns. */
export function AlertFacts({ alert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { position, guard_name: name } = alert;
  const marker = position && {
    ...position,
    id: alert.id,
    label: name,
    children: <MapPin name={name} isAlarm />,
  };

  return (
    <>
      {marker && <MapCard markers={[marker]} />}
      <ListCard>
        {alert.guard_id && (
          <ListItem
            leading={<Avatar name={name} />}
            title={name}
            subtitle={alert.guard_phone ?? t('alerts.noPhone')}
            action={
              <GuardContactButtons
                guard={{ id: alert.guard_id, full_name: name, phone: alert.guard_phone }}
              />
            }
          />
        )}
        {(position || alert.type === 'alarm') && <PositionItem position={position} />}
        {alert.due_at && (
          <ListItem
            icon="time-outline"
            title={formatDateTime(alert.due_at)}
            subtitle={t(`alerts.dueLabels.${alert.type}`)}
            onPress={
              alert.type === 'late_check_in'
                ? () => navigation.navigate('ShiftForm', { shiftId: alert.shift_id })
                : undefined
            }
          />
        )}
        {alert.tour_run_id && (
          <ListItem
            icon="walk-outline"
            tone="accent"
            title={alert.route_name}
            subtitle={t(`alerts.skipCauses.${alert.skip_cause}`, { reason: alert.skip_reason })}
            onPress={() => navigation.navigate('TourDetail', { tourRunId: alert.tour_run_id })}
          />
        )}
      </ListCard>
    </>
  );
}
