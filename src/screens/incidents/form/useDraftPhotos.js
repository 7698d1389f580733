import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useRunAction } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useServices } from '../../../hooks/useServices';
import { MAX_PHOTO_COUNT } from '../../../lib/incidents';

/** Keeps the form's photos outside the cache directory, so that they outlast a restart. */
export function useDraftPhotos() {
  const { camera, photos, files, crypto, crashReporter } = useServices();
  const user = useCurrentUser();
  const runAction = useRunAction();
  const { field } = useController({ name: 'photoPaths' });
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const paths = field.value;

  async function importPhoto({ uri }) {
    const path = `drafts/${user.id}/${crypto.createUuid()}.jpg`;
    await files.importFile(uri, path);
    return path;
  }

  async function addPhotos(getPhotos) {
    setIsAdding(true);
    await runAction(async () => {
      const addedPaths = await Promise.all((await getPhotos()).map(importPhoto));
      field.onChange([...paths, ...addedPaths]);
    });
    setIsAdding(false);
  }

  async function getCameraPhotos() {
    const isGranted = (await camera.requestPermission()) === 'granted';
    setIsCameraDenied(!isGranted);
    const photo = isGranted ? await photos.takePhoto() : null;
    return photo ? [photo] : [];
  }

  function removePhoto(path) {
    field.onChange(paths.filter((otherPath) => otherPath !== path));
    files.deleteFile(path).catch(crashReporter.recordError);
  }

  return {
    draftPhotos: paths.map((path) => ({ filePath: path, uri: files.getUri(path) })),
    isAdding,
    isCameraDenied,
    takePhoto: () => addPhotos(getCameraPhotos),
    pickPhotos: () => addPhotos(() => photos.pickPhotos(MAX_PHOTO_COUNT - paths.length)),
    removePhoto,
  };
}
