import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createCompany } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

async function openCompanySettings() {
  const { admin } = await createCompany();
  await renderApp({ account: admin, route: 'CompanySettings' });
  return admin;
}

it('sets a company up with a searched time zone', async () => {
  const { admin } = await createCompany({ isSetupCompleted: false });
  await renderApp({ account: admin });

  await fillField('Company name', 'Vigilancia Sur');
  await pressControl(/^Time zone/);
  await fillField('Search', 'madrid');
  await pressControl(/Madrid/, 'radio');
  await pressControl('Continue');

  await waitUntil(async () => (await admin.api.get('/company')).setup_completed);
  expect(await admin.api.get('/company')).toMatchObject({
    name: 'Vigilancia Sur',
    timezone: 'Europe/Madrid',
  });
});

it('leads from the setup to Clients', async () => {
  const { admin } = await createCompany({ isSetupCompleted: false });
  await renderApp({ account: admin });

  await fillField('Company name', 'Vigilancia Sur');
  await pressControl('Continue');

  expect(await screen.findByRole('heading', { name: 'Clients and sites' })).toBeOnTheScreen();
});

it('saves changed settings', async () => {
  const admin = await openCompanySettings();

  await fillField('Weekly limit (hours)', '37,5');
  await pressControl('Breaks are paid', 'switch');
  await pressControl('Save');

  await screen.findByText('Company settings saved');
  expect(await admin.api.get('/company')).toMatchObject({
    weekly_hour_limit: 37.5,
    breaks_paid: false,
  });
});

it('names the range of a number that is outside it', async () => {
  await openCompanySettings();

  await fillField('Minimum rest (hours)', '25');
  await pressControl('Save');

  expect(await screen.findByText('Enter a number from 0 to 24.')).toBeOnTheScreen();
});

it('keeps unsaved input when the discard prompt is declined', async () => {
  await openCompanySettings();
  await fillField('Company name', 'Südwind');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(await screen.findByDisplayValue('Südwind')).toBeOnTheScreen();
});

it('leaves the form when the discard prompt is confirmed', async () => {
  await openCompanySettings();
  await fillField('Company name', 'Südwind');

  await pressControl('Back');
  await pressControl('Discard');

  await waitUntil(() => screen.queryByLabelText('Company name') === null);
  expect(screen.getByRole('tab', { name: 'More' })).toBeOnTheScreen();
});
