import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetShiftQuery, useGetTimeRecordQuery } from '../../api/generated/endpoints';
import { useToast } from '../../components';
import { useOfflineSnapshot } from '../../hooks/useOfflineSnapshot';
import { useOutbox } from '../../hooks/useOutbox';
import { useServices } from '../../hooks/useServices';
import { getPlannedShift } from '../../lib/entryTimes';
import { toTimestamp } from '../../lib/time';

import { useEntryTimesForm } from './useEntryTimesForm';

/**
 * Returns a query result whose data is `{ shift, entry? }`. What the phone already holds
 * substitutes for a response, so that the form opens offline.
 */
export function useCorrectionSubject({ timeEntryId, shiftId, shift: givenShift }) {
  const snapshot = useOfflineSnapshot().data;
  const storedEntry = snapshot?.time_entries.find(({ id }) => id === timeEntryId);
  const storedShift =
    givenShift ?? snapshot?.shifts.find(({ id }) => id === (storedEntry?.shift_id ?? shiftId));
  const recordQuery = useGetTimeRecordQuery({ timeEntryId }, { skip: !timeEntryId });
  const shiftQuery = useGetShiftQuery({ shiftId }, { skip: Boolean(timeEntryId || storedShift) });
  const { error, refetch } = timeEntryId ? recordQuery : shiftQuery;

  const entry = recordQuery.data ?? storedEntry;
  const shift = recordQuery.data ? getPlannedShift(entry) : (storedShift ?? shiftQuery.data);
  const isComplete = shift && (entry || !timeEntryId);
  return isComplete ? { data: { shift, entry } } : { error, refetch };
}

export function useCorrectionForm({ shift, entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { clock } = useServices();
  const { append } = useOutbox();

  async function queueRequest(changes, reason) {
    const subject = entry ? { time_entry_id: entry.id } : { shift_id: shift.id };
    await append({
      type: 'correction_request',
      payload: {
        ...subject,
        check_in_at: changes.check_in_at ?? null,
        check_out_at: changes.check_out_at ?? null,
        reason,
        occurred_at: toTimestamp(clock.getTime()),
      },
    });
    showToast(t('timesheets.correction.saved'));
    navigation.goBack();
  }

  return useEntryTimesForm({ entry, shift, isChangeRequired: true, onSubmit: queueRequest });
}
