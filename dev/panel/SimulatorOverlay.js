import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { PANEL_COLORS } from './controls';
import { SimulatorPanel } from './SimulatorPanel';
import { SystemBanner } from './SystemBanner';
import { useSimulatorValue } from './useSimulatorValue';

/** Lies over the app. Until the panel is opened, only a handle in the screen's margin shows. */
export function SimulatorOverlay({ simulator, hasPanel }) {
  const [isOpen, setIsOpen] = useState(false);
  const isNfcReading = useSimulatorValue(simulator, 'isNfcReading');
  const isQrScannerOpen = useSimulatorValue(simulator, 'isQrScannerOpen');
  const isScanning = isNfcReading || isQrScannerOpen;

  return (
    <View style={styles.overlay}>
      {hasPanel && !isOpen ? (
        <Pressable
          role="button"
          aria-label="Open the device simulator"
          hitSlop={8}
          style={styles.handle}
          onPress={() => setIsOpen(true)}
        >
          <Text style={styles.handleLabel}>{isScanning ? ' Present a tag ' : '›'}</Text>
        </Pressable>
      ) : null}
      {isOpen ? (
        <View style={styles.sheet}>
          <SimulatorPanel
            simulator={simulator}
            initialTabName={isScanning ? 'Tags' : 'Accounts'}
            onClose={() => setIsOpen(false)}
          />
        </View>
      ) : null}
      <SystemBanner simulator={simulator} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
  handle: {
    position: 'absolute',
    top: '38%',
    height: 48,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: PANEL_COLORS.background,
    opacity: 0.8,
  },
  handleLabel: { fontSize: 14, fontWeight: '700', color: PANEL_COLORS.accent },
  sheet: { position: 'absolute', top: '22%', right: 6, bottom: 6, left: 6 },
});
