import { useTranslation } from 'react-i18next';

import { Pill } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { getShiftPhase } from '../../lib/duty';
import { getMinutesBetween } from '../../lib/time';

const MAX_COUNTDOWN_MINUTES = 12 * 60;

export function ShiftStatusPill({ shift, duty, currentTime, isOnHero = false }) {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate } = useFormat();
  const formatElapsed = (since) =>
    formatDuration(Math.max(0, getMinutesBetween(since, currentTime)));

  function describeDuty() {
    if (duty.activeBreak) {
      const duration = formatElapsed(duty.activeBreak.start_at);
      return { label: t('shifts.status.onBreak', { duration }), tone: 'warning', icon: 'cafe' };
    }
    const duration = formatElapsed(duty.entry.check_in_at);
    return { label: t('shifts.status.onDuty', { duration }), tone: 'success', hasDot: true };
  }

  function describeStart() {
    const minutesToStart = Math.ceil(getMinutesBetween(currentTime, shift.start_at));
    const icon = 'time-outline';
    if (minutesToStart > MAX_COUNTDOWN_MINUTES) {
      const label = isOnHero ? formatRelativeDate(shift.start_at) : t('shifts.status.upcoming');
      return { label, tone: 'primary', icon };
    }
    const duration = formatDuration(Math.abs(minutesToStart));
    if (minutesToStart < 0) {
      return { label: t('shifts.status.startedAgo', { duration }), tone: 'warning', icon };
    }
    const label =
      minutesToStart === 0
        ? t('shifts.status.startsNow')
        : t('shifts.status.startsIn', { duration });
    return { label, tone: 'primary', icon };
  }

  function describePhase() {
    switch (getShiftPhase(duty, shift, currentTime)) {
      case 'onDuty':
        return describeDuty();
      case 'worked':
        return { label: t('shifts.status.worked'), tone: 'success', icon: 'checkmark' };
      case 'missed':
        return { label: t('shifts.status.missed'), tone: 'warning' };
      case 'cancelled':
        return { label: t('shifts.status.cancelled'), tone: 'danger' };
      default:
        return describeStart();
    }
  }

  const pillProps = describePhase();
  return <Pill {...pillProps} tone={isOnHero ? 'inverse' : pillProps.tone} />;
}
