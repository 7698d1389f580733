import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { scheduleApi } from '../../api/scheduleApi';
import { useRunAction, useToast } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { toLocalTimes } from '../../lib/schedule/formValues';
import { applyPendingShifts, getChangedFields, hasStarted } from '../../lib/schedule/shifts';

function getPlacement({ site_id, guard_id, start_at, end_at }) {
  return { site_id, guard_id, start_at, end_at };
}

/**
 * Saves what is dropped on the board. The returned `schedule` shows a drop at once, and loses it
 * again if the server refuses.
 */
export function useShiftDrops(storedSchedule, weekStart) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const showToast = useToast();
  const { timeZone } = useFormat();
  const [createShift] = scheduleApi.useCreateShiftMutation();
  const [updateShift] = scheduleApi.useUpdateShiftMutation();
  const [deleteShift] = scheduleApi.useDeleteShiftMutation();
  const [pendingShifts, setPendingShifts] = useState([]);
  const schedule = useMemo(
    () => storedSchedule && applyPendingShifts(storedSchedule, pendingShifts),
    [storedSchedule, pendingShifts],
  );

  async function saveOptimistically(pendingShift, request) {
    setPendingShifts((shifts) => [...shifts, pendingShift]);
    try {
      const savedShift = { ...(await request.unwrap()), warnings: [] };
      // Without this, the block would jump back until the refetch arrives.
      const addToCache = (cached) => applyPendingShifts(cached, [savedShift]);
      dispatch(scheduleApi.util.updateQueryData('getSchedule', { weekStart }, addToCache));
      return savedShift;
    } finally {
      setPendingShifts((shifts) => shifts.filter((shift) => shift !== pendingShift));
    }
  }

  function saveChanges(shift, changes) {
    const body = { ...changes, expected_updated_at: shift.updated_at };
    return saveOptimistically({ ...shift, ...changes }, updateShift({ shiftId: shift.id, body }));
  }

  function saveDraft(fields) {
    const request = createShift({ body: fields });
    const draft = { ...fields, id: request.requestId, status: 'draft', warnings: [] };
    return saveOptimistically(draft, request);
  }

  function describeMove(shift, changes) {
    if (changes.site_id && shift.route_id) return t('schedule.drag.movedWithoutRoute');
    if (changes.guard_id === null) return t('schedule.drag.unassigned');
    if (!changes.guard_id) return t('schedule.drag.moved');
    const guard = schedule.guards.find(({ id }) => id === changes.guard_id);
    return t('schedule.drag.assigned', { name: guard.full_name });
  }

  function onLiftShift(shift) {
    if (hasStarted(shift)) {
      showToast(t('schedule.drag.started'), { tone: 'neutral' });
      return false;
    }
    return !pendingShifts.some(({ id }) => id === shift.id);
  }

  function onMoveShift(shift, movedShift) {
    const changes = getChangedFields(shift, getPlacement(movedShift));
    if (Object.keys(changes).length === 0) return;
    runAction(() => saveChanges(shift, changes), {
      successMessage: describeMove(shift, changes),
      onUndo: (savedShift) =>
        saveChanges(savedShift, { ...getPlacement(shift), route_id: shift.route_id }),
    });
  }

  function onAddShifts(shifts) {
    const [firstShift] = shifts;
    if (firstShift.site_id === null) {
      const initialValues = {
        guard_id: firstShift.guard_id,
        ...toLocalTimes(firstShift, timeZone),
      };
      navigation.navigate('ShiftForm', { initialValues });
      return;
    }
    runAction(() => Promise.all(shifts.map(saveDraft)), {
      successMessage: t('schedule.drag.added', { count: shifts.length }),
      onUndo: (drafts) =>
        Promise.all(drafts.map(({ id }) => deleteShift({ shiftId: id }).unwrap())),
    });
  }

  return { schedule, dropHandlers: { onLiftShift, onMoveShift, onAddShifts } };
}
