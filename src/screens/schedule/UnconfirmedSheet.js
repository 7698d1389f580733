import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, EmptyState, ListItem } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';

import { ListSheet } from './ListSheet';

/** Lists the guards who have not confirmed a change to one of `shifts`. */
export function UnconfirmedSheet({ shifts, schedule, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTimeRange } = useFormat();

  function openShift(shiftId) {
    onClose();
    navigation.navigate('ShiftForm', { shiftId });
  }

  function renderShift(shift) {
    const guard = schedule.guards.find(({ id }) => id === shift.guard_id);
    const site = schedule.sites.find(({ id }) => id === shift.site_id);
    const time = formatTimeRange(shift.start_at, shift.end_at);
    return (
      <ListItem
        leading={<Avatar name={guard.full_name} />}
        title={guard.full_name}
        subtitle={`${site.name}\n${joinDetails(formatDate(shift.start_at), time)}`}
        onPress={() => openShift(shift.id)}
      />
    );
  }

  return (
    <ListSheet
      title={t('schedule.unconfirmed.title')}
      onClose={onClose}
      items={shifts}
      renderItem={renderShift}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('schedule.unconfirmed.emptyTitle')}
          message={t('schedule.unconfirmed.emptyMessage')}
        />
      }
    />
  );
}
