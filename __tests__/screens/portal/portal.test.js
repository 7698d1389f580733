import { fireEvent, screen } from '@testing-library/react-native';

import { arrangeShift } from '../../support/fieldWork';
import { pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { getTimestamp } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

async function arrangePortal() {
  const { company, guard, shift, items } = await arrangeShift();
  const site = await company.admin.api.get(`/sites/${shift.site_id}`);
  const account = await company.addUser('client', { client_id: site.client_id });
  const syncItem = (item) => guard.api.post('/sync', { sent_at: getTimestamp(), items: [item] });
  return { company, account, site, items, syncItem };
}

it('says how many of the planned guards are on duty', async () => {
  const { company, account, site, items, syncItem } = await arrangePortal();
  const times = { start_at: getTimestamp(-60), end_at: getTimestamp(60) };
  await company.addShift({ site_id: site.id, guard_id: null, ...times });
  await syncItem(items.checkIn());

  await renderApp({ account });

  expect(await screen.findByText('1 of 2 on duty')).toBeOnTheScreen();
});

it("steps through the days of a site's charts", async () => {
  const { account, site } = await arrangePortal();
  await renderApp({ account, route: 'SiteCoverage', params: { siteId: site.id } });

  await pressControl('Previous day');

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

it("opens last night's report after creating it", async () => {
  const { account, site } = await arrangePortal();
  const { simulator } = await renderApp({ account, route: 'Reports' });
  await screen.findByText('No patrols yet');
  await pressControl('Report for a period');
  await pressControl(/^Site/);
  await fireEvent.press(await screen.findByRole('radio', { name: new RegExp(site.name) }));

  await pressControl('Create report');

  expect(await waitUntil(() => simulator.getState().openedUrls[0])).toContain('/files/');
});

it('shares a report as a PDF file', async () => {
  const { account, site } = await arrangePortal();
  const report = await account.api.post('/reports', { site_id: site.id });
  const { simulator } = await renderApp({ account, route: 'Reports' });

  await pressControl(`Share the report of ${site.name}`);

  const file = await waitUntil(() => simulator.getState().sharedFiles[0]);
  expect(file).toMatchObject({ name: report.file_name, mimeType: 'application/pdf' });
});
