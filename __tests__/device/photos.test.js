import './mocks';

import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photos } from '../../src/device/photos';

const HEIC_ASSET = { uri: 'file:///cache/a.jpg', mimeType: 'image/heic', width: 800, height: 600 };

it('converts a HEIC photo named a.jpg to JPEG', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [HEIC_ASSET] });

  expect(await photos.pickPhotos(6)).toEqual([
    { uri: 'file:///cache/converted.jpeg', name: 'converted.jpeg', mimeType: 'image/jpeg' },
  ]);
});

it.each([
  { width: 8000, height: 6000, resizeCalls: [[{ width: 2048 }]] },
  { width: 3000, height: 4000, resizeCalls: [[{ height: 2048 }]] },
  { width: 800, height: 600, resizeCalls: [] },
])('limits the long edge of a $width × $height photo', async ({ resizeCalls, ...size }) => {
  launchCameraAsync.mockResolvedValueOnce({ assets: [{ ...HEIC_ASSET, ...size }] });

  await photos.takePhoto();

  expect(ImageManipulator.manipulate.mock.results[0].value.resize.mock.calls).toEqual(resizeCalls);
});

it('enforces maxCount when the picker ignores it', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: Array(4).fill(HEIC_ASSET) });

  expect(await photos.pickPhotos(2)).toHaveLength(2);
});

it('returns nothing when the user cancels', async () => {
  expect(await photos.takePhoto()).toBeNull();
  expect(await photos.pickPhotos(6)).toEqual([]);
});
