import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;

/** iOS returns HEIC, sometimes named `.jpeg`, so every photo is encoded again. */
async function convertToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { uri: result.uri, name: result.uri.split('/').at(-1), mimeType: 'image/jpeg' };
}

async function takePhoto() {
  const { canceled, assets } = await launchCameraAsync({ mediaTypes: 'images' });
  return canceled ? null : convertToJpeg(assets[0]);
}

async function pickPhotos(maxCount) {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  if (canceled) return [];

  // One at a time, since a decoded photo can take 200 MB. Older Android pickers ignore the limit.
  const jpegFiles = [];
  for (const asset of assets.slice(0, maxCount)) jpegFiles.push(await convertToJpeg(asset));
  return jpegFiles;
}

export const photos = { takePhoto, pickPhotos };
