import { useSyncExternalStore } from 'react';

export function useSimulatorValue(simulator, key) {
  return useSyncExternalStore(simulator.subscribe, () => simulator.getState()[key]);
}
