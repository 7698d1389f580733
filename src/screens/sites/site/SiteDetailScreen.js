import { useTranslation } from 'react-i18next';

import { Banner, Button, IconButton, QueryState, Screen } from '../../../components';

import { SiteCheckpoints } from './SiteCheckpoints';
import { SiteRoutes } from './SiteRoutes';
import { SiteLinks, SiteMap, SiteStaffing } from './SiteSections';
import { useSiteDetail } from './useSiteDetail';

export function SiteDetailScreen({ navigation, route }) {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const { query, site, client, isArchived, confirmAndArchive, restoreSite } = useSiteDetail(siteId);
  const openForm = () => navigation.navigate('SiteForm', { siteId });

  return (
    <Screen
      title={site?.name ?? t('sites.site.title')}
      eyebrow={client?.name}
      actions={
        site && (
          <IconButton
            variant="plain"
            icon="create-outline"
            label={t('sites.site.edit')}
            onPress={openForm}
          />
        )
      }
      footer={site?.archived && <Button label={t('sites.site.restore')} onPress={restoreSite} />}
      isRefreshing={query.isRefreshing}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ checkpoints, routes, planners }) => (
          <>
            {isArchived && (
              <Banner tone="warning" icon="archive-outline" message={t('sites.site.isArchived')} />
            )}
            <SiteMap site={site} checkpoints={checkpoints.items} />
            <SiteLinks site={site} />
            <SiteCheckpoints site={site} checkpoints={checkpoints.items} canAdd={!isArchived} />
            <SiteRoutes
              site={site}
              routes={routes.items}
              canAdd={!isArchived && checkpoints.items.some((checkpoint) => checkpoint.active)}
            />
            <SiteStaffing site={site} planners={planners} onEdit={openForm} />
            {!isArchived && (
              <Button
                variant="danger"
                icon="archive-outline"
                label={t('sites.site.archive')}
                onPress={confirmAndArchive}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
