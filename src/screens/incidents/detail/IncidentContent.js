import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Card,
  Divider,
  IconTile,
  ListCard,
  ListItem,
  MapCard,
  MapPin,
  Pill,
  Row,
  Section,
  Stack,
  Text,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormat } from '../../../hooks/useFormat';
import { formatCoordinates } from '../../../lib/geo';
import { listIncidentPhotos } from '../../../lib/incidents';
import { isPlannerRole } from '../../../lib/roles';
import { joinDetails } from '../../../lib/text';
import { CATEGORY_ICONS, SEVERITY_TONES } from '../appearance';
import { IncidentStatusPill } from '../IncidentStatusPill';

import { PhotoGallery } from './PhotoGallery';
import { ReviewSection } from './ReviewSection';

function DeliveryBanner({ incident: { delivery, rejectionMessage } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone={delivery === 'rejected' ? 'danger' : 'primary'}
      message={t(`incidents.deliveryMessages.${delivery}`)}
      detail={rejectionMessage}
      onPress={() => navigation.navigate('PendingItems')}
    />
  );
}

function SummaryCard({ incident }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { category, severity, description } = incident;
  const photos = listIncidentPhotos(incident);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={CATEGORY_ICONS[category]} tone={SEVERITY_TONES[severity]} size="lg" />
        <Stack gap="xxs" flex>
          <Text variant="title">{t(`incidents.categories.${category}`)}</Text>
          <Text variant="caption" color="muted">
            {formatDateTime(incident.occurred_at)}
          </Text>
        </Stack>
      </Row>
      <Row wrap>
        <Pill label={t(`incidents.severityPhrases.${severity}`)} tone={SEVERITY_TONES[severity]} />
        <IncidentStatusPill incident={incident} />
      </Row>
      <Divider />
      {description ? (
        <Text selectable>{description}</Text>
      ) : (
        <Banner icon="lock-closed-outline" message={t('incidents.detail.notReleased')} />
      )}
      {photos.length > 0 && <PhotoGallery photos={photos} />}
    </Card>
  );
}

function PositionSection({ incident: { id, lat, lng, accuracy_m: accuracy, category } }) {
  const { t } = useTranslation();
  const title = t('incidents.detail.position');
  const pin = <MapPin icon={CATEGORY_ICONS[category]} />;
  return (
    <Section
      title={title}
      hint={joinDetails(
        formatCoordinates({ lat, lng }),
        accuracy && t('incidents.accuracy', { metres: Math.ceil(accuracy) }),
      )}
    >
      <MapCard markers={[{ id, lat, lng, label: title, children: pin }]} isInteractive={false} />
    </Section>
  );
}

/** Shows the fields that the role's schema has. */
export function IncidentContent({ incident }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPlanner = isPlannerRole(useCurrentUser().role);
  const openSite = () => navigation.navigate('SiteDetail', { siteId: incident.site_id });
  return (
    <>
      {incident.delivery && <DeliveryBanner incident={incident} />}
      <SummaryCard incident={incident} />
      <ListCard>
        <ListItem
          icon="business-outline"
          title={incident.site_name}
          subtitle={incident.client_name ?? t('incidents.site')}
          onPress={isPlanner ? openSite : undefined}
        />
        {isPlanner && (
          <ListItem
            leading={<Avatar name={incident.guard_name} />}
            title={incident.guard_name}
            subtitle={t('incidents.detail.reporterRole')}
            onPress={() => navigation.navigate('StaffDetail', { userId: incident.guard_id })}
          />
        )}
      </ListCard>
      {isPlanner && <ReviewSection incident={incident} />}
      {Number.isFinite(incident.lat) && Number.isFinite(incident.lng) && (
        <PositionSection incident={incident} />
      )}
    </>
  );
}
