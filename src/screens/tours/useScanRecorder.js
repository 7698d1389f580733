import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useConfirm, useHideToast, useRunAction } from '../../components';
import { usePositionPayload } from '../../hooks/usePositionPayload';
import { useRecordFieldItem } from '../../hooks/useRecordFieldItem';
import { useServices } from '../../hooks/useServices';
import { findCheckpointByDigest, normalizeTagValue } from '../../lib/tags';
import { SECOND_MS, toTimestamp } from '../../lib/time';
import { isSkippingRepeat, matchScan } from '../../lib/tourProgress';

const FEEDBACK_DURATION_MS = 6 * SECOND_MS;
const VIBRATION_BY_TONE = { success: 'success', warning: 'warning', danger: 'error' };

/** Checks a tag against `tour` on the phone, saves the scan, and reports the outcome. */
export function useScanRecorder(tour, checkpoints) {
  const { t } = useTranslation();
  const { clock, crypto, haptics } = useServices();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const hideToast = useHideToast();
  const recordItem = useRecordFieldItem();
  const getPositionPayload = usePositionPayload();
  const [feedback, setFeedback] = useState(null);

  useEffect(() => {
    if (!feedback) return undefined;
    const timeoutId = setTimeout(() => setFeedback(null), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [feedback]);

  function showFeedback(tone, title, detail) {
    hideToast();
    setFeedback({ tone, title, detail });
    haptics.vibrate(VIBRATION_BY_TONE[tone]);
    AccessibilityInfo.announceForAccessibility(title);
  }

  function describeNextStep(index = tour.next_index) {
    const step = tour.steps[index];
    return step && t('tours.feedback.next', { name: step.checkpoint_name });
  }

  async function saveScan(index, payload) {
    const name = tour.steps[index].checkpoint_name;
    const count = index - tour.next_index;
    if (isSkippingRepeat(tour, index)) {
      haptics.vibrate('warning');
      const isConfirmed = await confirm({
        title: t('tours.repeat.title', { count }),
        message: t('tours.repeat.message', {
          name,
          next: tour.steps[tour.next_index].checkpoint_name,
        }),
        confirmLabel: t('tours.repeat.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    // `checkpoint_index` lets the phone apply the item without computing the digest again.
    const scan = { ...payload, tour_run_id: tour.id, checkpoint_index: index };
    if (!(await runAction(() => recordItem('scan', scan)))) {
      haptics.vibrate('error');
    } else if (count > 0) {
      const detail = t('tours.feedback.skipped', { count });
      showFeedback('warning', t('tours.feedback.scanned', { name }), detail);
    } else {
      showFeedback('success', t('tours.feedback.scanned', { name }), describeNextStep(index + 1));
    }
  }

  async function recordTag(method, tagValue) {
    const occurredAt = toTimestamp(clock.getTime());
    const digest = await crypto.computeSha256(normalizeTagValue(method, tagValue));
    const checkpoint = findCheckpointByDigest(checkpoints, method, digest);
    const { outcome, index } = matchScan(tour, checkpoint?.id, occurredAt);

    if (outcome === 'matched') {
      const payload = { method, tag_value: tagValue, occurred_at: occurredAt };
      await saveScan(index, { ...payload, ...getPositionPayload() });
    } else if (outcome === 'unknown') {
      showFeedback('danger', t('tours.feedback.unknown'), describeNextStep());
    } else if (outcome === 'already_scanned') {
      showFeedback('warning', t('tours.feedback.alreadyScanned'), describeNextStep());
    } else if (outcome === 'passed') {
      const title = t('tours.feedback.passed', { name: checkpoint.name });
      showFeedback('warning', title, describeNextStep());
    }
  }

  function reportReadFailure() {
    showFeedback('danger', t('tours.feedback.readFailed'), t('tours.feedback.readFailedHint'));
  }

  return { feedback, recordTag, reportReadFailure };
}
