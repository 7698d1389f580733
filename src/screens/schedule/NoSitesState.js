import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';

export function NoSitesState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="business-outline"
      title={t('schedule.noSites.title')}
      message={t('schedule.noSites.message')}
      actionLabel={t('schedule.noSites.action')}
      onAction={() => navigation.navigate('Clients')}
    />
  );
}
