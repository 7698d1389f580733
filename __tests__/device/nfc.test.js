import './mocks';

import { Platform } from 'react-native';

import { createNfc } from '../../src/device/nfc';

import NfcManager, { NfcError } from './mocks/nfcManager';

it.each([
  { isSupported: false, isEnabled: false, status: 'unsupported' },
  { isSupported: true, isEnabled: false, status: 'disabled' },
  { isSupported: true, isEnabled: true, status: 'ready' },
])('reports the status $status', async ({ isSupported, isEnabled, status }) => {
  NfcManager.isSupported.mockResolvedValue(isSupported);
  NfcManager.isEnabled.mockResolvedValue(isEnabled);

  expect(await createNfc().getStatus()).toBe(status);
});

it("requests the platform's ISO 14443 and ISO 15693 technologies", async () => {
  await createNfc().readTagUid('Hold the phone to the tag');

  expect(NfcManager.requestTechnology.mock.lastCall[0]).toEqual(
    Platform.select({ ios: ['mifare', 'iso15693'], android: ['NfcA', 'NfcV'] }),
  );
});

it('returns the UID and ends the session', async () => {
  expect(await createNfc().readTagUid('')).toBe('04A1B2C3D4E5F6');
  expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

it.each(['UserCancel', 'Timeout'])('returns null after %s', async (errorName) => {
  NfcManager.requestTechnology.mockRejectedValueOnce(new NfcError[errorName]());

  expect(await createNfc().readTagUid('')).toBeNull();
});

it('rejects and ends the session when the tag is lost', async () => {
  NfcManager.getTag.mockRejectedValueOnce(new NfcError.TagConnectionLost());

  await expect(createNfc().readTagUid('')).rejects.toBeInstanceOf(NfcError.TagConnectionLost);
  expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

it('starts no request until the previous session has ended', async () => {
  const nfc = createNfc();
  NfcManager.cancelTechnologyRequest.mockReturnValueOnce(new Promise(() => {}));
  await nfc.readTagUid('');

  nfc.readTagUid('');
  await new Promise(setImmediate);

  expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(1);
});

it('opens no session for a read that is cancelled before it starts', async () => {
  const nfc = createNfc();
  const read = nfc.readTagUid('');

  await nfc.cancelRead();

  expect(await read).toBeNull();
  expect(NfcManager.requestTechnology).not.toHaveBeenCalled();
});
