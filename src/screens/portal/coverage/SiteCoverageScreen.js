import { useTranslation } from 'react-i18next';

import { useGetSiteCoverageQuery } from '../../../api/generated/endpoints';
import { Card, QueryState, Screen, Section, Skeleton, Text } from '../../../components';

import { HistoryCard } from './HistoryCard';
import { COVERAGE_POLLING } from './polling';
import { SiteCard } from './SiteCard';
import { SiteIncidents } from './SiteIncidents';
import { TourProgress } from './TourProgress';

export function SiteCoverageScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetSiteCoverageQuery({ siteId: route.params.siteId }, COVERAGE_POLLING);

  return (
    <Screen title={t('portal.site.title')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<Skeleton hasHero rowCount={3} />}>
        {(site) => (
          <>
            <SiteCard site={site} />
            <Section title={t('portal.site.history')}>
              <HistoryCard days={site.days} />
            </Section>
            <Section title={t('portal.site.incidents')}>
              <SiteIncidents siteId={site.id} fromDate={site.days[0].date} />
            </Section>
            <Section title={t('portal.site.toursToday')}>
              <Card gap="lg">
                {site.tours.map((tour) => (
                  <TourProgress key={tour.id} tour={tour} />
                ))}
                {site.tours.length === 0 && <Text color="muted">{t('portal.site.noTours')}</Text>}
              </Card>
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
