export const APPEARANCE_BY_TYPE = {
  alarm: { icon: 'alert-circle-outline', tone: 'danger' },
  welfare_check: { icon: 'heart-outline', tone: 'danger' },
  skipped_checkpoint: { icon: 'flag-outline', tone: 'warning' },
  late_check_in: { icon: 'time-outline', tone: 'warning' },
  missed_tour: { icon: 'walk-outline', tone: 'warning' },
};

const TONE_BY_STATE = {
  open: 'danger',
  acknowledged: 'primary',
  closed: 'neutral',
  resolved: 'success',
};

function getTitleName(alert) {
  if (alert.skip_cause === 'overdue') return 'overdue_checkpoint';
  if (alert.type !== 'late_check_in') return alert.type;
  if (alert.done_late_at || alert.resolved_at) return 'past_late_check_in';
  return alert.guard_name ? 'late_check_in' : 'unassigned_shift';
}

export function getAlertTitle(t, alert) {
  const { guard_name: guard, checkpoint_name: checkpoint, route_name: route } = alert;
  return t(`alerts.titles.${getTitleName(alert)}`, { guard, checkpoint, route });
}

export function getSiteLabel(t, alert) {
  return alert.site_name ?? t('alerts.noSite');
}

/** Returns the props of the alert's status Pill. */
export function getStatusPill(t, alert) {
  const state = alert.resolved_at ? 'resolved' : alert.status;
  return { label: t(`alerts.states.${state}`), tone: TONE_BY_STATE[state] };
}

/** Returns what has happened since the alert was raised, if that changes how urgent it is. */
export function getFollowUp(t, alert, formatTime) {
  if (alert.resolution) return t(`alerts.resolutions.${alert.resolution}`);
  if (alert.false_alarm_at) return t('alerts.falseAlarm.reported');
  if (!alert.done_late_at) return null;
  return t(`alerts.doneLate.${alert.type}`, { time: formatTime(alert.done_late_at) });
}
