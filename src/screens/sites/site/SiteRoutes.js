import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, Section } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../lib/text';
import { AddItem } from '../AddItem';

export function SiteRoutes({ site, routes, canAdd }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const navigation = useNavigation();
  if (!canAdd && routes.length === 0) return null;

  function describeRoute(route) {
    return joinDetails(
      t('sites.route.checkpointCount', { count: route.checkpoint_ids.length }),
      t('sites.route.gapSummary', { duration: formatDuration(route.max_gap_min) }),
      route.tour_interval_min &&
        t('sites.route.intervalSummary', { duration: formatDuration(route.tour_interval_min) }),
    );
  }

  return (
    <Section title={t('sites.site.routes')}>
      <ListCard>
        {routes.map((route) => (
          <ListItem
            key={route.id}
            title={route.name}
            subtitle={describeRoute(route)}
            icon="footsteps-outline"
            tone="accent"
            onPress={() => navigation.navigate('RouteForm', { siteId: site.id, routeId: route.id })}
          />
        ))}
        {canAdd && (
          <AddItem
            title={t('sites.route.add')}
            subtitle={routes.length === 0 && t('sites.route.addHint')}
            onPress={() => navigation.navigate('RouteForm', { siteId: site.id })}
          />
        )}
      </ListCard>
    </Section>
  );
}
