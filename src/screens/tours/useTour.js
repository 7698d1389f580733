import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useRunAction } from '../../components';
import { useDuty } from '../../hooks/useDuty';
import { useRecordFieldItem } from '../../hooks/useRecordFieldItem';
import { findById } from '../../lib/fieldRecords';

import { useScanRecorder } from './useScanRecorder';
import { useTagReader } from './useTagReader';

export function useTour() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const recordItem = useRecordFieldItem();
  const duty = useDuty();
  const { tour, latestTour, shift } = duty;
  const checkpoints = duty.snapshot?.checkpoints ?? [];
  const nextStep = tour?.steps[tour.next_index];
  const [stepToSkip, setStepToSkip] = useState(null);
  const { feedback, recordTag, reportReadFailure } = useScanRecorder(tour, checkpoints);
  const reader = useTagReader({
    onTag: (method, value) => tour && recordTag(method, value),
    onFailure: reportReadFailure,
  });

  async function endTour() {
    reader.stopReading();
    const isConfirmed = await confirm({
      title: t('tours.end.title'),
      message: t('tours.end.message', { count: tour.steps.length - tour.next_index }),
      confirmLabel: t('tours.end.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => recordItem('tour_end', { tour_run_id: tour.id }));
  }

  function openSkipForm() {
    reader.stopReading();
    setStepToSkip(nextStep);
  }

  const isFromEarlierShift = shift && latestTour?.shift_id !== shift.id;
  return {
    duty,
    tour,
    finishedTour: tour || isFromEarlierShift ? null : latestTour,
    checkpoints,
    nextCheckpoint: nextStep && findById(checkpoints, nextStep.checkpoint_id),
    feedback,
    reader,
    endTour,
    stepToSkip,
    openSkipForm,
    closeSkipForm: () => setStepToSkip(null),
  };
}
