import { registerRootComponent } from 'expo';
import { AppRegistry } from 'react-native';

import { SimulatorOverlay } from './panel/SimulatorOverlay';
import { Workbench } from './panel/Workbench';
import { createFakeServices } from './services';
import { SimulatedApp } from './SimulatedApp';

const MIN_WORKBENCH_WIDTH = 900;

const browserStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
};

/** The overlay has its own root, so that it stays above the app's modals. */
function mountOverlay(props) {
  const Overlay = () => <SimulatorOverlay {...props} />;
  const rootTag = document.body.appendChild(document.createElement('div'));
  rootTag.style.cssText = 'position:fixed;inset:0;z-index:10000;display:flex;pointer-events:none';
  AppRegistry.registerComponent('overlay', () => Overlay);
  AppRegistry.runApplication('overlay', { rootTag });
}

export function startInBrowser(defaultApiUrl) {
  // Playwright sets these before the page loads.
  const { apiUrl = defaultApiUrl, hasSimulatorUi = true } = window.previewOptions ?? {};
  const isInWorkbench = window.parent !== window;

  if (hasSimulatorUi && !isInWorkbench && window.innerWidth >= MIN_WORKBENCH_WIDTH) {
    registerRootComponent(Workbench);
    return;
  }

  const { services, simulator } = createFakeServices({ apiUrl, storage: browserStorage });
  window.simulator = simulator;
  registerRootComponent(() => <SimulatedApp services={services} simulator={simulator} />);
  if (hasSimulatorUi) mountOverlay({ simulator, hasPanel: !isInWorkbench });
}
