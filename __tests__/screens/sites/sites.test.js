import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { createCompany } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

let company;
let site;
let patrolRoute;

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function openScreen(route, params, prepare) {
  return renderApp({ account: company.admin, route, params, prepare });
}

function openFirstCheckpoint(prepare) {
  const params = { siteId: site.id, checkpointId: patrolRoute.checkpoints[0].id };
  return openScreen('CheckpointDetail', params, prepare);
}

const loadFirstCheckpoint = () =>
  company.admin.api.get(`/checkpoints/${patrolRoute.checkpoints[0].id}`);

beforeEach(async () => {
  company = await createCompany();
  site = await company.addSite();
  patrolRoute = await company.addRoute(site);
});

it('restores an archived client', async () => {
  await company.admin.api.delete(`/clients/${site.client_id}`);
  await openScreen('ClientDetail', { clientId: site.client_id });

  await pressButton('Restore client');

  expect(await screen.findByRole('button', { name: 'Archive client' })).toBeOnTheScreen();
});

it('saves typed coordinates with a decimal comma on a phone without maps', async () => {
  await openScreen('SiteForm', { siteId: site.id }, ({ simulator }) =>
    simulator.setState({ isMapAvailable: false }),
  );

  fireEvent.changeText(await screen.findByLabelText('Latitude'), '-33,8688');
  await pressButton('Save site');

  await screen.findByText('Site saved');
  expect((await company.admin.api.get(`/sites/${site.id}`)).lat).toBe(-33.8688);
});

it('binds the tag that is held to the phone', async () => {
  await openFirstCheckpoint(({ simulator }) => simulator.presentNfcTag('04:a1:b2:c3:d4:e5:f6'));

  await pressButton('Bind NFC tag');

  expect(await screen.findByText('04:A1:B2:C3:D4:E5:F6')).toBeOnTheScreen();
});

it('explains why a tag with a random UID is refused', async () => {
  await openFirstCheckpoint(({ simulator }) => simulator.presentNfcTag('08A1B2C3'));

  await pressButton('Bind NFC tag');

  expect(await screen.findByText(/changes its number on every read/)).toBeOnTheScreen();
});

it('deactivates a checkpoint that a route uses instead of deleting it', async () => {
  await openFirstCheckpoint();

  await pressButton('Delete checkpoint');
  await pressButton('Deactivate');

  await screen.findByText('Checkpoint deactivated');
  expect((await loadFirstCheckpoint()).active).toBe(false);
});

it('leaves inactive checkpoints off the printed sheet', async () => {
  await company.admin.api.delete(`/checkpoints/${patrolRoute.checkpoints[0].id}`);
  const { simulator } = await openScreen('SiteDetail', { siteId: site.id });

  await pressButton('Print QR codes');

  await waitUntil(() => simulator.getState().printedDocuments.length > 0);
  const [html] = simulator.getState().printedDocuments;
  expect(html.match(/(?<=<h2>)[^<]+/g)).toEqual(['East fence', 'Fuel store']);
});

it('reorders a route without dragging', async () => {
  const [firstId, secondId, thirdId] = patrolRoute.checkpoint_ids;
  await openScreen('RouteForm', { siteId: site.id, routeId: patrolRoute.id });

  await pressButton('Stop 1: Main gate');
  await pressButton('Move down');
  await screen.findByRole('button', { name: 'Stop 2: Main gate' });
  await pressButton('Save route');

  await screen.findByText('Route saved');
  const savedRoute = await company.admin.api.get(`/routes/${patrolRoute.id}`);
  expect(savedRoute.checkpoint_ids).toEqual([secondId, firstId, thirdId]);
});

it('offers the next checkpoint after one was added', async () => {
  await openScreen('CheckpointForm', { siteId: site.id });
  fireEvent.changeText(await screen.findByLabelText('Checkpoint name'), 'Roof');
  await pressButton('Save checkpoint');

  await pressButton('Add another checkpoint');

  expect(await screen.findByLabelText('Checkpoint name')).toHaveDisplayValue('');
});
