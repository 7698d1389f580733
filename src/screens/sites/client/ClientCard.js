import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, ListCard, ListItem } from '../../../components';
import { useTheme } from '../../../theme';

import { SiteItem } from './SiteItem';

/** The client's own screen lists the rest. */
const MAX_SITE_COUNT = 5;

export function ClientCard({ client, onPress }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { sites } = client;

  return (
    <ListCard>
      <ListItem
        title={client.name}
        subtitle={
          sites.length > 0
            ? t('sites.clients.siteCount', { count: sites.length })
            : t('sites.clients.noSites')
        }
        leading={
          <IconTile icon="briefcase" size="lg" tone={client.archived ? 'neutral' : 'primary'} />
        }
        onPress={onPress}
      />
      {sites.slice(0, MAX_SITE_COUNT).map((site) => (
        <View key={site.id} style={{ paddingLeft: spacing.lg }}>
          <SiteItem site={site} />
        </View>
      ))}
    </ListCard>
  );
}
