import { useTranslation } from 'react-i18next';

import { ListCard, ListItem } from '../../components';

export function DeletionEffects() {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListItem
        icon="trash-outline"
        tone="danger"
        title={t('staff.deletion.removedTitle')}
        subtitle={t('staff.deletion.removed')}
        subtitleLineCount={6}
      />
      <ListItem
        icon="archive-outline"
        title={t('staff.deletion.keptTitle')}
        subtitle={t('staff.deletion.kept')}
        subtitleLineCount={6}
      />
    </ListCard>
  );
}
