import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';

const TECHNOLOGIES = Platform.select({
  ios: [NfcTech.MifareIOS, NfcTech.Iso15693IOS],
  android: [NfcTech.NfcA, NfcTech.NfcV],
});
// Reader mode keeps Android from handing the tag to another app.
const ANDROID_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_V |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

async function getStatus() {
  if (!(await NfcManager.isSupported())) return 'unsupported';
  return (await NfcManager.isEnabled()) ? 'ready' : 'disabled';
}

export function createNfc() {
  let isStarted = false;
  let runningCancellation = null;
  let isReadRequested = false;

  // Android releases the reader a second after a cancellation, which would end a newer request.
  function cancelRead() {
    isReadRequested = false;
    runningCancellation ??= NfcManager.cancelTechnologyRequest().finally(() => {
      runningCancellation = null;
    });
    return runningCancellation;
  }

  async function readTagUid(prompt) {
    isReadRequested = true;
    await runningCancellation;
    if (!isStarted) await NfcManager.start();
    isStarted = true;
    // An unawaited request would keep the reader busy and make the next one fail.
    if (!isReadRequested) return null;
    try {
      const options = Platform.OS === 'ios' ? { alertMessage: prompt } : ANDROID_OPTIONS;
      await NfcManager.requestTechnology(TECHNOLOGIES, options);
      const tag = await NfcManager.getTag({ readNdef: false });
      return tag.id;
    } catch (error) {
      if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) return null;
      throw error;
    } finally {
      // Not awaited, so that the guard gets the result without that delay.
      cancelRead();
    }
  }

  async function openSettings() {
    // iOS has no NFC switch.
    if (Platform.OS === 'android') await NfcManager.goToNfcSetting();
  }

  return { getStatus, readTagUid, cancelRead, openSettings };
}
