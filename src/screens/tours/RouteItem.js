import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components';
import { joinDetails } from '../../lib/text';

/** Further props go to the ListItem. */
export function RouteItem({ route, ...itemProps }) {
  const { t } = useTranslation();
  return (
    <ListItem
      icon="git-commit-outline"
      tone="accent"
      title={route.name}
      subtitle={joinDetails(
        t('tours.checkpointCount', { count: route.checkpoint_ids.length }),
        t('tours.maxGap', { minutes: route.max_gap_min }),
      )}
      {...itemProps}
    />
  );
}
