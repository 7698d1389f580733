import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import {
  getCheckInStart,
  getNextAction,
  getShiftPhase,
  isAdjoining,
  isCheckInOpen,
  listShiftEntries,
} from '../../lib/duty';

import { NextActionButton } from './NextActionButton';
import { SharingNotice } from './SharingNotice';
import { SiteDistance } from './SiteDistance';
import { StatusLine } from './StatusLine';
import { useShiftActions } from './useShiftActions';

function OnDutyActions({ duty, currentTime }) {
  const { t } = useTranslation();
  const { startBreak, checkOut } = useShiftActions();
  const nextAction = getNextAction(duty, duty.snapshot, currentTime);
  const isCheckOutNext = ['checkOut', 'view'].includes(nextAction.action);

  return (
    <>
      <SharingNotice />
      {!isCheckOutNext && <NextActionButton {...nextAction} />}
      <Row>
        {!duty.activeBreak && (
          <Button
            flex
            variant="secondary"
            icon="cafe-outline"
            label={t('shifts.actions.startBreak')}
            onPress={startBreak}
          />
        )}
        <Button
          flex
          variant={isCheckOutNext ? 'primary' : 'secondary'}
          icon="log-out-outline"
          label={t('shifts.actions.checkOut')}
          onPress={checkOut}
        />
      </Row>
    </>
  );
}

function CheckInActions({ shift, site, duty }) {
  const isMove = duty.shift && isAdjoining(duty.shift, shift);
  return (
    <>
      {site && <SiteDistance site={site} />}
      <NextActionButton
        action={isMove ? 'moveToShift' : 'checkIn'}
        shift={shift}
        nextShift={shift}
      />
    </>
  );
}

function UpcomingActions({ shift }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const time = formatDateTime(getCheckInStart(shift));
  return (
    <>
      <StatusLine icon="time-outline" text={t('shifts.checkIn.opens', { time })} />
      <NextActionButton action="checkIn" shift={shift} isDisabled />
    </>
  );
}

function PastActions({ shift, duty, currentTime }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checkIn } = useShiftActions();
  const entry = listShiftEntries(duty, shift).at(-1);
  const params = entry ? { timeEntryId: entry.id } : { shiftId: shift.id };
  return (
    <>
      {isCheckInOpen(shift, currentTime) && (
        <Button
          variant="secondary"
          icon="log-in-outline"
          label={t('shifts.actions.checkInAgain')}
          onPress={() => checkIn(shift)}
        />
      )}
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('shifts.actions.requestCorrection')}
        onPress={() => navigation.navigate('CorrectionForm', params)}
      />
    </>
  );
}

const ACTIONS_BY_PHASE = {
  onDuty: OnDutyActions,
  checkInOpen: CheckInActions,
  upcoming: UpcomingActions,
  worked: PastActions,
  missed: PastActions,
};

export function ShiftFooter(props) {
  const Actions = ACTIONS_BY_PHASE[getShiftPhase(props.duty, props.shift, props.currentTime)];
  return <Actions {...props} />;
}
