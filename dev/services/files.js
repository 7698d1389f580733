import axios from 'axios';

import { createDataUri, decodeDataUri, encodeBase64 } from './dataUri';
import { createPrefixedStorage } from './storage';

export function createFakeSecureStore(storage) {
  const secrets = createPrefixedStorage(storage, 'secure-store/');
  return {
    getItem: async (key) => secrets.getItem(key),
    setItem: async (key, value) => secrets.setItem(key, value),
    deleteItem: async (key) => secrets.removeItem(key),
  };
}

async function createUploadPart({ uri, name, mimeType }) {
  // React Native's Blob cannot hold bytes, and its FormData takes a URI instead.
  const hasStandardBlob = typeof Blob.prototype.stream === 'function';
  if (!hasStandardBlob) return { uri, name, type: mimeType };

  const content = uri.startsWith('data:') ? decodeDataUri(uri) : await (await fetch(uri)).blob();
  return new File([content], name, { type: mimeType });
}

/** A binary file is stored as its data URI, which an image view can display. */
export function createFakeFiles(storage, httpAdapter) {
  const files = createPrefixedStorage(storage, 'files/');

  async function listFileNames(directoryPath) {
    const directory = createPrefixedStorage(files, directoryPath.replace(/\/?$/, '/'));
    return directory.listKeys().filter((name) => !name.includes('/'));
  }

  async function importFile(sourceUri, path) {
    files.setItem(path, sourceUri);
    return sourceUri;
  }

  async function downloadFile(url, fileName, headers) {
    const response = await axios.get(url, {
      adapter: httpAdapter,
      headers,
      responseType: 'arraybuffer',
    });
    return createDataUri({
      name: fileName,
      mimeType: response.headers['content-type'].split(';')[0],
      base64: encodeBase64(new Uint8Array(response.data)),
    });
  }

  return {
    readText: async (path) => files.getItem(path),
    writeText: async (path, text) => files.setItem(path, text),
    deleteFile: async (path) => files.removeItem(path),
    getUri: (path) => files.getItem(path) ?? '',
    listFileNames,
    importFile,
    createUploadPart,
    downloadFile,
    // A download is only a data URI, so there is nothing to delete.
    clearCache: async () => {},
  };
}
