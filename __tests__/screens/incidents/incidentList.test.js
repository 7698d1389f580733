import { screen, waitFor } from '@testing-library/react-native';

import { arrangeShift } from '../../support/fieldWork';
import { pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

it("narrows the planner's list to a status", async () => {
  const { company, guard, items } = await arrangeShift();
  await guard.api.post('/incidents', items.incident().payload);
  const { id } = await guard.api.post('/incidents', items.incident({ category: 'fire' }).payload);
  await company.admin.api.patch(`/incidents/${id}`, { status: 'closed' });
  await renderApp({ account: company.admin, route: 'Incidents' });
  await screen.findByText('Damage · #1');

  await pressControl('Filters');
  await pressControl('Status: All');
  await pressControl('Closed', 'radio');
  await pressControl('Show results');

  await waitFor(() => expect(screen.queryByText('Damage · #1')).not.toBeOnTheScreen());
  expect(await screen.findByText('Fire · #2')).toBeOnTheScreen();
});
