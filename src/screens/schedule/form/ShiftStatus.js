import { useTranslation } from 'react-i18next';

import { Pill, Row } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { getShiftState, STATE_TONES } from '../shiftStates';

export function ShiftStatus({ shift }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const state = getShiftState(shift);
  return (
    <Row wrap>
      <Pill tone={STATE_TONES[state]} label={t(`schedule.states.${state}`)} />
      {shift.needs_confirmation && (
        <Pill tone="accent" icon="hourglass-outline" label={t('schedule.unconfirmed.label')} />
      )}
      {shift.confirmed_at && (
        <Pill
          tone="success"
          icon="checkmark"
          label={t('schedule.form.confirmedAt', { time: formatDateTime(shift.confirmed_at) })}
        />
      )}
    </Row>
  );
}
