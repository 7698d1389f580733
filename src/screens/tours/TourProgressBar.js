import { useTranslation } from 'react-i18next';

import { ProgressSegments } from '../../components';
import { countSteps, getStepState } from '../../lib/tourProgress';

export function TourProgressBar({ tour, isOnHero }) {
  const { t } = useTranslation();
  return (
    <ProgressSegments
      segments={tour.steps.map((step) => getStepState(tour, step))}
      label={t('tours.progress', { done: countSteps(tour, 'done'), count: tour.steps.length })}
      isOnHero={isOnHero}
    />
  );
}
