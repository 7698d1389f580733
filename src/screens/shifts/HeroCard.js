import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Row, Stack, Text, Touchable } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { hasEnded } from '../../lib/duty';
import { findById } from '../../lib/fieldRecords';
import { joinDetails } from '../../lib/text';
import { getMinutesBetween } from '../../lib/time';
import { countSteps } from '../../lib/tourProgress';
import { TourProgressBar } from '../tours/TourProgressBar';

import { ChangePill } from './ChangePill';
import { NextActionButton } from './NextActionButton';
import { SharingNotice } from './SharingNotice';
import { ShiftStatusPill } from './ShiftStatusPill';

/** The current or next shift, with its next action. */
export function HeroCard({ nextAction, duty, currentTime }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatTimeRange, formatDuration } = useFormat();
  const { shift, nextShift } = nextAction;
  const { entry, tour } = duty;
  const site = findById(duty.snapshot.sites, shift.site_id);
  const time = formatTime(shift.end_at);
  const endText = hasEnded(shift, currentTime)
    ? t('shifts.hero.ended', { time })
    : t('shifts.hero.until', { time });

  function describeWork() {
    if (tour) {
      const counts = { done: countSteps(tour, 'done'), count: tour.steps.length };
      return joinDetails(tour.route_name, t('tours.progress', counts));
    }
    if (nextShift) {
      const values = { site: nextShift.site_name, time: formatTime(nextShift.start_at) };
      return t('shifts.hero.nextShift', values);
    }
    return joinDetails(
      formatTimeRange(shift.start_at, shift.end_at),
      shift.route_name ?? formatDuration(getMinutesBetween(shift.start_at, shift.end_at)),
    );
  }

  return (
    <Card variant="hero">
      <Touchable onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}>
        <Stack>
          <Row justify="space-between" wrap>
            <ShiftStatusPill shift={shift} duty={duty} currentTime={currentTime} isOnHero />
            {shift.needs_confirmation && <ChangePill shift={shift} />}
            {entry && !shift.needs_confirmation && (
              <Text variant="caption" color="onHeroMuted">
                {endText}
              </Text>
            )}
          </Row>
          <Row>
            <Stack gap="xxs" flex>
              <Text variant="title" color="onHero" numberOfLines={2}>
                {site.name}
              </Text>
              <Text variant="caption" color="onHeroMuted">
                {describeWork()}
              </Text>
            </Stack>
            <Icon name="chevron-forward" color="onHeroMuted" />
          </Row>
        </Stack>
      </Touchable>
      {tour && <TourProgressBar tour={tour} isOnHero />}
      <NextActionButton
        {...nextAction}
        variant={nextAction.action === 'view' ? 'onHeroSecondary' : 'onHero'}
      />
      {entry && <SharingNotice color="onHeroMuted" />}
    </Card>
  );
}
