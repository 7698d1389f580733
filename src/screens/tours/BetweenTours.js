import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListCard, Section } from '../../components';
import { listSiteRoutes } from '../../lib/duty';
import { NextTourCard } from '../alerts/NextTourCard';

import { RouteItem } from './RouteItem';
import { StepList } from './StepList';
import { TourSummary } from './TourSummary';
import { useStartTour } from './useStartTour';

/** The result of the last tour, and the routes that a guard on duty can start. */
export function BetweenTours({ duty: { shift, snapshot }, finishedTour }) {
  const { t } = useTranslation();
  const startTour = useStartTour();
  const routes = shift ? listSiteRoutes(snapshot, shift.site_id) : [];

  if (!finishedTour && routes.length === 0) {
    return (
      <EmptyState
        icon="walk"
        title={t('tours.emptyTitle')}
        message={shift ? t('tours.noRoutes') : t('tours.notOnDuty')}
      />
    );
  }

  return (
    <>
      {finishedTour && <TourSummary tour={finishedTour} />}
      <NextTourCard />
      {routes.length > 0 && (
        <Section title={finishedTour ? t('tours.startAnother') : t('tours.chooseRoute')}>
          <ListCard>
            {routes.map((route) => (
              <RouteItem
                key={route.id}
                route={route}
                action={
                  <Button
                    size="small"
                    variant={route.id === shift.route_id ? 'primary' : 'secondary'}
                    label={t('tours.start')}
                    accessibilityLabel={t('tours.startRoute', { name: route.name })}
                    onPress={() => startTour(shift, route)}
                  />
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
      {finishedTour && (
        <Section title={t('tours.checkpoints')}>
          <StepList tour={finishedTour} checkpoints={snapshot.checkpoints} />
        </Section>
      )}
    </>
  );
}
