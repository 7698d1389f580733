import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Field, Icon, Touchable } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { MAX_PHOTO_COUNT } from '../../../lib/incidents';
import { useStyles } from '../../../theme';
import { PhotoImage } from '../PhotoImage';
import { TileGrid } from '../TileGrid';

import { useDraftPhotos } from './useDraftPhotos';

function AddTile({ icon, ...touchableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable style={[styles.tile, styles.addTile]} {...touchableProps}>
      <Icon name={icon} size="lg" color="primary" />
    </Touchable>
  );
}

export function PhotosField() {
  const { t } = useTranslation();
  const { linking } = useServices();
  const styles = useStyles(createStyles);
  const { draftPhotos, isAdding, isCameraDenied, takePhoto, pickPhotos, removePhoto } =
    useDraftPhotos();
  const canAddPhoto = draftPhotos.length < MAX_PHOTO_COUNT;

  return (
    <Field label={t('incidents.form.photos', { added: draftPhotos.length, max: MAX_PHOTO_COUNT })}>
      <TileGrid columnCount={4}>
        {draftPhotos.map((photo, index) => (
          <View key={photo.filePath} style={styles.tile}>
            <PhotoImage photo={photo} isThumbnail />
            <Touchable
              label={t('incidents.form.removePhoto', { number: index + 1 })}
              isDisabled={isAdding}
              onPress={() => removePhoto(photo.filePath)}
              style={styles.removeTarget}
            >
              <View style={styles.removeBadge}>
                <Icon name="close" size="sm" color="black" />
              </View>
            </Touchable>
          </View>
        ))}
        {canAddPhoto && (
          <AddTile
            icon="camera-outline"
            label={t('incidents.form.takePhoto')}
            isDisabled={isAdding}
            onPress={takePhoto}
          />
        )}
        {canAddPhoto && (
          <AddTile
            icon="images-outline"
            label={t('incidents.form.pickPhotos')}
            isDisabled={isAdding}
            onPress={pickPhotos}
          />
        )}
      </TileGrid>
      {isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera-outline"
          message={t('incidents.form.cameraDenied')}
          detail={t('incidents.form.cameraDeniedHint')}
          onPress={() => linking.openSettings()}
        />
      )}
    </Field>
  );
}

const createStyles = ({ colors, radius, size, spacing }) => ({
  tile: { aspectRatio: 1, borderRadius: radius.field, overflow: 'hidden' },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
  removeTarget: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: { padding: spacing.xxs, borderRadius: radius.pill, backgroundColor: colors.white },
});
