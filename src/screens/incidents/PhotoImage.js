import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Stack } from '../../components';
import { useConnection } from '../../hooks/useConnection';
import { useImageSource } from '../../hooks/useFileTransfer';

/**
 * Fills its parent with a photo. A failed download is repeated when the connection returns.
 *
 * @param {{ photo: import('../../lib/incidents').Photo, isThumbnail?: boolean }} props
 */
export function PhotoImage({ photo, isThumbnail = false }) {
  const { isOnline } = useConnection();
  const remoteSource = useImageSource(isThumbnail ? photo.thumbnailPath : photo.path);
  const [loadedKey, setLoadedKey] = useState(null);
  const attemptKey = loadedKey ?? String(isOnline);

  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, styles.frame]}
    >
      {!loadedKey && <Icon name="image-outline" size="lg" color="muted" />}
      <Image
        key={attemptKey}
        alt=""
        source={remoteSource ?? { uri: photo.uri }}
        contentFit={isThumbnail ? 'cover' : 'contain'}
        cachePolicy="memory"
        onLoad={() => setLoadedKey(attemptKey)}
        style={StyleSheet.absoluteFill}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ frame: { pointerEvents: 'none' } });
