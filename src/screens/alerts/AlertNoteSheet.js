import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useUpdateAlertMutation } from '../../api/generated/endpoints';
import { FormSheet, TextField, useAppForm, useToast } from '../../components';
import { MAX_LENGTH, optionalText, requiredText } from '../../lib/validation';

const noteSchema = object({ note: optionalText(MAX_LENGTH.description) });
const requiredNoteSchema = object({ note: requiredText(MAX_LENGTH.description) });

/** Edits the note and, with `shouldClose`, closes the alert. An emergency needs a note for that. */
export function AlertNoteSheet({ alert, shouldClose, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateAlert] = useUpdateAlertMutation();

  const form = useAppForm({
    schema: shouldClose && alert.is_emergency ? requiredNoteSchema : noteSchema,
    defaultValues: { note: alert.note ?? '' },
    async onSubmit({ note }) {
      const body = { note: note ?? '', status: shouldClose ? 'closed' : undefined };
      await updateAlert({ alertId: alert.id, body }).unwrap();
      showToast(shouldClose ? t('alerts.note.closed') : t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={shouldClose ? t('alerts.detail.close') : t('alerts.note.title')}
      submitLabel={shouldClose ? t('alerts.note.saveAndClose') : t('common.save')}
      onClose={onClose}
    >
      <TextField
        name="note"
        label={t('alerts.note.label')}
        hint={t('alerts.note.hint')}
        multiline
      />
    </FormSheet>
  );
}
