/**
 * Raise this when the stored shape changes, convert the earlier shapes in `parseItem`, and add a
 * fixture of the new version to `__tests__/fixtures/`.
 */
const FORMAT_VERSION = 1;

function parseItem(text) {
  const { formatVersion, ...item } = JSON.parse(text);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`Outbox item has formatVersion=${formatVersion}, expected ${FORMAT_VERSION}`);
  }
  return item;
}

function serializeItem(item) {
  // iOS moves the document directory when the app is updated, so URIs are not stored.
  const files = item.files.map((file) => ({ ...file, uri: undefined }));
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...item, files });
}

/** Stores one user's outbox. Each item is one file, so every change is one atomic write. */
export function createItemStorage({ files, crashReporter }, userId) {
  const itemDirectory = `outbox/${userId}/items`;
  const getItemPath = (itemId) => `${itemDirectory}/${itemId}.json`;
  const getPhotoPath = (fileId) => `outbox/${userId}/photos/${fileId}.jpg`;

  function addUri(file) {
    return { ...file, uri: files.getUri(getPhotoPath(file.id)) };
  }

  async function readItem(fileName) {
    try {
      const item = parseItem(await files.readText(`${itemDirectory}/${fileName}`));
      return { ...item, files: item.files.map(addUri) };
    } catch (error) {
      // The file stays on disk for a later launch, and the other items can still be sent.
      crashReporter.recordError(error);
      return null;
    }
  }

  async function deletePhotos(photos) {
    await Promise.all(photos.map((photo) => files.deleteFile(getPhotoPath(photo.id))));
  }

  return {
    async readItems() {
      const fileNames = await files.listFileNames(itemDirectory);
      const itemFileNames = fileNames.filter((fileName) => fileName.endsWith('.json'));
      const items = await Promise.all(itemFileNames.map(readItem));
      return items.filter(Boolean).sort((first, second) => first.sequence - second.sequence);
    },
    writeItem: (item) => files.writeText(getItemPath(item.id), serializeItem(item)),
    async deleteItem(item) {
      await files.deleteFile(getItemPath(item.id));
      await deletePhotos(item.files);
    },
    /** Copies a photo out of the cache directory and resolves to its new URI. */
    importPhoto: (sourceUri, fileId) => files.importFile(sourceUri, getPhotoPath(fileId)),
    deletePhotos,
  };
}
