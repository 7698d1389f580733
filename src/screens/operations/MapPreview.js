import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, MapCard } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../theme';

import { useMapMarkers } from './useMapMarkers';

const MAP_HEIGHT = 200;

export function MapPreview({ onGuardPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { maps } = useServices();
  const styles = useStyles(createStyles);
  const markers = useMapMarkers(onGuardPress);
  if (!maps.isAvailable || markers.length === 0) return null;

  return (
    <View>
      <MapCard markers={markers} height={MAP_HEIGHT} isInteractive={false} />
      <IconButton
        icon="expand-outline"
        label={t('operations.map.open')}
        onPress={() => navigation.navigate('LiveMap')}
        style={styles.expandButton}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  expandButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
