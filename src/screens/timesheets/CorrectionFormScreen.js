import { useTranslation } from 'react-i18next';

import { Banner, Form, QueryState, Screen, SubmitButton, TextField } from '../../components';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { MINUTE_MS, toEpochMs } from '../../lib/time';

import { EntryTimeFields } from './EntryTimeFields';
import { useCorrectionForm, useCorrectionSubject } from './useCorrectionForm';

function CorrectionForm({ shift, entry }) {
  const { t } = useTranslation();
  const form = useCorrectionForm({ shift, entry });
  const hasShiftEnded = toEpochMs(shift.end_at) <= useCurrentTime(MINUTE_MS);
  return (
    <Screen
      isModal
      title={t('timesheets.correction.title')}
      footer={<SubmitButton form={form} label={t('timesheets.correction.submit')} />}
    >
      <Form form={form}>
        {!entry && !hasShiftEnded && <Banner message={t('timesheets.correction.stillRunning')} />}
        <EntryTimeFields shift={shift} isOpen={entry?.check_out_at === null} />
        <TextField
          name="reason"
          label={t('timesheets.correction.reason')}
          hint={t('timesheets.correction.reasonHint')}
          multiline
        />
      </Form>
    </Screen>
  );
}

/** The route's params are `{ timeEntryId }`, or `{ shiftId, shift? }` for a missing entry. */
export function CorrectionFormScreen({ route }) {
  const { t } = useTranslation();
  const query = useCorrectionSubject(route.params);
  if (query.data) {
    return <CorrectionForm {...query.data} />;
  }
  return (
    <Screen isModal title={t('timesheets.correction.title')}>
      <QueryState query={query} />
    </Screen>
  );
}
