import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button, FormSheet, Row, TextField, useAppForm, useToast } from '../../components';
import { useRecordFieldItem } from '../../hooks/useRecordFieldItem';
import { MAX_LENGTH, requiredText } from '../../lib/validation';

const COMMON_REASON_KEYS = ['tagDamaged', 'noAccess', 'unsafe'];
const SCHEMA = object({ reason: requiredText(MAX_LENGTH.message) });

export function CannotScanSheet({ tourId, step, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const recordItem = useRecordFieldItem();
  const name = step.checkpoint_name;
  const commonReasons = COMMON_REASON_KEYS.map((key) => t(`tours.cannotScan.reasons.${key}`));

  async function skipCheckpoint({ reason }) {
    const payload = { tour_run_id: tourId, checkpoint_index: step.checkpoint_index, reason };
    await recordItem('checkpoint_skip', payload);
    showToast(t('tours.cannotScan.done', { name }));
    onClose();
  }

  const form = useAppForm({
    schema: SCHEMA,
    defaultValues: { reason: '' },
    onSubmit: skipCheckpoint,
  });

  return (
    <FormSheet
      form={form}
      title={t('tours.cannotScan.title', { name })}
      subtitle={t('tours.cannotScan.hint')}
      submitLabel={t('tours.cannotScan.submit')}
      onClose={onClose}
    >
      <Row wrap>
        {commonReasons.map((reason) => (
          <Button
            key={reason}
            size="small"
            variant="secondary"
            label={reason}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      <TextField multiline name="reason" label={t('tours.cannotScan.reason')} />
    </FormSheet>
  );
}
