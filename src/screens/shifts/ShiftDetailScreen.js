import { useTranslation } from 'react-i18next';

import { Card, MapCard, MapPin, QueryState, Screen, Skeleton, Text } from '../../components';
import { LatestHandoverCard } from '../instructions/LatestHandoverCard';
import { ShiftOfferActions } from '../staffing/requests/ShiftOfferActions';

import { ShiftChangeCard } from './ShiftChangeCard';
import { ShiftFooter } from './ShiftFooter';
import { ShiftHeading } from './ShiftHeading';
import { SiteCard } from './SiteCard';
import { TimeRecordSection } from './TimeRecordSection';
import { useShiftDetail } from './useShiftDetail';

function buildSiteMarker({ id, lat, lng, name }) {
  return { id, lat, lng, label: name, children: <MapPin icon="business" /> };
}

export function ShiftDetailScreen({ route }) {
  const { t } = useTranslation();
  const { query, shift, site, duty, currentTime } = useShiftDetail(route.params.shiftId);
  const shiftProps = { shift, site, duty, currentTime };
  const hasFooter = shift && shift.status !== 'cancelled' && query.error?.status !== 404;

  return (
    <Screen
      title={t('shifts.detail.title')}
      onRefresh={query.refetch}
      isRefreshing={query.isFetching && Boolean(shift)}
      footer={hasFooter && <ShiftFooter {...shiftProps} />}
    >
      <QueryState query={query} skeleton={<Skeleton hasHero rowCount={3} />}>
        {() => (
          <>
            <ShiftHeading {...shiftProps} />
            {shift.needs_confirmation && <ShiftChangeCard shift={shift} />}
            {site && <MapCard markers={[buildSiteMarker(site)]} isInteractive={false} />}
            <SiteCard {...shiftProps} />
            {shift.notes ? (
              <Card gap="xxs">
                <Text variant="caption" color="muted">
                  {t('shifts.detail.note')}
                </Text>
                <Text>{shift.notes}</Text>
              </Card>
            ) : null}
            <LatestHandoverCard siteId={shift.site_id} />
            <TimeRecordSection {...shiftProps} />
            <ShiftOfferActions {...shiftProps} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
