import './device/mocks';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../index';

import NfcManager from './device/mocks/nfcManager';
import { pressControl } from './support/interactions';
import { createCompany } from './support/server';
import { waitUntil } from './support/waitUntil';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

// A native build embeds the result of app.config.js.
jest.mock('expo-constants', () => {
  process.env.API_URL = process.env.TEST_API_URL;
  return { __esModule: true, default: { expoConfig: require('../app.config')() } };
});

const [[Root]] = registerRootComponent.mock.calls;
const TAG_UID = '04C0FFEE123456';

async function arrangeShift() {
  const company = await createCompany();
  const guard = await company.addUser('guard');
  const site = await company.addSite();
  const route = await company.addRoute(site);
  const [firstCheckpoint] = route.checkpoints;
  await company.admin.api.patch(`/checkpoints/${firstCheckpoint.id}`, { nfc_uid: TAG_UID });
  await company.addShift({ site_id: site.id, route_id: route.id, guard_id: guard.id });
  return { adminApi: company.admin.api, guard, firstCheckpoint };
}

it('signs in, checks in and scans through the production adapters', async () => {
  const { adminApi, guard, firstCheckpoint } = await arrangeShift();
  NfcManager.getTag.mockResolvedValueOnce({ id: TAG_UID });
  render(<Root />);

  fireEvent.changeText(await screen.findByLabelText('E-mail'), guard.email);
  fireEvent.changeText(screen.getByLabelText('Password'), guard.password);
  await pressControl('Sign in');
  await pressControl('Check in');
  await pressControl('Start tour');
  await pressControl('Scan checkpoint');

  const scan = await waitUntil(async () => (await adminApi.get('/scans')).items[0]);
  expect(scan).toMatchObject({ checkpoint_id: firstCheckpoint.id, method: 'nfc', lat: 53.5438 });
  expect((await adminApi.get('/time-entries')).items).toMatchObject([{ check_in_lat: 53.5438 }]);
});
