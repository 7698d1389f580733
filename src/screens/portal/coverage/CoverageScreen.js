import { useTranslation } from 'react-i18next';

import { EmptyState, Pill, QueryState, Screen, Skeleton, VirtualList } from '../../../components';
import { useConnection } from '../../../hooks/useConnection';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { sortByUrgency } from '../../../lib/coverage';
import { NotificationBell } from '../../notifications/NotificationBell';
import { PermissionBanner } from '../../notifications/PermissionBanner';
import { useClientLabel } from '../useClientLabel';

import { CoverageHero } from './CoverageHero';
import { COVERAGE_POLLING } from './polling';
import { SiteCard } from './SiteCard';

function HeaderActions() {
  const { t } = useTranslation();
  const { isLive } = useConnection();
  return (
    <>
      {isLive ? (
        <Pill tone="success" hasDot label={t('portal.coverage.live')} />
      ) : (
        <Pill label={t('portal.coverage.notLive')} />
      )}
      <NotificationBell />
    </>
  );
}

export function CoverageScreen({ navigation }) {
  const { t } = useTranslation();
  const isClient = useCurrentUser().role === 'client';
  const query = usePagedQuery('listCoverage', {}, { loadAll: true, ...COVERAGE_POLLING });

  return (
    <Screen
      title={t('portal.coverage.title')}
      eyebrow={useClientLabel()}
      actions={isClient && <HeaderActions />}
      isScrollable={false}
    >
      {isClient && <PermissionBanner />}
      <QueryState query={query} skeleton={<Skeleton hasHero rowCount={3} />}>
        {({ items: sites }) => (
          <VirtualList
            variant="plain"
            items={sortByUrgency(sites)}
            header={sites.length > 0 && <CoverageHero sites={sites} />}
            renderItem={(site) => (
              <SiteCard
                site={site}
                onPress={() => navigation.navigate('SiteCoverage', { siteId: site.id })}
              />
            )}
            onRefresh={query.refetch}
            empty={
              <EmptyState
                icon="shield-outline"
                title={t('portal.coverage.emptyTitle')}
                message={t('portal.coverage.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
