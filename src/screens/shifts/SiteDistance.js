import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { usePositionWatch } from '../../hooks/usePositionPayload';
import { computeDistanceM } from '../../lib/geo';

import { StatusLine } from './StatusLine';

// The server flags a check-in from further away.
const MAX_SITE_DISTANCE_M = 300;

export function SiteDistance({ site }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const position = useSelector((state) => state.position.position);
  usePositionWatch(useIsFocused());

  if (!position) return <StatusLine icon="location-outline" text={t('shifts.distance.unknown')} />;
  const distanceM = computeDistanceM(position, site);
  if (distanceM <= MAX_SITE_DISTANCE_M) {
    return <StatusLine icon="location" color="success" text={t('shifts.distance.atSite')} />;
  }
  const text = t('shifts.distance.far', { kilometres: formatNumber(distanceM / 1000) });
  return <StatusLine icon="location" color="warning" text={text} />;
}
