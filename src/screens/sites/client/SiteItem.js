import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListItem, Pill } from '../../../components';

export function SiteItem({ site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListItem
      title={site.name}
      subtitle={site.address}
      icon="business-outline"
      tone={site.archived ? 'neutral' : 'success'}
      trailing={site.archived && <Pill label={t('sites.archive.archived')} />}
      onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
    />
  );
}
