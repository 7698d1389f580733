// Follows react-native-nfc-manager's NfcManagerAndroid.ts, NfcManagerIOS.ts and NfcError.ts.

export const NfcTech = {
  NfcA: 'NfcA',
  NfcV: 'NfcV',
  MifareIOS: 'mifare',
  Iso15693IOS: 'iso15693',
};
export const NfcAdapter = {
  FLAG_READER_NFC_A: 0x1,
  FLAG_READER_NFC_V: 0x8,
  FLAG_READER_SKIP_NDEF_CHECK: 0x80,
};
export const NfcError = {
  UserCancel: class extends Error {},
  Timeout: class extends Error {},
  TagConnectionLost: class extends Error {},
};

export default {
  start: jest.fn(async () => {}),
  isSupported: jest.fn(async () => true),
  isEnabled: jest.fn(async () => true),
  requestTechnology: jest.fn(async (technologies) => technologies[0]),
  getTag: jest.fn(async () => ({ id: '04A1B2C3D4E5F6' })),
  cancelTechnologyRequest: jest.fn(async () => {}),
  goToNfcSetting: jest.fn(async () => true),
};
