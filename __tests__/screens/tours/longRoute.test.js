import { screen } from '@testing-library/react-native';

import { pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createCompany } from '../../support/server';

it('shows the later checkpoints of a long route on request', async () => {
  const company = await createCompany();
  const guard = await company.addUser('guard');
  const site = await company.addSite();
  const names = Array.from({ length: 14 }, (_, index) => `Door ${index + 1}`);
  const route = await company.addRoute(site, names);
  const fields = { site_id: site.id, guard_id: guard.id, route_id: route.id };
  await guard.api.post('/tour-runs', { shift_id: (await company.addShift(fields)).id });
  await renderApp({ account: guard, route: 'Tour' });

  await pressControl(/Show 2 more checkpoints/);

  expect(await screen.findByText('Door 14')).toBeOnTheScreen();
});
