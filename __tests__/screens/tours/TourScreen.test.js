import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createCompany } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

let guard;
let tour;
let qrCodes;

function openTour(prepare) {
  return renderApp({ account: guard, route: 'Tour', prepare });
}

async function scanQrCode(simulator, value) {
  await pressControl('Scan checkpoint');
  await screen.findByTestId('qr-scanner');
  await act(async () => simulator.presentQrCode(value));
}

function scanOnOtherPhone(qrCode) {
  return guard.api.post('/scans', { tour_run_id: tour.id, method: 'qr', tag_value: qrCode });
}

async function waitForFirstStep() {
  const loadTour = () => guard.api.get(`/tour-runs/${tour.id}`);
  await waitUntil(async () => (await loadTour()).next_index > 0);
  return (await loadTour()).steps[0];
}

// The route is Main gate, Fuel store, East fence, Main gate.
beforeEach(async () => {
  const company = await createCompany();
  guard = await company.addUser('guard');
  const site = await company.addSite();
  const route = await company.addRoute(site);
  const checkpointIds = [...route.checkpoint_ids, route.checkpoint_ids[0]];
  await company.admin.api.patch(`/routes/${route.id}`, { checkpoint_ids: checkpointIds });
  const shift = await company.addShift({
    site_id: site.id,
    guard_id: guard.id,
    route_id: route.id,
  });
  tour = await guard.api.post('/tour-runs', { shift_id: shift.id });
  qrCodes = route.checkpoints.map((checkpoint) => checkpoint.qr_code);
});

it('vibrates once for a QR code that the camera reports five times', async () => {
  const { simulator } = await openTour();

  await scanQrCode(simulator, qrCodes[0]);

  await screen.findByText('Main gate scanned');
  expect(simulator.getState().vibrations).toEqual(['success']);
});

it('saves a scan without waiting for a GPS fix', async () => {
  const { simulator } = await openTour((phone) => phone.simulator.setPosition(null));

  await scanQrCode(simulator, qrCodes[0]);

  expect((await waitForFirstStep()).scan.flags).toEqual(['no_gps_fix']);
});

it('refuses an unknown tag', async () => {
  const { simulator } = await openTour();

  await scanQrCode(simulator, 'https://example.com');

  expect(await screen.findByText('Not a checkpoint on this route')).toBeOnTheScreen();
});

it('asks before a repeated checkpoint skips another', async () => {
  await scanOnOtherPhone(qrCodes[0]);
  await scanOnOtherPhone(qrCodes[1]);
  const { simulator } = await openTour();

  await scanQrCode(simulator, qrCodes[0]);

  expect(await screen.findByText('Skip 1 checkpoint?')).toBeOnTheScreen();
});

it('records why a checkpoint cannot be scanned', async () => {
  await openTour();

  await pressControl("Can't scan");
  await pressControl('No access');
  await pressControl('Skip checkpoint');

  expect((await waitForFirstStep()).skip.reason).toBe('No access');
});

it('explains a denied camera', async () => {
  await openTour(({ simulator }) => simulator.setPermission('camera', 'denied'));

  await pressControl('Scan checkpoint');

  expect(await screen.findByText('Allow the camera to scan QR codes')).toBeOnTheScreen();
});
