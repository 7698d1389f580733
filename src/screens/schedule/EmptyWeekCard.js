import { useTranslation } from 'react-i18next';

import { Card, IconTile, Row, Stack, Text } from '../../components';

/** Sits above the empty grid, which stays on screen as the target of the drag. */
export function EmptyWeekCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="hand-left-outline" size="lg" isRound />
        <Stack gap="xxs" flex>
          <Text role="heading" variant="headline">
            {t('schedule.empty.title')}
          </Text>
          <Text variant="caption" color="muted">
            {t('schedule.empty.message')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
