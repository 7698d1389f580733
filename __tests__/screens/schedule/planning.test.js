import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { getShiftTimes, getWeekDate } from '../../support/schedule';
import { createCompany, getTimestamp } from '../../support/server';

const NEXT_MONDAY = 7;

let company;
let site;
let guard;

beforeEach(async () => {
  company = await createCompany();
  site = await company.addSite();
  guard = await company.addUser('guard');
});

function addShift(fields) {
  return company.addShift({ site_id: site.id, guard_id: guard.id, ...fields });
}

function openRoute(route, params) {
  return renderApp({ account: company.admin, route, params });
}

function openNewShift(fields) {
  const initialValues = { site_id: site.id, guard_id: guard.id, date: getWeekDate(NEXT_MONDAY) };
  return openRoute('ShiftForm', { initialValues: { ...initialValues, ...fields } });
}

async function listShifts() {
  return (await company.admin.api.get('/shifts')).items;
}

describe('the Schedule tab', () => {
  it('says how to add a shift to an empty week', async () => {
    await openRoute('Schedule');

    expect(await screen.findByText('No shifts this week — drag to add')).toBeOnTheScreen();
  });

  it('preselects the only site for a new shift', async () => {
    await openRoute('Schedule');

    await pressControl('Add a shift');

    expect(await screen.findByLabelText(`Site: ${site.name}`)).toBeOnTheScreen();
  });

  it('offers a copy once the week is filled and published', async () => {
    await addShift(getShiftTimes(0, '08:00', '16:00'));
    await openRoute('Schedule');

    expect(await screen.findByRole('button', { name: 'Copy week' })).toBeOnTheScreen();
  });

  it('publishes the drafts of the week', async () => {
    await addShift({ status: 'draft', ...getShiftTimes(0, '08:00', '16:00') });
    await openRoute('Schedule');

    await pressControl('Publish 1 draft');
    await pressControl('Publish');

    expect(await screen.findByLabelText(/08:00 – 16:00, Published/)).toBeOnTheScreen();
  });

  it('lists why a copied shift stayed open', async () => {
    await addShift(getShiftTimes(0, '12:00', '20:00'));
    await addShift(getShiftTimes(NEXT_MONDAY, '08:00', '16:00'));
    await openRoute('Schedule');
    await screen.findByLabelText(/12:00 – 20:00/);

    await pressControl('More actions');
    await pressControl(/Copy to next week/);

    expect(await screen.findByText(/^This overlaps another shift of Jonas/)).toBeOnTheScreen();
  });

  it('hides the other sites when one is chosen', async () => {
    await company.addSite({ name: 'Linden Clinic' });
    await openRoute('Schedule');

    await pressControl('Filters');
    await pressControl('Site');
    await pressControl(/Linden Clinic/, 'radio');

    expect(screen.queryByText(site.name)).toBeNull();
  });
});

describe('the shift form', () => {
  it('asks before it saves despite a warning', async () => {
    await addShift(getShiftTimes(NEXT_MONDAY, '00:00', '04:00'));
    await openNewShift();

    await pressControl('Publish');
    await pressControl('Save anyway');

    await screen.findByText('Shift published');
    expect(await listShifts()).toHaveLength(2);
  });

  it('repeats a shift on the chosen weekdays', async () => {
    await openNewShift({ isRepeated: true, until_date: getWeekDate(NEXT_MONDAY + 6) });

    await pressControl('Wednesday', 'checkbox');
    await pressControl('Save draft');

    await screen.findByText('2 shifts added');
    expect(await listShifts()).toMatchObject([
      getShiftTimes(NEXT_MONDAY, '08:00', '16:00'),
      getShiftTimes(NEXT_MONDAY + 2, '08:00', '16:00'),
    ]);
  });

  it('shows the current values after a save from a stale copy, and keeps the notes', async () => {
    const shift = await addShift(getShiftTimes(NEXT_MONDAY, '08:00', '16:00'));
    await openRoute('ShiftForm', { shiftId: shift.id });
    await fillField('Notes for the guard', 'Use Gate B');
    await company.admin.api.patch(
      `/shifts/${shift.id}`,
      getShiftTimes(NEXT_MONDAY, '08:00', '18:00'),
    );

    await pressControl('Save');

    expect(await screen.findByLabelText('End: 18:00')).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('Use Gate B')).toBeOnTheScreen();
  });

  it('cancels a shift after a confirmation', async () => {
    const shift = await addShift(getShiftTimes(NEXT_MONDAY, '08:00', '16:00'));
    await openRoute('ShiftForm', { shiftId: shift.id });

    await pressControl('Cancel shift');
    await screen.findByText('Cancel this shift?');
    await pressControl('Cancel shift');

    await screen.findByText('Shift cancelled');
    expect(await listShifts()).toMatchObject([{ status: 'cancelled' }]);
  });

  it('opens the remainder of a shift that is handed over', async () => {
    const shift = await addShift({ start_at: getTimestamp(-60), end_at: getTimestamp(60) });
    const position = { lat: site.lat, lng: site.lng, accuracy_m: 5 };
    const payload = { shift_id: shift.id, occurred_at: getTimestamp(), ...position };
    const items = [{ id: randomUUID(), type: 'check_in', payload }];
    await guard.api.post('/sync', { sent_at: getTimestamp(), items });
    await openRoute('ShiftForm', { shiftId: shift.id });

    await pressControl('Hand over');
    await screen.findByText('Hand over the rest of this shift?');
    await pressControl('Hand over');

    expect(await screen.findByLabelText('Guard: Open shift')).toBeOnTheScreen();
  });
});
