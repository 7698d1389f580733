import { useTranslation } from 'react-i18next';

import {
  DateField,
  Form,
  Intro,
  Row,
  Screen,
  SubmitButton,
  TextField,
  TimeField,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';

import { useLateCheckOut } from './useLateCheckOut';

/** A check-out more than 2 h after the shift, which asks for the real end. */
export function LateCheckOutScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { form, shift, site, checkInDate } = useLateCheckOut();

  return (
    <Screen
      isModal
      title={t('shifts.actions.checkOut')}
      footer={<SubmitButton form={form} label={t('shifts.lateCheckOut.submit')} />}
    >
      <Intro
        icon="time-outline"
        tone="warning"
        title={t('shifts.lateCheckOut.title')}
        message={t('shifts.lateCheckOut.message', {
          site: site.name,
          time: formatDateTime(shift.end_at),
        })}
      />
      <Form form={form}>
        <Row align="flex-start">
          <DateField
            flex
            name="date"
            label={t('shifts.lateCheckOut.date')}
            minimumValue={checkInDate}
          />
          <TimeField flex name="time" label={t('shifts.lateCheckOut.time')} />
        </Row>
        <TextField multiline name="reason" label={t('shifts.lateCheckOut.reason')} />
      </Form>
    </Screen>
  );
}
