import './mocks';

import { location } from '../../src/device/location';

import * as ExpoLocation from './mocks/location';

it.each([
  { granted: true, canAskAgain: true, status: 'granted' },
  { granted: false, canAskAgain: true, status: 'undetermined' },
  { granted: false, canAskAgain: false, status: 'denied' },
])('reports the permission as $status', async ({ status, ...response }) => {
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValueOnce(response);

  expect(await location.getPermission()).toBe(status);
});

it('returns a position with the field names of the sync payloads', async () => {
  ExpoLocation.getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 1, longitude: 2, accuracy: 3 },
    mocked: true,
  });

  const position = await location.getCurrentPosition(5000);

  expect(position).toEqual({ lat: 1, lng: 2, accuracy_m: 3, mock_location: true });
});

it('returns null when the position request never settles', async () => {
  ExpoLocation.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));

  expect(await location.getCurrentPosition(1)).toBeNull();
});

it('returns null when location services are off', async () => {
  ExpoLocation.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Services are disabled'));

  expect(await location.getCurrentPosition(5000)).toBeNull();
});

it('removes a watch that is stopped before it has started', async () => {
  const remove = jest.fn();
  ExpoLocation.watchPositionAsync.mockResolvedValueOnce({ remove });

  location.watchPosition(jest.fn())();
  await new Promise(setImmediate);

  expect(remove).toHaveBeenCalled();
});
