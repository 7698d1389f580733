import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  useDeleteAvailabilityDayMutation,
  useSetAvailabilityMutation,
} from '../../../api/generated/endpoints';
import { useAppForm, useRunAction, useToast } from '../../../components';
import { getAvailabilityMode } from '../../../lib/staffing';
import { requiredChoice } from '../../../lib/validation';

const weekdaySchema = object({ mode: requiredChoice() });
const dateSchema = weekdaySchema.shape({ date: requiredChoice() });

/** `day` has a `weekday`, a `date`, or neither for a new date. */
export function useAvailabilityForm({ userId, day, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useRunAction();
  const [setAvailability] = useSetAvailabilityMutation();
  const [deleteDay] = useDeleteAvailabilityDayMutation();
  const isWeekday = Number.isInteger(day.weekday);

  const form = useAppForm({
    schema: isWeekday ? weekdaySchema : dateSchema,
    defaultValues: {
      date: day.date ?? '',
      mode: getAvailabilityMode(day),
      start_time: day.start_time ?? '06:00',
      end_time: day.end_time ?? '18:00',
    },
    async onSubmit({ date, mode, start_time, end_time }) {
      const body = {
        ...(isWeekday ? { weekday: day.weekday } : { date }),
        is_available: mode !== 'unavailable',
        ...(mode === 'hours' && { start_time, end_time }),
      };
      await setAvailability({ userId, body }).unwrap();
      onClose();
      showToast(t('common.saved'));
    },
  });

  async function removeDate() {
    const isRemoved = await runAction(() => deleteDay({ dayId: day.id }).unwrap(), {
      successMessage: t('staffing.availability.removed'),
      onUndo: () => setAvailability({ userId, body: day }).unwrap(),
    });
    if (isRemoved) onClose();
  }

  return { form, isWeekday, removeDate };
}
