import { useTranslation } from 'react-i18next';

import { Card, IconTile, Row, Stack, Text } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormat } from '../../../hooks/useFormat';
import { getCoverageHeadline, getLastScanTime } from '../../../lib/coverage';
import { joinDetails } from '../../../lib/text';
import { SECOND_MS } from '../../../lib/time';

const AGE_INTERVAL_MS = 10 * SECOND_MS;
const COVERED_TILE = { icon: 'shield-checkmark', tone: 'inverse' };
const TILES_BY_HEADLINE = {
  uncovered: { icon: 'alert-circle', tone: 'danger' },
  short: { icon: 'alert-circle', tone: 'warning' },
  noShift: { icon: 'time-outline', tone: 'inverse' },
};

export function CoverageHero({ sites }) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const currentTime = useCurrentTime(AGE_INTERVAL_MS);
  const { name, count } = getCoverageHeadline(sites);
  const guardCount = sites.reduce((sum, site) => sum + site.guards.length, 0);
  const lastScanTime = getLastScanTime(sites);

  return (
    <Card variant="hero">
      <Row gap="lg">
        <IconTile size="lg" {...(TILES_BY_HEADLINE[name] ?? COVERED_TILE)} />
        <Stack gap="xxs" flex>
          <Text role="heading" variant="title" color="onHero">
            {t(`portal.coverage.headlines.${name}`, { count })}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {joinDetails(
              t('portal.coverage.guardCount', { count: guardCount }),
              lastScanTime &&
                t('portal.coverage.lastScan', { age: formatAge(lastScanTime, currentTime) }),
            )}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
