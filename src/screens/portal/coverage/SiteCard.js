import { useTranslation } from 'react-i18next';

import { Avatar, Card, Icon, Pill, Row, Stack, StatTile, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

import { TourProgress } from './TourProgress';

const STATE_PILLS = {
  covered: { tone: 'success', icon: 'checkmark' },
  short: { tone: 'warning' },
  uncovered: { tone: 'danger', icon: 'alert-circle' },
  no_shift: { tone: 'neutral' },
};
const GOOD_SCAN_PERCENT = 90;

function GuardRow({ guard }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  return (
    <Row gap="md">
      <Avatar name={guard.full_name} />
      <Stack gap="none" flex>
        <Text variant="headline">{guard.full_name}</Text>
        <Text variant="caption" color="muted">
          {t('portal.coverage.onDutySince', { time: formatTime(guard.on_duty_since) })}
        </Text>
      </Stack>
    </Row>
  );
}

function TodayFigures({ site }) {
  const { t } = useTranslation();
  const { tour_count: tourCount, scan_percent: scanPercent, incident_count: incidentCount } = site;
  return (
    <Row>
      <StatTile value={tourCount} label={t('portal.coverage.toursToday', { count: tourCount })} />
      {scanPercent !== null && (
        <StatTile
          value={t('portal.percent', { value: scanPercent })}
          label={t('portal.coverage.scanned')}
          tone={scanPercent >= GOOD_SCAN_PERCENT ? 'success' : 'warning'}
        />
      )}
      <StatTile
        value={incidentCount}
        label={t('portal.coverage.incidents', { count: incidentCount })}
        tone={incidentCount > 0 ? 'warning' : 'neutral'}
      />
    </Row>
  );
}

export function SiteCard({ site, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const stateLabel = t(`portal.coverage.states.${site.state}`, {
    present: site.guards.length,
    planned: site.planned_guard_count,
  });

  return (
    <Card onPress={onPress}>
      <Row>
        <Stack gap="none" flex>
          <Text variant="headline">{site.name}</Text>
          <Text variant="caption" color="muted">
            {site.address}
          </Text>
        </Stack>
        <Pill label={stateLabel} {...STATE_PILLS[site.state]} />
      </Row>
      {site.state === 'uncovered' && (
        <Text color="danger">{t('portal.coverage.uncoveredMessage')}</Text>
      )}
      {site.guards.map((guard) => (
        <GuardRow key={guard.full_name + guard.on_duty_since} guard={guard} />
      ))}
      {site.current_tours.map((tour) => (
        <TourProgress key={tour.id} tour={tour} />
      ))}
      {site.tour_count + site.incident_count > 0 && <TodayFigures site={site} />}
      <Row>
        <Icon name="time-outline" size="sm" color="muted" />
        <Stack flex>
          <Text variant="caption" color="muted">
            {site.next_shift_start_at
              ? t('portal.coverage.nextShift', { time: formatDateTime(site.next_shift_start_at) })
              : t('portal.coverage.noNextShift')}
          </Text>
        </Stack>
        {onPress && <Icon name="chevron-forward" size="sm" color="muted" />}
      </Row>
    </Card>
  );
}
