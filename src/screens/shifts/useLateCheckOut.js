import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useAppForm, useToast } from '../../components';
import { useDuty } from '../../hooks/useDuty';
import { useFormat } from '../../hooks/useFormat';
import { useRecordFieldItem } from '../../hooks/useRecordFieldItem';
import { useServices } from '../../hooks/useServices';
import { fromLocalDateTime, toEpochMs, toLocalDate, toLocalTime } from '../../lib/time';
import { MAX_LENGTH, optionalText, requiredChoice } from '../../lib/validation';

export function useLateCheckOut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { timeZone } = useFormat();
  const showToast = useToast();
  const recordItem = useRecordFieldItem();
  // The check-out clears the duty state while this screen is still closing.
  const [{ entry, shift, site }] = useState(useDuty());

  function isPlausibleEnd(time, { parent }) {
    const endTime = toEpochMs(fromLocalDateTime(parent.date, time, timeZone));
    return endTime > toEpochMs(entry.check_in_at) && endTime <= clock.getTime();
  }

  async function checkOut({ date, time, reason }) {
    await recordItem('check_out', { time_entry_id: entry.id });
    await recordItem('correction_request', {
      time_entry_id: entry.id,
      check_out_at: fromLocalDateTime(date, time, timeZone),
      reason,
    });
    showToast(t('shifts.lateCheckOut.done'));
    navigation.goBack();
  }

  const form = useAppForm({
    schema: object({
      date: requiredChoice(),
      time: requiredChoice().test('isPlausibleEnd', 'shifts.lateCheckOut.invalid', isPlausibleEnd),
      reason: optionalText(MAX_LENGTH.description),
    }),
    defaultValues: {
      date: toLocalDate(shift.end_at, timeZone),
      time: toLocalTime(shift.end_at, timeZone),
      reason: '',
    },
    onSubmit: checkOut,
  });

  return { form, shift, site, checkInDate: toLocalDate(entry.check_in_at, timeZone) };
}
