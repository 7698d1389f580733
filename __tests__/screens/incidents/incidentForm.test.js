import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../../src/lib/time';
import { arrangeShift } from '../../support/fieldWork';
import { fillField, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { waitUntil } from '../../support/waitUntil';

async function openForm(prepare) {
  const { company, guard, shift } = await arrangeShift();
  const params = { shiftId: shift.id, siteId: shift.site_id };
  const app = await renderApp({ account: guard, route: 'IncidentForm', params, prepare });
  return { ...app, admin: company.admin };
}

async function fillForm() {
  await pressControl('Damage', 'radio');
  await fillField('Description', 'Fence cut');
}

function waitForIncident(admin, photoCount) {
  return waitUntil(async () => {
    const { items } = await admin.api.get('/incidents');
    return items.find(({ photos }) => photos.length === photoCount);
  });
}

it('sends a draft with its photos after a restart', async () => {
  const { restart, admin } = await openForm();
  await fillForm();
  await pressControl('Choose from library');
  await screen.findByText('Photos · 2 of 6');

  await restart({ route: 'IncidentForm' });
  await pressControl('Send report');

  expect(await waitForIncident(admin, 2)).toMatchObject({ description: 'Fence cut', lat: 53.5438 });
});

it('adds no position to a draft that is continued an hour later', async () => {
  const { restart, admin } = await openForm(({ simulator }) =>
    simulator.setPermission('location', 'denied'),
  );
  await fillForm();

  await restart({
    route: 'IncidentForm',
    prepare: ({ simulator }) => {
      simulator.setPermission('location', 'granted');
      simulator.setState({ clockSkewMs: HOUR_MS });
    },
  });
  await screen.findByText(/^No location recorded/);
  await pressControl('Send report');

  expect(await waitForIncident(admin, 0)).toMatchObject({ lat: null });
});

it('offers the library when the camera is denied', async () => {
  await openForm(({ simulator }) => simulator.setPermission('camera', 'denied'));

  await pressControl('Take a photo');
  await screen.findByText('The camera is turned off for Watchpost');
  await pressControl('Choose from library');

  expect(await screen.findByText('Photos · 2 of 6')).toBeOnTheScreen();
});

it('sends a report without waiting for a position', async () => {
  const { admin } = await openForm(({ simulator }) => simulator.setPosition(null));
  await fillForm();

  await pressControl('Send report');

  expect(await waitForIncident(admin, 0)).toMatchObject({ category: 'damage', lat: null });
});

it('keeps no draft of a sent report', async () => {
  const { admin, navigate } = await openForm();
  await fillForm();
  await pressControl('Send report');
  await waitForIncident(admin, 0);

  await navigate('IncidentForm');

  expect((await screen.findByLabelText('Description')).props.value).toBe('');
});
