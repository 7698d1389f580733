import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListOpenShiftsQuery, useTakeOpenShiftMutation } from '../../api/generated/endpoints';
import { useConfirm, useRunAction } from '../../components';

import { useDescribeShift } from './useDescribeShift';

const COLLAPSED_SHIFT_COUNT = 3;

export function useOpenShifts() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { describeShift } = useDescribeShift();
  const { data } = useListOpenShiftsQuery();
  const [takeOpenShift] = useTakeOpenShiftMutation();
  const [isExpanded, setIsExpanded] = useState(false);
  const allShifts = data?.items ?? [];
  const shifts = isExpanded ? allShifts : allShifts.slice(0, COLLAPSED_SHIFT_COUNT);

  async function takeShift(shift) {
    const isConfirmed = await confirm({
      title: t('staffing.open.confirmTitle'),
      message: describeShift(shift),
      confirmLabel: t('staffing.open.confirm'),
    });
    if (!isConfirmed) return;
    await runAction(() => takeOpenShift({ shiftId: shift.id }).unwrap(), {
      successMessage: data.needs_approval ? t('staffing.open.requested') : t('staffing.open.taken'),
    });
  }

  return {
    shifts,
    hiddenCount: allShifts.length - shifts.length,
    needsApproval: data?.needs_approval,
    showAll: () => setIsExpanded(true),
    takeShift,
  };
}
