import { useTranslation } from 'react-i18next';

import {
  useCreateShiftMutation,
  useCreateShiftSeriesMutation,
  useRepeatShiftMutation,
  useUpdateShiftMutation,
  useUpdateShiftSeriesMutation,
} from '../../../api/generated/endpoints';
import { useFormat } from '../../../hooks/useFormat';
import { toShiftFields } from '../../../lib/schedule/formValues';
import { getChangedFields } from '../../../lib/schedule/shifts';

const getRepetition = (values) => ({ weekdays: values.weekdays, until_date: values.until_date });

/** Returns `saveShift(values)`, which passes its outcome to `reportResult(message, problems)`. */
export function useSaveShift(reportResult) {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const [createShift] = useCreateShiftMutation();
  const [createShiftSeries] = useCreateShiftSeriesMutation();
  const [updateShift] = useUpdateShiftMutation();
  const [updateShiftSeries] = useUpdateShiftSeriesMutation();
  const [repeatShift] = useRepeatShiftMutation();

  function reportSavedShift({ status, storedShift }) {
    if (status === 'draft') {
      reportResult(t('schedule.form.draftSaved'));
    } else {
      const wasPublished = storedShift && storedShift.status !== 'draft';
      reportResult(wasPublished ? t('schedule.form.saved') : t('schedule.form.published'));
    }
  }

  function reportAddedShifts(result) {
    reportResult(t('schedule.bulk.added', { count: result.shift_count }), result.problems);
  }

  async function saveNewShift(values) {
    const fields = toShiftFields(values, timeZone);
    if (values.isRepeated) {
      const body = { ...fields, ...getRepetition(values) };
      reportAddedShifts(await createShiftSeries({ body }).unwrap());
    } else {
      await createShift({ body: fields }).unwrap();
      reportSavedShift(values);
    }
  }

  async function saveStoredShift(values) {
    const { id: shiftId, updated_at: updatedAt } = values.storedShift;
    const changes = getChangedFields(values.storedShift, toShiftFields(values, timeZone));
    const body = { ...changes, expected_updated_at: updatedAt };
    if (values.appliesToFollowing) {
      const result = await updateShiftSeries({ shiftId, body }).unwrap();
      reportResult(t('schedule.bulk.changed', { count: result.shift_count }), result.problems);
      return;
    }
    await updateShift({ shiftId, body }).unwrap();
    if (values.isRepeated) {
      reportAddedShifts(await repeatShift({ shiftId, body: getRepetition(values) }).unwrap());
    } else {
      reportSavedShift(values);
    }
  }

  return (values) => (values.storedShift ? saveStoredShift(values) : saveNewShift(values));
}
