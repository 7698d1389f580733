import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListCard,
  ListItem,
  MapCard,
  MapPin,
  Pill,
  Row,
  Section,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../lib/text';
import { AddItem } from '../AddItem';
import { useQrLabels } from '../useQrLabels';

const MAP_HEIGHT = 180;

export function SiteMap({ site, checkpoints }) {
  const checkpointMarkers = checkpoints
    .filter((checkpoint) => checkpoint.active)
    .map(({ id, lat, lng, name }) => ({
      id,
      lat,
      lng,
      label: name,
      children: <MapPin icon="flag" isSmall />,
    }));
  const { id, lat, lng, name } = site;
  const siteMarker = { id, lat, lng, label: name, children: <MapPin icon="business" /> };

  return (
    <MapCard
      height={MAP_HEIGHT}
      markers={[...checkpointMarkers, siteMarker]}
      isInteractive={false}
    />
  );
}

export function SiteCheckpoints({ site, checkpoints, canAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeCheckpoints = checkpoints.filter((checkpoint) => checkpoint.active);
  const { printLabels, shareLabels } = useQrLabels(site, activeCheckpoints);
  if (!canAdd && checkpoints.length === 0) return null;

  return (
    <Section title={t('sites.site.checkpoints')}>
      <ListCard>
        {checkpoints.map((checkpoint) => (
          <ListItem
            key={checkpoint.id}
            title={checkpoint.name}
            subtitle={
              checkpoint.nfc_uid ? t('sites.checkpoint.nfcAndQr') : t('sites.checkpoint.qrOnly')
            }
            icon={checkpoint.nfc_uid ? 'radio-outline' : 'qr-code-outline'}
            tone={checkpoint.active ? 'success' : 'neutral'}
            trailing={!checkpoint.active && <Pill label={t('sites.checkpoint.inactive')} />}
            onPress={() =>
              navigation.navigate('CheckpointDetail', {
                siteId: site.id,
                checkpointId: checkpoint.id,
              })
            }
          />
        ))}
        {canAdd && (
          <AddItem
            title={t('sites.checkpoint.add')}
            subtitle={checkpoints.length === 0 && t('sites.checkpoint.addHint')}
            onPress={() => navigation.navigate('CheckpointForm', { siteId: site.id })}
          />
        )}
      </ListCard>
      {activeCheckpoints.length > 0 && (
        <Row>
          <Button
            flex
            size="small"
            variant="secondary"
            icon="print-outline"
            label={t('sites.qr.printSheet')}
            onPress={printLabels}
          />
          <Button
            flex
            size="small"
            variant="secondary"
            icon="share-outline"
            label={t('sites.qr.shareSheet')}
            onPress={shareLabels}
          />
        </Row>
      )}
    </Section>
  );
}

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

export function SiteLinks({ site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = (name) => navigation.navigate(name, { siteId: site.id });

  return (
    <ListCard>
      <ListItem title={site.address} icon="location-outline" tone="success" />
      <ListItem
        title={t('sites.site.instructions')}
        icon="document-text-outline"
        onPress={() => openScreen('SiteInstructions')}
      />
      <ListItem
        title={t('sites.site.tourHistory')}
        icon="time-outline"
        onPress={() => openScreen('TourHistory')}
      />
    </ListCard>
  );
}

export function SiteStaffing({ site, planners }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const supervisorNames = planners
    .filter((planner) => site.supervisor_ids.includes(planner.id))
    .map((planner) => planner.full_name);

  return (
    <Section title={t('sites.site.staffing')}>
      <ListCard>
        <ListItem
          title={t('sites.site.supervisors')}
          subtitle={supervisorNames.join(', ') || t('sites.site.anySupervisor')}
          icon="people-outline"
          tone="neutral"
        />
        <ListItem
          title={t('sites.site.welfare')}
          subtitle={
            site.welfare_interval_min
              ? t('sites.site.welfareSummary', {
                  duration: formatDuration(site.welfare_interval_min),
                })
              : t('sites.off')
          }
          icon="heart-outline"
          tone="neutral"
        />
        <ListItem
          title={t('sites.site.licences')}
          subtitle={site.required_licence_types.join(', ') || t('sites.site.noLicences')}
          icon="ribbon-outline"
          tone="neutral"
        />
      </ListCard>
    </Section>
  );
}
