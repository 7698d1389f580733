import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useDeleteShiftMutation,
  useHandOverShiftMutation,
  useUpdateShiftMutation,
  useUpdateShiftSeriesMutation,
} from '../../../api/generated/endpoints';
import { useConfirm, useRunAction, useToast } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { hasStarted } from '../../../lib/schedule/shifts';
import { MINUTE_MS, toEpochMs } from '../../../lib/time';

/** Returns the commands that the stored shift allows, as props of a ListItem. */
export function useShiftActions({ shift, form, reportResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const showToast = useToast();
  const currentTime = useCurrentTime(MINUTE_MS);
  const [updateShift] = useUpdateShiftMutation();
  const [updateShiftSeries] = useUpdateShiftSeriesMutation();
  const [deleteShift] = useDeleteShiftMutation();
  const [handOverShift] = useHandOverShiftMutation();
  const shiftId = shift.id;
  const cancellation = { status: 'cancelled', expected_updated_at: shift.updated_at };

  /** `name` selects the texts. Unsaved input is dropped, since the command replaces it. */
  function createCommand(name, icon, runCommand) {
    const title = t(`schedule.commands.${name}.title`);
    async function confirmAndRun() {
      const isConfirmed = await confirm({
        title: t(`schedule.commands.${name}.question`),
        message: t(`schedule.commands.${name}.message`),
        confirmLabel: title,
        cancelLabel: t('schedule.commands.keep'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      form.reset();
      await runAction(runCommand);
    }
    return { title, icon, onPress: confirmAndRun };
  }

  async function cancelShift() {
    await updateShift({ shiftId, body: cancellation }).unwrap();
    reportResult(t('schedule.bulk.cancelled', { count: 1 }));
  }

  async function cancelFollowing() {
    const result = await updateShiftSeries({ shiftId, body: cancellation }).unwrap();
    reportResult(t('schedule.bulk.cancelled', { count: result.shift_count }), result.problems);
  }

  async function deleteDraft() {
    await deleteShift({ shiftId }).unwrap();
    reportResult(t('schedule.commands.delete.done'));
  }

  async function handOver() {
    const remainder = await handOverShift({ shiftId }).unwrap();
    showToast(t('schedule.commands.handOver.done'));
    navigation.dispatch(StackActions.replace('ShiftForm', { shiftId: remainder.id }));
  }

  const isDraft = shift.status === 'draft';
  const isPlanned = isDraft || shift.status === 'published';
  const hasEnded = toEpochMs(shift.end_at) <= currentTime;
  const findReplacement = {
    title: shift.guard_id ? t('schedule.form.findReplacement') : t('schedule.form.findGuard'),
    icon: 'people-outline',
    onPress: () => navigation.navigate('FindReplacement', { shiftId }),
  };
  return {
    staffingActions: [
      isPlanned && !hasEnded && findReplacement,
      hasStarted(shift) && !hasEnded && createCommand('handOver', 'swap-horizontal', handOver),
    ].filter(Boolean),
    removalActions: [
      isDraft && createCommand('delete', 'trash-outline', deleteDraft),
      isPlanned && !isDraft && createCommand('cancel', 'close-circle-outline', cancelShift),
      isPlanned && shift.series_id && createCommand('cancelFollowing', 'repeat', cancelFollowing),
    ].filter(Boolean),
  };
}
