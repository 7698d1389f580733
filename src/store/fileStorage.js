import { createSerialQueue } from '../lib/serialQueue';

/** The storage engine of redux-persist, with one JSON file per state key. */
export function createFileStorage(files) {
  const enqueue = createSerialQueue();
  const lastWriteByKey = new Map();
  const getPath = (key) => `store/${key}.json`;

  return {
    getItem: (key) => files.readText(getPath(key)),
    setItem(key, text) {
      const write = enqueue(() => files.writeText(getPath(key), text));
      lastWriteByKey.set(key, write);
      return write;
    },
    removeItem: (key) => enqueue(() => files.deleteFile(getPath(key))),
    /** Rejects if the last write of `key` failed, which `persistor.flush()` does not report. */
    waitForWrite: async (key) => lastWriteByKey.get(key),
  };
}
