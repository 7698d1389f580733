import { useTranslation } from 'react-i18next';

import { Card, CardHeading, IconTile } from '../../components';

/** Sits above the empty grid, which stays on screen as the target of the drag. */
export function EmptyWeekCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeading
        leading={<IconTile icon="hand-left-outline" isRound />}
        title={t('schedule.empty.title')}
        subtitle={t('schedule.empty.message')}
      />
    </Card>
  );
}
