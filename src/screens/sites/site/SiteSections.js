import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, MapCard, MapPin, Section } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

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
        icon="footsteps-outline"
        tone="accent"
        onPress={() => openScreen('TourHistory')}
      />
    </ListCard>
  );
}

export function SiteStaffing({ site, planners, onEdit }) {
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
          onPress={onEdit}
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
          onPress={onEdit}
        />
        <ListItem
          title={t('sites.site.licences')}
          subtitle={site.required_licence_types.join(', ') || t('sites.site.noLicences')}
          icon="ribbon-outline"
          tone="neutral"
          onPress={onEdit}
        />
      </ListCard>
    </Section>
  );
}
