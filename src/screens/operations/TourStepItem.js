import { useTranslation } from 'react-i18next';

import { IconTile, ListItem } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';

import { ScanFlags } from './ScanFlags';

const TILE_BY_STATE = {
  done: { icon: 'checkmark', tone: 'success' },
  skipped: { icon: 'close', tone: 'danger' },
};

export function TourStepItem({ step, tour }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { scan, skip, checkpoint_index: index } = step;
  const isActive = tour.status === 'active';
  const isNext = isActive && index === tour.next_index;

  function getSubtitle() {
    if (scan) {
      return joinDetails(formatTime(scan.scanned_at), t(`operations.methods.${scan.method}`));
    }
    if (skip) return joinDetails(t('operations.detail.skipped'), skip.reason);
    if (isNext) return t('operations.detail.next', { time: formatTime(tour.deadline_at) });
    return isActive ? null : t('operations.detail.notScanned');
  }

  const tile = TILE_BY_STATE[step.state] ?? {
    text: index + 1,
    tone: isNext ? 'primary' : 'neutral',
  };
  return (
    <ListItem
      leading={<IconTile {...tile} size="sm" isRound />}
      title={step.checkpoint_name}
      subtitle={getSubtitle()}
    >
      <ScanFlags flags={scan?.flags ?? []} />
    </ListItem>
  );
}
