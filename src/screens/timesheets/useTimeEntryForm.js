import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useCreateManualEntryMutation,
  useUpdateTimeEntryMutation,
} from '../../api/generated/endpoints';
import { useToast } from '../../components';
import { getPlannedShift } from '../../lib/entryTimes';

import { useEntryTimesForm } from './useEntryTimesForm';

/** Edits `entry` or, without one, creates the entry of `shift`. */
export function useTimeEntryForm({ entry, shift = getPlannedShift(entry) }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [createEntry] = useCreateManualEntryMutation();
  const [updateEntry] = useUpdateTimeEntryMutation();

  async function saveEntry(changes, reason) {
    const body = { ...changes, edit_reason: reason };
    if (entry) {
      await updateEntry({ timeEntryId: entry.id, body }).unwrap();
    } else {
      await createEntry({ body: { ...body, shift_id: shift.id } }).unwrap();
    }
    showToast(t('timesheets.form.saved'));
    navigation.goBack();
  }

  return { form: useEntryTimesForm({ entry, shift, onSubmit: saveEntry }), shift };
}
