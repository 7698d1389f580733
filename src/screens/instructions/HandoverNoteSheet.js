import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet, TextField, useAppForm, useToast } from '../../components';
import { useRecordFieldItem } from '../../hooks/useRecordFieldItem';
import { HANDOVER_NOTE_TYPE } from '../../lib/briefings';
import { MAX_LENGTH, requiredText } from '../../lib/validation';

const schema = object({ text: requiredText(MAX_LENGTH.description) });

export function HandoverNoteSheet({ siteId, onClose }) {
  const { t } = useTranslation();
  const recordItem = useRecordFieldItem();
  const showToast = useToast();
  const form = useAppForm({
    schema,
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      await recordItem(HANDOVER_NOTE_TYPE, { site_id: siteId, text });
      onClose();
      showToast(t('instructions.handover.saved'));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('instructions.handover.write')}
      subtitle={t('instructions.handover.audience')}
      submitLabel={t('instructions.handover.save')}
      onClose={onClose}
    >
      <TextField multiline autoFocus name="text" label={t('instructions.handover.note')} />
    </FormSheet>
  );
}
