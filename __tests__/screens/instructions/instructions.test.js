import { act, screen } from '@testing-library/react-native';

import { arrangeShift } from '../../support/fieldWork';
import { fillField, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { waitUntil } from '../../support/waitUntil';

async function arrangeSite() {
  const { company, guard, shift } = await arrangeShift();
  return {
    admin: company.admin,
    guard,
    params: { siteId: shift.site_id },
    path: `/sites/${shift.site_id}`,
  };
}

it('publishes instructions with an emergency contact', async () => {
  const { admin, params, path } = await arrangeSite();
  await renderApp({ account: admin, route: 'InstructionsForm', params });
  await fillField('Instructions', 'Lock gate B.');
  await pressControl('Add contact');
  await fillField('Name or role', 'Site manager');
  await fillField('Phone', '+49 40 1234');

  await pressControl('Publish');

  await screen.findByText('Instructions published');
  expect((await admin.api.get(`${path}/instructions`)).instruction).toMatchObject({
    text: 'Lock gate B.',
    emergency_contacts: [{ name: 'Site manager', phone: '+49 40 1234' }],
  });
});

it('sends an acknowledgement that was made offline', async () => {
  const { admin, guard, params, path } = await arrangeSite();
  await admin.api.put(`${path}/instructions`, { text: 'Lock gate B.' });
  const { simulator } = await renderApp({ account: guard, route: 'SiteInstructions', params });
  await screen.findByText('Lock gate B.');
  await act(async () => simulator.setOnline(false));
  await pressControl('I have read this');
  await screen.findByText('Acknowledged');

  await act(async () => simulator.setOnline(true));

  const loadReader = async () => (await admin.api.get(`${path}/instructions`)).readers[0];
  expect(await waitUntil(async () => (await loadReader()).acknowledged_at)).toBeTruthy();
});

it('sends a handover note', async () => {
  const { admin, guard, params, path } = await arrangeSite();
  await renderApp({ account: guard, route: 'HandoverNotes', params });
  await pressControl('Write a note');
  await fillField('Note', 'Gate B sticks');

  await pressControl('Save note');

  const note = await waitUntil(
    async () => (await admin.api.get(`${path}/handover-notes`)).items[0],
  );
  expect(note.text).toBe('Gate B sticks');
});
