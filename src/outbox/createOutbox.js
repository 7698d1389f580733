import { createSerialQueue } from '../lib/serialQueue';

import { isAlarm } from './items';
import { createItemStorage } from './itemStorage';

/**
 * One user's persistent queue. It holds the items; `startSending` delivers them.
 *
 * @param {import('../hooks/useServices').Services} services
 * @param {string} userId
 */
export function createOutbox(services, userId) {
  const { clock, crypto, crashReporter } = services;
  const storage = createItemStorage(services, userId);
  const enqueue = createSerialQueue();
  const listeners = new Set();
  /** @type {import('./items').OutboxItem[]} */
  let items = [];

  const findItem = (itemId) => items.find((item) => item.id === itemId);

  function setItems(nextItems) {
    items = nextItems;
    listeners.forEach((listener) => listener());
  }

  async function importPhoto({ uri, name, mimeType }) {
    const id = crypto.createUuid();
    const storedUri = await storage.importPhoto(uri, id);
    return { id, uri: storedUri, name, mimeType, state: 'pending', result: null };
  }

  async function insertItem(fields) {
    const sequence = (items.at(-1)?.sequence ?? 0) + 1;
    const item = {
      ...fields,
      sequence,
      createdAt: clock.getTime(),
      state: 'pending',
      result: null,
    };
    try {
      await storage.writeItem(item);
    } catch (error) {
      // A full disk must not stop an alarm, so it is sent from memory.
      if (!isAlarm(item)) throw error;
      crashReporter.recordError(error);
    }
    setItems([...items, item]);
    return item;
  }

  /** Resolves to the item once it is on disk. An id that is already queued adds nothing. */
  function append({ type, payload, id = crypto.createUuid(), files = [] }) {
    return enqueue(async () => {
      if (findItem(id)) return findItem(id);
      return insertItem({ id, type, payload, files: await Promise.all(files.map(importPhoto)) });
    });
  }

  /** @param {Map<string, (item: object) => object>} updaterById */
  function updateItems(updaterById) {
    return enqueue(async () => {
      setItems(items.map((item) => updaterById.get(item.id)?.(item) ?? item));
      for (const item of items.filter(({ id }) => updaterById.has(id))) {
        // After a failed write the next launch sends the item again, and gets the same result.
        await storage.writeItem(item).catch(crashReporter.recordError);
      }
    });
  }

  function removeItems(itemIds) {
    return enqueue(async () => {
      const removedIds = new Set(itemIds);
      const removedItems = items.filter((item) => removedIds.has(item.id));
      setItems(items.filter((item) => !removedIds.has(item.id)));
      for (const item of removedItems) {
        await storage.deleteItem(item).catch(crashReporter.recordError);
      }
    });
  }

  function recordOutcomes(outcomes) {
    const updaters = outcomes.map(({ id, outcome }) => [id, (item) => ({ ...item, ...outcome })]);
    return updateItems(new Map(updaters));
  }

  function updateFiles(itemId, getFiles) {
    return updateItems(new Map([[itemId, (item) => ({ ...item, files: getFiles(item.files) })]]));
  }

  function recordFileOutcome(itemId, fileId, outcome) {
    return updateFiles(itemId, (files) =>
      files.map((file) => (file.id === fileId ? { ...file, ...outcome } : file)),
    );
  }

  /** Removes a rejected item, or the rejected files of an applied one. */
  async function dismiss(itemId) {
    const item = findItem(itemId);
    if (!item) return;
    if (item.state === 'rejected') {
      await removeItems([itemId]);
      return;
    }
    await updateFiles(itemId, (files) => files.filter((file) => file.state !== 'rejected'));
    await storage
      .deletePhotos(item.files.filter((file) => file.state === 'rejected'))
      .catch(crashReporter.recordError);
  }

  return {
    userId,
    load: () => enqueue(async () => setItems(await storage.readItems())),
    getItems: () => items,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    append,
    dismiss,
    recordOutcomes,
    recordFileOutcome,
    removeItems,
  };
}
