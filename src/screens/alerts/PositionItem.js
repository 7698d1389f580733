import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components';
import { formatCoordinates } from '../../lib/geo';
import { joinDetails } from '../../lib/text';

import { AgeText } from './AgeText';

/** A guard's coordinates, to pass on by phone, with their age. `position` may be missing. */
export function PositionItem({ position }) {
  const { t } = useTranslation();
  if (!position) {
    return (
      <ListItem
        icon="location-outline"
        tone="neutral"
        title={t('alerts.noPosition')}
        subtitle={t('alerts.noPositionHint')}
      />
    );
  }

  const { accuracy_m: accuracy, recorded_at: recordedAt } = position;
  return (
    <ListItem
      icon="location-outline"
      title={
        <>
          {t('alerts.detail.position')} · <AgeText instant={recordedAt} />
        </>
      }
      subtitle={joinDetails(
        formatCoordinates(position),
        accuracy !== null && t('alerts.accuracy', { meters: Math.round(accuracy) }),
      )}
    />
  );
}
