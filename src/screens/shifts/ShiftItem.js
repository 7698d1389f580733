import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTile, ListItem, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { isOvernight } from '../../lib/shiftWeeks';
import { joinDetails } from '../../lib/text';
import { getMinutesBetween } from '../../lib/time';

import { ChangePill } from './ChangePill';

// My shifts stays mounted below Tour, and renders again on every scan.
export const ShiftItem = memo(function ShiftItem({ shift, statusPill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone, formatTime, formatTimeRange, formatDuration } = useFormat();
  const range = formatTimeRange(shift.start_at, shift.end_at);
  const previousStart = shift.previous?.start_at && formatTime(shift.previous.start_at);
  const isStartMoved = previousStart && previousStart !== formatTime(shift.start_at);

  return (
    <ListItem
      leading={<DateTile date={shift.start_at} />}
      title={shift.site_name}
      subtitle={
        <>
          {isStartMoved && (
            <Text variant="caption" color="muted" isStruck>
              {previousStart}
            </Text>
          )}
          {isStartMoved && ' '}
          {joinDetails(
            isOvernight(shift, timeZone) ? t('shifts.overnight', { range }) : range,
            formatDuration(getMinutesBetween(shift.start_at, shift.end_at)),
          )}
        </>
      }
      trailing={statusPill ?? (shift.needs_confirmation ? <ChangePill shift={shift} /> : null)}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
});
