import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createCompany } from '../support/server';

const PLANNER_TABS = ['Live ops', 'Schedule', 'Incidents', 'Chat', 'More'];

let company;

beforeEach(async () => {
  company = await createCompany();
});

const getTabLabels = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

it.each([
  ['admin', PLANNER_TABS],
  ['supervisor', PLANNER_TABS],
  ['guard', ['Shifts', 'Incidents', 'Leave', 'Chat', 'More']],
  ['client', ['Coverage', 'Reports', 'Documents', 'Settings']],
])('shows the tabs of the role %s', async (role, expectedLabels) => {
  const fields = role === 'client' ? { client_id: (await company.addClient()).id } : {};

  await renderApp({ account: await company.addUser(role, fields) });

  expect(getTabLabels()).toEqual(expectedLabels);
});
