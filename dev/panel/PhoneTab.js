import { useSyncExternalStore } from 'react';

import { Chip, ChipRow, Choice } from './controls';
import { GpsSection } from './GpsSection';

const PERMISSION_TITLES = {
  location: 'Location permission',
  camera: 'Camera permission',
  notifications: 'Notification permission',
};

export function PhoneTab({ simulator }) {
  const state = useSyncExternalStore(simulator.subscribe, simulator.getState);

  function restartWith(changes) {
    simulator.setState(changes);
    simulator.restartApp();
  }

  return (
    <>
      <Choice
        title="Network"
        options={{ Online: true, Offline: false }}
        value={state.isOnline}
        onChange={simulator.setOnline}
      />
      <GpsSection simulator={simulator} />
      {Object.entries(PERMISSION_TITLES).map(([name, title]) => (
        <Choice
          key={name}
          title={title}
          options={{ Granted: 'granted', 'Not asked': 'undetermined', Denied: 'denied' }}
          value={state.permissions[name]}
          onChange={(status) => simulator.setPermission(name, status)}
        />
      ))}
      <Choice
        title="NFC"
        options={{ On: 'ready', Off: 'disabled', 'No NFC chip': 'unsupported' }}
        value={state.nfcStatus}
        onChange={(nfcStatus) => simulator.setState({ nfcStatus })}
      />
      <Choice
        title="Maps"
        options={{ Available: true, 'No API key': false }}
        value={state.isMapAvailable}
        onChange={(isMapAvailable) => restartWith({ isMapAvailable })}
      />
      <Choice
        title="System language"
        options={{ English: 'en-GB', Deutsch: 'de-DE', Español: 'es-ES' }}
        value={state.languageTag}
        onChange={(languageTag) => simulator.setState({ languageTag })}
      />
      <ChipRow>
        <Chip label="Restart the app" onPress={simulator.restartApp} />
      </ChipRow>
    </>
  );
}
