import { createFakePermission } from './permissions';
import { FakeQrScannerView } from './views/FakeQrScannerView';

export function createFakeLocation(simulator) {
  function getPosition() {
    const { permissions, position } = simulator.getState();
    return permissions.location === 'granted' ? position : null;
  }

  async function getCurrentPosition(timeoutMs) {
    const hasFix = simulator.getState().position !== null;
    if (!hasFix) await new Promise((resolve) => setTimeout(resolve, timeoutMs));
    return getPosition();
  }

  function watchPosition(listener) {
    function reportPosition() {
      if (getPosition()) listener(getPosition());
    }
    reportPosition();
    return simulator.subscribeToKey('position', reportPosition);
  }

  return { ...createFakePermission(simulator, 'location'), getCurrentPosition, watchPosition };
}

export function createFakeNfc(simulator) {
  function readTagUid() {
    return new Promise((resolve) => {
      const unsubscribe = simulator.subscribe(() => {
        const { isNfcReading, presentedNfcUid } = simulator.getState();
        if (isNfcReading && presentedNfcUid === null) return;
        unsubscribe();
        simulator.setState({ isNfcReading: false, presentedNfcUid: null });
        resolve(presentedNfcUid);
      });
      simulator.setState({ isNfcReading: true });
    });
  }

  return {
    getStatus: async () => simulator.getState().nfcStatus,
    readTagUid,
    cancelRead: async () => simulator.setState({ isNfcReading: false }),
    openSettings: async () => simulator.append('openedSettings', 'nfc'),
  };
}

export function createFakeCamera(simulator) {
  function QrScannerView(props) {
    return <FakeQrScannerView {...props} simulator={simulator} />;
  }

  return { ...createFakePermission(simulator, 'camera'), QrScannerView };
}
