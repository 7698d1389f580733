import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListCard, ListItem } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useOutbox } from '../../hooks/useOutbox';
import { findById } from '../../lib/fieldRecords';
import { joinDetails } from '../../lib/text';
import { getDeadline, getStepState } from '../../lib/tourProgress';

// Earlier steps collapse, which keeps the next one in view on a long route.
const VISIBLE_PASSED_STEP_COUNT = 3;
// Each scan renders the rows again, and a route can have 200.
const VISIBLE_PENDING_STEP_COUNT = 12;

const MARKERS = {
  done: { tone: 'success', icon: 'checkmark' },
  skipped: { tone: 'danger', icon: 'close' },
  next: { tone: 'primary' },
  pending: { tone: 'neutral' },
};

function ExpandItem({ icon, title, onPress }) {
  return (
    <ListItem
      leading={<IconTile icon={icon} tone="neutral" size="sm" isRound />}
      title={title}
      titleColor="primary"
      hasChevron={false}
      onPress={onPress}
    />
  );
}

export function StepList({ tour, checkpoints, onCannotScan }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { items } = useOutbox();
  const [areEarlierShown, setAreEarlierShown] = useState(false);
  const [areLaterShown, setAreLaterShown] = useState(false);
  const isActive = tour.status === 'active';
  const startIndex =
    isActive && !areEarlierShown ? Math.max(0, tour.next_index - VISIBLE_PASSED_STEP_COUNT) : 0;
  const endIndex =
    isActive && !areLaterShown ? tour.next_index + VISIBLE_PENDING_STEP_COUNT : tour.steps.length;
  const laterCount = tour.steps.length - endIndex;

  function describeDelivery(record) {
    return findById(items, record?.id)?.state === 'pending' && t('tours.waitingToSend');
  }

  function describePendingStep(step) {
    if (!isActive) return t('tours.step.notScanned');
    const checkpoint = findById(checkpoints, step.checkpoint_id);
    return checkpoint.instruction || t(`tours.methods.${checkpoint.nfc_digest ? 'nfc' : 'qr'}`);
  }

  function describeStep(step, state) {
    const { scan, skip } = step;
    switch (state) {
      case 'done':
        return joinDetails(
          formatTime(scan.scanned_at),
          t(`tours.methods.${scan.method}`),
          describeDelivery(scan),
        );
      case 'skipped':
        return joinDetails(t('tours.step.skipped'), skip?.reason, describeDelivery(skip));
      case 'next':
        return t('tours.step.next', { time: formatTime(getDeadline(tour)) });
      default:
        return describePendingStep(step);
    }
  }

  return (
    <ListCard>
      {startIndex > 0 && (
        <ExpandItem
          icon="chevron-up"
          title={t('tours.showEarlier', { count: startIndex })}
          onPress={() => setAreEarlierShown(true)}
        />
      )}
      {tour.steps.slice(startIndex, endIndex).map((step) => {
        const state = getStepState(tour, step);
        return (
          <ListItem
            key={step.checkpoint_index}
            leading={
              <IconTile {...MARKERS[state]} text={step.checkpoint_index + 1} size="sm" isRound />
            }
            title={step.checkpoint_name}
            subtitle={describeStep(step, state)}
            action={
              state === 'next' && (
                <Button
                  size="small"
                  variant="secondary"
                  label={t('tours.cannotScan.action')}
                  onPress={onCannotScan}
                />
              )
            }
          />
        );
      })}
      {laterCount > 0 && (
        <ExpandItem
          icon="chevron-down"
          title={t('tours.showLater', { count: laterCount })}
          onPress={() => setAreLaterShown(true)}
        />
      )}
    </ListCard>
  );
}
