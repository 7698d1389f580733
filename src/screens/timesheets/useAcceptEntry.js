import { useTranslation } from 'react-i18next';

import { useAcceptTimeEntryMutation } from '../../api/generated/endpoints';
import { useConfirm, useRunAction } from '../../components';
import { getMinutesBetween } from '../../lib/time';

import { useTimesheetFormat } from './useTimesheetFormat';

/** An overdue entry without a check-out can only be closed, and a correction only be decided. */
export function canAcceptEntry(entry) {
  const isForgotten = !entry.check_out_at && entry.flags.includes('check_out_overdue');
  return entry.needs_review && !isForgotten && entry.state !== 'correction_pending';
}

/** Returns `acceptEntry(entry)`. It asks first if that adds a late check-out to the totals. */
export function useAcceptEntry() {
  const { t } = useTranslation();
  const { formatDuration } = useTimesheetFormat();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [acceptTimeEntry] = useAcceptTimeEntryMutation();

  function confirmLateCheckOut(entry) {
    const duration = formatDuration(getMinutesBetween(entry.check_in_at, entry.check_out_at));
    return confirm({
      title: t('timesheets.review.confirmLateTitle', { duration }),
      message: t('timesheets.review.confirmLateMessage'),
      confirmLabel: t('timesheets.review.confirmLate'),
    });
  }

  return async function acceptEntry(entry) {
    if (entry.state === 'check_out_unconfirmed' && !(await confirmLateCheckOut(entry))) return;
    await runAction(() => acceptTimeEntry({ timeEntryId: entry.id }).unwrap(), {
      successMessage: t('timesheets.review.accepted'),
    });
  };
}
