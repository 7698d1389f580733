import { normalizeNfcUid } from '../../src/lib/tags';
import cases from '../../test-cases/nfc-uids.json';

it.each(cases)('normalizes an NFC UID: $name', ({ uid, expected }) => {
  expect(normalizeNfcUid(uid)).toBe(expected);
});
