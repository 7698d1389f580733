import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

/** A camera reports a code once per frame, so the app must ignore the repeats. */
const REPORT_COUNT = 5;

export function FakeQrScannerView({ simulator, isTorchOn, onScan, style }) {
  const reportPresentedCode = useEffectEvent(() => {
    const { presentedQrCode } = simulator.getState();
    if (presentedQrCode === null) return;
    simulator.presentQrCode(null);
    for (let index = 0; index < REPORT_COUNT; index += 1) onScan(presentedQrCode);
  });

  useEffect(() => {
    simulator.setState({ isQrScannerOpen: true });
    const unsubscribe = simulator.subscribeToKey('presentedQrCode', () => reportPresentedCode());
    reportPresentedCode();
    return () => {
      unsubscribe();
      simulator.setState({ isQrScannerOpen: false });
    };
  }, [simulator]);

  return <View testID="qr-scanner" style={[isTorchOn ? styles.lit : styles.unlit, style]} />;
}

const styles = StyleSheet.create({
  unlit: { backgroundColor: '#141A26' },
  lit: { backgroundColor: '#3A4254' },
});
