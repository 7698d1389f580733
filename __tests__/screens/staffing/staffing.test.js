import { screen } from '@testing-library/react-native';

import { pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createCompany, getTimestamp } from '../../support/server';

const SOLVER_TIMEOUT_MS = 25_000;

async function arrangeShift({ isOpen }) {
  const company = await createCompany();
  const site = await company.addSite();
  const guard = await company.addUser('guard', { full_name: 'Jonas Weber' });
  const shift = await company.addShift({
    site_id: site.id,
    guard_id: isOpen ? null : guard.id,
    start_at: getTimestamp(600),
    end_at: getTimestamp(1080),
  });
  const { admin } = company;
  const getOwnerId = async () => (await admin.api.get(`/shifts/${shift.id}`)).guard_id;
  return { company, admin, guard, shift, getOwnerId };
}

it('takes an open shift', async () => {
  const { guard, getOwnerId } = await arrangeShift({ isOpen: true });
  await renderApp({ account: guard });
  await pressControl(/^Take: /);

  await pressControl('Take shift');

  await screen.findByText('The shift is yours');
  expect(await getOwnerId()).toBe(guard.id);
});

it('calls off a shift', async () => {
  const { admin, guard, shift } = await arrangeShift({ isOpen: false });
  await renderApp({ account: guard, route: 'ShiftDetail', params: { shiftId: shift.id } });
  await pressControl(/I can't work/);

  await pressControl('Tell supervisors');

  await screen.findByText('Waiting for the office');
  expect((await admin.api.get('/shift-requests')).items).toMatchObject([{ kind: 'call_off' }]);
});

it('leads from a call-off to its replacement', async () => {
  const { company, admin, guard, shift, getOwnerId } = await arrangeShift({ isOpen: false });
  const colleague = await company.addUser('guard', { full_name: 'Priya Shah' });
  await guard.api.post('/shift-requests', { kind: 'call_off', shift_id: shift.id });
  await renderApp({ account: admin, route: 'ShiftRequests' });
  await pressControl('Find a replacement');

  await pressControl('Assign: Priya Shah');

  await screen.findByText('No open requests');
  expect(await getOwnerId()).toBe(colleague.id);
});

it('saves the availability of a weekday', async () => {
  const { guard } = await arrangeShift({ isOpen: true });
  await renderApp({ account: guard, route: 'Availability' });
  await pressControl(/Monday/);
  await pressControl('Some hours', 'radio');

  await pressControl('Save');

  expect(await screen.findByText('06:00 – 18:00')).toBeTruthy();
});

it(
  'accepts a proposal',
  async () => {
    const { admin, guard, getOwnerId } = await arrangeShift({ isOpen: true });
    const params = { rangeStart: getTimestamp(0), rangeEnd: getTimestamp(1440) };
    await renderApp({ account: admin, route: 'FillOpenShifts', params });
    await screen.findByText('Proposed', {}, { timeout: SOLVER_TIMEOUT_MS });

    await pressControl('Accept');

    await screen.findByText('1 shift filled');
    expect(await getOwnerId()).toBe(guard.id);
  },
  2 * SOLVER_TIMEOUT_MS,
);
