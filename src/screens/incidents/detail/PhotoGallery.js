import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '../../../components';
import { useStyles } from '../../../theme';
import { PhotoImage } from '../PhotoImage';
import { TileGrid } from '../TileGrid';

import { PhotoViewer } from './PhotoViewer';

export function PhotoGallery({ photos }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [openIndex, setOpenIndex] = useState(null);

  return (
    <>
      <TileGrid columnCount={3}>
        {photos.map((photo, index) => (
          <Touchable
            key={index}
            label={t('incidents.photos.label', { number: index + 1, total: photos.length })}
            onPress={() => setOpenIndex(index)}
            style={styles.tile}
          >
            <PhotoImage photo={photo} isThumbnail />
          </Touchable>
        ))}
      </TileGrid>
      {photos[openIndex] && (
        <PhotoViewer
          photos={photos}
          index={openIndex}
          onChangeIndex={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const createStyles = ({ colors, radius }) => ({
  tile: {
    aspectRatio: 1,
    borderRadius: radius.field,
    overflow: 'hidden',
    backgroundColor: colors.neutralSoft,
  },
});
