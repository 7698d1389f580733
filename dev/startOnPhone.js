import { registerRootComponent } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';

import { SimulatorOverlay } from './panel/SimulatorOverlay';
import { createFakeServices } from './services';
import { SimulatedApp } from './SimulatedApp';

function createFileStorage() {
  const directory = new Directory(Paths.document, 'simulator');
  directory.create({ idempotent: true });
  const getFile = (key) => new File(directory, key.replaceAll('/', '~'));

  return {
    getItem: (key) => (getFile(key).exists ? getFile(key).textSync() : null),
    setItem: (key, value) => getFile(key).write(value),
    removeItem(key) {
      if (getFile(key).exists) getFile(key).delete();
    },
    listKeys: () => directory.list().map((file) => file.name.replaceAll('~', '/')),
  };
}

export function startOnPhone(apiUrl) {
  const { services, simulator } = createFakeServices({ apiUrl, storage: createFileStorage() });
  registerRootComponent(() => (
    <>
      <SimulatedApp services={services} simulator={simulator} />
      <SimulatorOverlay simulator={simulator} hasPanel />
    </>
  ));
}
