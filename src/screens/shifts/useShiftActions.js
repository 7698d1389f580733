import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm, useRunAction } from '../../components';
import { useConnection } from '../../hooks/useConnection';
import { useDuty } from '../../hooks/useDuty';
import { useFormat } from '../../hooks/useFormat';
import { usePositionPayload } from '../../hooks/usePositionPayload';
import { useRecordFieldItem } from '../../hooks/useRecordFieldItem';
import { useServices } from '../../hooks/useServices';
import { hasEnded, isAdjoining, isCheckOutOverdue } from '../../lib/duty';
import { SECOND_MS, toTimestamp } from '../../lib/time';
import { getDeadline } from '../../lib/tourProgress';

const GPS_TIMEOUT_MS = 5 * SECOND_MS;

/** Check-in, check-out and breaks. Each is saved in the outbox, so none needs a connection. */
export function useShiftActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location, clock, haptics } = useServices();
  const { formatTime } = useFormat();
  const { isOnline } = useConnection();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const recordItem = useRecordFieldItem();
  const getPositionPayload = usePositionPayload({ shouldWatch: false });
  const { snapshot, entry, shift: currentShift, site, tour } = useDuty();

  async function saveWithFeedback(save, successMessage) {
    if (await runAction(save, { successMessage })) haptics.vibrate('success');
  }

  function recordCheckOut(occurredAt) {
    const payload = { time_entry_id: entry.id, occurred_at: occurredAt };
    return recordItem('check_out', { ...payload, ...getPositionPayload() });
  }

  function listCheckOutWarnings() {
    const relief = snapshot.reliefs.find(({ shift_id: shiftId }) => shiftId === currentShift.id);
    const reliefWarning = isOnline
      ? t('shifts.checkOut.reliefMissing')
      : t('shifts.checkOut.reliefUnknown');
    return [
      relief && !relief.has_checked_in && reliefWarning,
      tour && t('shifts.checkOut.tourEnds'),
    ].filter(Boolean);
  }

  /** Resolves to whether the open entry may be closed now, to make way for `nextShift`. */
  async function confirmLeaving(nextShift) {
    const isOverdue = isCheckOutOverdue(currentShift, clock.getTime());
    if (!isOverdue && !tour && isAdjoining(currentShift, nextShift)) return true;
    const isConfirmed = await confirm({
      title: t('shifts.checkIn.openEntryTitle'),
      message: [
        t('shifts.checkIn.openEntryMessage', { site: site.name }),
        ...listCheckOutWarnings(),
      ].join('\n\n'),
      confirmLabel: isOverdue ? t('shifts.actions.checkOut') : t('shifts.checkIn.checkOutAndIn'),
    });
    if (isConfirmed && isOverdue) navigation.navigate('LateCheckOut');
    return isConfirmed && !isOverdue;
  }

  async function checkIn(shift) {
    if ((await location.requestPermission()) !== 'granted') {
      navigation.navigate('LocationDenied');
      return;
    }
    if (entry && !(await confirmLeaving(shift))) return;

    const occurredAt = toTimestamp(clock.getTime());
    const position = await location.getCurrentPosition(GPS_TIMEOUT_MS);
    const time = formatTime(occurredAt);
    await saveWithFeedback(
      async () => {
        if (entry) await recordCheckOut(occurredAt);
        await recordItem('check_in', { shift_id: shift.id, occurred_at: occurredAt, ...position });
      },
      position ? t('shifts.checkIn.done', { time }) : t('shifts.checkIn.doneWithoutGps', { time }),
    );
  }

  async function checkOut() {
    if (isCheckOutOverdue(currentShift, clock.getTime())) {
      navigation.navigate('LateCheckOut');
      return;
    }
    const warnings = listCheckOutWarnings();
    const endNotice = hasEnded(currentShift, clock.getTime())
      ? t('shifts.checkOut.sharingEnds')
      : t('shifts.checkOut.early', { time: formatTime(currentShift.end_at) });
    const isConfirmed = await confirm({
      title: t('shifts.checkOut.title'),
      message: [...warnings, endNotice].join('\n\n'),
      confirmLabel: warnings.length > 0 ? t('shifts.checkOut.anyway') : t('shifts.checkOut.now'),
    });
    if (!isConfirmed) return;
    const occurredAt = toTimestamp(clock.getTime());
    await saveWithFeedback(
      () => recordCheckOut(occurredAt),
      t('shifts.checkOut.done', { time: formatTime(occurredAt) }),
    );
  }

  function recordBreakItem(type, successMessage) {
    return saveWithFeedback(() => recordItem(type, { time_entry_id: entry.id }), successMessage);
  }

  function confirmBreakDuringTour() {
    return confirm({
      title: t('shifts.break.duringTourTitle'),
      message: t('shifts.break.duringTourMessage', {
        name: tour.steps[tour.next_index].checkpoint_name,
        time: formatTime(getDeadline(tour)),
      }),
      confirmLabel: t('shifts.break.startAnyway'),
    });
  }

  async function startBreak() {
    if (tour && !(await confirmBreakDuringTour())) return;
    await recordBreakItem('break_start', t('shifts.break.started'));
  }

  return {
    checkIn,
    checkOut,
    startBreak,
    endBreak: () => recordBreakItem('break_end', t('shifts.break.ended')),
  };
}
