const MAX_BATCH_ITEM_COUNT = 200;
// The server accepts 1 MB. The remainder is for the envelope.
const MAX_BATCH_BYTE_COUNT = 900_000;

export function toSyncItem({ id, type, payload }) {
  return { id, type, payload };
}

/** Returns the longest prefix of `items` that fits the limits of `POST /sync`, at least one item. */
export function takeBatch(items) {
  const encoder = new TextEncoder();
  const batch = [];
  let byteCount = 0;
  for (const item of items.slice(0, MAX_BATCH_ITEM_COUNT)) {
    byteCount += encoder.encode(JSON.stringify(toSyncItem(item))).length;
    if (batch.length > 0 && byteCount > MAX_BATCH_BYTE_COUNT) break;
    batch.push(item);
  }
  return batch;
}
