import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { array, object } from 'yup';

import { useAppForm, useToast } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { createFormValues, toInstants } from '../../../lib/schedule/formValues';
import { MAX_LENGTH, optionalText, requiredChoice } from '../../../lib/validation';
import { useBulkResult } from '../useBulkResult';
import { useWeekSchedule } from '../useWeekSchedule';

import { useAssignmentCheck } from './useAssignmentCheck';
import { useSaveShift } from './useSaveShift';

const CONFLICT_CODES = ['shift_overlap', 'guard_on_leave'];

const shiftSchema = object({
  site_id: requiredChoice(),
  notes: optionalText(MAX_LENGTH.description),
  weekdays: array().when('isRepeated', {
    is: true,
    then: (rule) => rule.min(1, 'common.validation.choose'),
  }),
  until_date: requiredChoice().when('isRepeated', {
    is: false,
    then: (rule) => rule.notRequired(),
  }),
});

export function useShiftForm({ shift, initialValues, reloadShift }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { timeZone, getToday } = useFormat();
  const [isStale, setIsStale] = useState(false);
  const bulkResult = useBulkResult(() => navigation.goBack());
  const saveShift = useSaveShift(bulkResult.reportResult);

  const form = useAppForm({
    schema: shiftSchema,
    defaultValues: createFormValues(shift, { date: getToday(), ...initialValues }, timeZone),
    onSubmit: (submittedValues) => submitShift(submittedValues),
  });
  const values = useWatch({ control: form.control });
  const times = toInstants(values, timeZone, values.storedShift);
  const { query: scheduleQuery } = useWeekSchedule(values.date);
  const { findings, confirmWarnings } = useAssignmentCheck(values, times);

  const { reset, formState } = form;
  const canFollowServer = !formState.isDirty && !formState.isSubmitting;
  const isOutdated = shift?.updated_at !== values.storedShift?.updated_at;
  useEffect(() => {
    if (isOutdated && canFollowServer) reset(createFormValues(shift, null, timeZone));
  }, [isOutdated, canFollowServer, reset, shift, timeZone]);

  async function showCurrentValues(submittedValues) {
    const currentShift = await reloadShift();
    reset(createFormValues(currentShift, null, timeZone));
    if (currentShift.notes === submittedValues.storedShift.notes) {
      // The other planner left the notes alone, so the typed text is kept.
      form.setValue('notes', submittedValues.notes ?? '', { shouldDirty: true });
    }
    setIsStale(true);
  }

  async function submitShift(submittedValues) {
    if (!(await confirmWarnings())) return false;
    try {
      await saveShift(submittedValues);
      return true;
    } catch (error) {
      if (error.code === 'stale_shift') {
        await showCurrentValues(submittedValues);
      } else if (!CONFLICT_CODES.includes(error.code)) {
        throw error;
      }
      // The banners that explain both refusals can be scrolled out of view.
      showToast(error.message, { tone: 'danger' });
      return false;
    }
  }

  return { form, values, times, scheduleQuery, findings, isStale, bulkResult };
}
