import { screen } from '@testing-library/react-native';

import { arrangeShift } from '../../support/fieldWork';
import { pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { waitUntil } from '../../support/waitUntil';

const DESCRIPTION = 'gate <b>open';

async function arrangeIncident() {
  const { company, guard, shift, items } = await arrangeShift();
  const { id } = await guard.api.post(
    '/incidents',
    items.incident({ description: DESCRIPTION }).payload,
  );
  const site = await company.admin.api.get(`/sites/${shift.site_id}`);
  return {
    admin: company.admin,
    clientUser: await company.addUser('client', { client_id: site.client_id }),
    path: `/incidents/${id}`,
    openDetail: (account) =>
      renderApp({ account, route: 'IncidentDetail', params: { incidentId: id } }),
  };
}

it('releases the details to the client after a confirmation', async () => {
  const { admin, clientUser, path, openDetail } = await arrangeIncident();
  await openDetail(admin);

  await pressControl('Release to client');
  await pressControl('Release');

  await screen.findByRole('button', { name: 'Withdraw release' });
  expect((await clientUser.api.get(path)).description).toBe(DESCRIPTION);
});

it('tells a client user that the details are not released', async () => {
  const { clientUser, openDetail } = await arrangeIncident();

  await openDetail(clientUser);

  expect(await screen.findByText(/once a supervisor has released them/)).toBeOnTheScreen();
});

it('shares a PDF without the internal note', async () => {
  const { admin, path, openDetail } = await arrangeIncident();
  await admin.api.patch(path, { admin_note: 'Insurer informed' });
  const { services, simulator } = await openDetail(admin);
  const createPdf = jest.spyOn(services.printing, 'createPdf');

  await pressControl('Share as PDF');

  await waitUntil(() => simulator.getState().sharedFiles.length === 1);
  const [[html]] = createPdf.mock.calls;
  expect(html).toContain('gate &lt;b&gt;open');
  expect(html).not.toContain('Insurer informed');
});
