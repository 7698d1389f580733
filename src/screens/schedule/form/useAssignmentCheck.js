import { useTranslation } from 'react-i18next';

import { useCheckShiftQuery } from '../../../api/generated/endpoints';
import { useConfirm } from '../../../components';
import { getChangedFields } from '../../../lib/schedule/shifts';

const NO_FINDINGS = { conflict: null, warnings: [] };

/** Asks the server what speaks against the form's guard, while the planner is still editing. */
export function useAssignmentCheck(values, times) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { storedShift, site_id: siteId, guard_id: guardId } = values;
  const isCheckable = Boolean(siteId && guardId);
  const query = useCheckShiftQuery(
    { shiftId: storedShift?.id, siteId, guardId, startAt: times.start_at, endAt: times.end_at },
    { skip: !isCheckable },
  );

  function isNewAssignment() {
    const fields = { site_id: siteId, guard_id: guardId, ...times };
    return !storedShift || Object.keys(getChangedFields(storedShift, fields)).length > 0;
  }

  /** Resolves to whether the save may go ahead. */
  async function confirmWarnings() {
    if (!isCheckable || !isNewAssignment()) return true;
    const { warnings } = await query.refetch().unwrap();
    if (warnings.length === 0) return true;
    return confirm({
      title: t('schedule.override.title', { count: warnings.length }),
      message: [...warnings.map(({ message }) => message), t('schedule.override.hint')].join(
        '\n\n',
      ),
      confirmLabel: t('schedule.override.confirm'),
    });
  }

  return { findings: query.currentData ?? NO_FINDINGS, confirmWarnings };
}
