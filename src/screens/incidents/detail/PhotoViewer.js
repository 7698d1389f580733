import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { PhotoImage } from '../PhotoImage';

import { ZoomableView } from './ZoomableView';

export function PhotoViewer({ photos, index, onChangeIndex, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const label = t('incidents.photos.label', { number: index + 1, total: photos.length });

  function showNeighbour(offset) {
    if (photos[index + offset]) onChangeIndex(index + offset);
  }

  const renderArrow = (offset, icon, arrowLabel) => (
    <IconButton
      variant="plain"
      color="white"
      icon={icon}
      label={arrowLabel}
      isDisabled={!photos[index + offset]}
      onPress={() => showNeighbour(offset)}
    />
  );

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.bar}>
          <IconButton
            variant="plain"
            color="white"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <ZoomableView key={index} onSwipe={showNeighbour}>
          <PhotoImage photo={photos[index]} />
        </ZoomableView>
        <Row justify="space-between" style={styles.bar}>
          {renderArrow(-1, 'chevron-back', t('incidents.photos.previous'))}
          <Text variant="subhead" color="white" aria-live="polite">
            {label}
          </Text>
          {renderArrow(1, 'chevron-forward', t('incidents.photos.next'))}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = ({ colors, spacing }) => ({
  viewer: { flex: 1, backgroundColor: colors.black },
  bar: { padding: spacing.sm },
});
