import { useTranslation } from 'react-i18next';

import { IconButton, Row, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';

const OFFSET_NAMES = { '-1': 'last', 0: 'current', 1: 'next' };

/** @param {{ week: ReturnType<typeof import('./useWeek').useWeek> }} props */
export function WeekSwitcher({ week: { range, offset, moveBy } }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const offsetName = OFFSET_NAMES[offset];
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('timesheets.week.showPrevious')}
        onPress={() => moveBy(-1)}
      />
      <Stack gap="none" align="center" flex accessible aria-live="polite">
        <Text variant="headline">{formatDateRange(range.fromDate, range.toDate)}</Text>
        <Text variant="caption" color="muted">
          {offsetName ? t(`timesheets.week.${offsetName}`) : range.toDate.slice(0, 4)}
        </Text>
      </Stack>
      <IconButton
        icon="chevron-forward"
        label={t('timesheets.week.showNext')}
        onPress={() => moveBy(1)}
      />
    </Row>
  );
}
