const ISO_15693_PREFIX = 'E0';
const ISO_15693_BYTE_COUNT = 8;

/** Returns uppercase hexadecimal with no separators, in one byte order for both platforms. */
export function normalizeNfcUid(uid) {
  const digits = uid.replace(/[\s:-]/g, '').toUpperCase();
  if (digits.length !== 2 * ISO_15693_BYTE_COUNT) return digits;
  // Android reports an ISO 15693 UID in the reverse byte order of iOS.
  const byteOrders = [digits, digits.match(/../g).reverse().join('')];
  return byteOrders.filter((order) => order.startsWith(ISO_15693_PREFIX)).sort()[0] ?? digits;
}

/** Returns the form of a tag value whose SHA-256 digest the offline snapshot holds. */
export function normalizeTagValue(method, value) {
  return method === 'nfc' ? normalizeNfcUid(value) : value.trim();
}

export function findCheckpointByDigest(checkpoints, method, digest) {
  const digestField = method === 'nfc' ? 'nfc_digest' : 'qr_digest';
  return checkpoints.find((checkpoint) => checkpoint[digestField] === digest);
}
