import { getDocumentAsync } from 'expo-document-picker';

import { createDataUri, decodeDataUri } from './dataUri';
import samplePhotos from './samplePhotos.json';

const PICKED_PHOTO_COUNT = 2;

export function createFakePhotos() {
  let photoCount = 0;

  function createPhoto() {
    const base64 = samplePhotos[photoCount % samplePhotos.length];
    photoCount += 1;
    const file = { name: `photo-${photoCount}.jpg`, mimeType: 'image/jpeg' };
    return { ...file, uri: createDataUri({ ...file, base64 }) };
  }

  return {
    takePhoto: async () => createPhoto(),
    pickPhotos: async (maxCount) =>
      Array.from({ length: Math.min(maxCount, PICKED_PHOTO_COUNT) }, createPhoto),
  };
}

export function createFakeDocuments(simulator) {
  async function pickDocument(mimeTypes) {
    const { nextDocument } = simulator.getState();
    if (nextDocument) {
      simulator.setNextDocument(null);
      const { name, mimeType } = nextDocument;
      const uri = createDataUri(nextDocument);
      return { uri, name, mimeType, size: decodeDataUri(uri).length };
    }

    const { assets } = await getDocumentAsync({ type: mimeTypes });
    if (!assets) return null;
    const [{ uri, name, mimeType, size }] = assets;
    return { uri, name, mimeType, size };
  }

  return { pickDocument };
}
