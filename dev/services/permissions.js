export function createFakePermission(simulator, name) {
  const getPermission = async () => simulator.getState().permissions[name];

  async function requestPermission() {
    if ((await getPermission()) === 'undetermined') simulator.setPermission(name, 'granted');
    return getPermission();
  }

  return { getPermission, requestPermission };
}
