import { screen } from '@testing-library/react-native';

import { pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createCompany } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

async function openImport(kind) {
  const company = await createCompany();
  const params = { kind };
  const { simulator } = await renderApp({ account: company.admin, route: 'ImportKind', params });
  return { company, simulator };
}

async function chooseFile(simulator, content) {
  simulator.setNextDocument({ name: 'file.csv', mimeType: 'text/csv', base64: btoa(content) });
  await pressControl('Choose a file');
}

it('offers no import while a row has a problem', async () => {
  const { simulator } = await openImport('staff');

  await chooseFile(simulator, 'Name,E-mail\nNora Lind,nora');

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

it('sends invitations when the switch is on', async () => {
  const { company, simulator } = await openImport('staff');
  await chooseFile(simulator, `Name,E-mail\nNora Lind,nora-${company.admin.id}@example.com`);

  await pressControl('Send invitations now', 'switch');
  await pressControl('Import 1 person');

  expect(await screen.findByText('1 invitation is on its way.')).toBeOnTheScreen();
});

it('imports ambiguous dates in the chosen order', async () => {
  const { company, simulator } = await openImport('shifts');
  const site = await company.addSite();
  await chooseFile(simulator, `Site,Date,Start,End\n${site.name},03/04/2030,08:00,16:00`);

  await pressControl('2 January', 'radio');
  await pressControl('Import 1 shift');

  await screen.findByText('1 shift imported');
  const { items } = await company.admin.api.get('/shifts');
  expect(items[0].start_at).toMatch(/^2030-03-04/);
});

it('previews again when a row has become invalid before the confirmation', async () => {
  const { company, simulator } = await openImport('checkpoints');
  const site = await company.addSite();
  await chooseFile(simulator, `Site,Checkpoint\n${site.name},Gate`);
  await screen.findByText('Ready to import');
  await company.admin.api.patch(`/sites/${site.id}`, { name: 'Renamed' });

  await pressControl('Import 1 checkpoint');

  expect(await screen.findByText('1 row needs fixing')).toBeOnTheScreen();
});

it('shares the template in the chosen format', async () => {
  const { simulator } = await openImport('staff');

  await pressControl('CSV', 'radio');
  await pressControl('Template');

  const file = await waitUntil(() => simulator.getState().sharedFiles[0]);
  expect(file).toMatchObject({ name: 'Staff template.csv', mimeType: 'text/csv' });
});
