import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PANEL_COLORS } from './controls';
import { SimulatorPanel } from './SimulatorPanel';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const BEZEL_WIDTH = 10;

/** The app runs in a frame, so that its modals and window size are those of a phone. */
export function Workbench() {
  const [simulator, setSimulator] = useState(null);

  return (
    <View style={styles.workbench}>
      <View style={styles.phone}>
        <iframe
          title="Phone"
          src={window.location.href}
          style={{ flex: 1, border: 0, borderRadius: 22, background: 'white' }}
          onLoad={(event) => setSimulator(event.target.contentWindow.simulator)}
        />
      </View>
      <View style={styles.panel}>
        {simulator ? <SimulatorPanel simulator={simulator} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  workbench: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 12,
    backgroundColor: '#DDE2EE',
  },
  phone: {
    width: PHONE_WIDTH + 2 * BEZEL_WIDTH,
    height: '100%',
    maxHeight: PHONE_HEIGHT + 2 * BEZEL_WIDTH,
    padding: BEZEL_WIDTH,
    borderRadius: 32,
    backgroundColor: PANEL_COLORS.background,
  },
  panel: { width: 420, height: '100%', maxHeight: PHONE_HEIGHT + 2 * BEZEL_WIDTH },
});
