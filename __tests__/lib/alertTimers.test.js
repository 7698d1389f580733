import { getWelfareDueTime, listDueTours } from '../../src/lib/alertTimers';

const getTimestamp = (time) => `2027-01-11T${time}:00Z`;
const getEpochMs = (time) => Date.parse(getTimestamp(time));
const ENTRY = { id: 'entry', site_id: 'site', check_in_at: getTimestamp('08:00') };

function createInput({ timers = [], items = [], entry = ENTRY } = {}) {
  const snapshot = {
    sites: [{ id: 'site', welfare_interval_min: 30 }],
    routes: [
      { id: 'perimeter', site_id: 'site', tour_interval_min: 120 },
      { id: 'floors', site_id: 'site', tour_interval_min: 60 },
      { id: 'roof', site_id: 'site', tour_interval_min: null },
      { id: 'clinic', site_id: 'other-site', tour_interval_min: 30 },
    ],
    alerts: { timers },
  };
  return { snapshot, entry, items };
}

function createItem(type, time, { state = 'pending', ...payload } = {}) {
  return { type, state, payload: { occurred_at: getTimestamp(time), ...payload } };
}

describe('getWelfareDueTime', () => {
  it('is null off duty', () => {
    expect(getWelfareDueTime(createInput({ entry: null }))).toBeNull();
  });

  it('counts from a check-in that the server does not have yet', () => {
    expect(getWelfareDueTime(createInput())).toBe(getEpochMs('08:30'));
  });

  it('counts from the server’s timer', () => {
    const timers = [{ time_entry_id: 'entry', started_at: getTimestamp('09:00') }];

    expect(getWelfareDueTime(createInput({ timers }))).toBe(getEpochMs('09:30'));
  });

  it.each(['welfare_confirmation', 'scan'])('counts from a queued %s', (type) => {
    const items = [createItem(type, '08:20')];

    expect(getWelfareDueTime(createInput({ items }))).toBe(getEpochMs('08:50'));
  });

  it('ignores a rejected scan', () => {
    const items = [createItem('scan', '08:20', { state: 'rejected' })];

    expect(getWelfareDueTime(createInput({ items }))).toBe(getEpochMs('08:30'));
  });
});

describe('listDueTours', () => {
  it('lists the site’s timed routes, earliest first', () => {
    expect(listDueTours(createInput()).map(({ route }) => route.id)).toEqual([
      'floors',
      'perimeter',
    ]);
  });

  it('restarts only the route of a queued tour', () => {
    const items = [createItem('tour_start', '08:45', { route_id: 'floors' })];

    const dueTimes = listDueTours(createInput({ items })).map(({ dueTime }) => dueTime);

    expect(dueTimes).toEqual([getEpochMs('09:45'), getEpochMs('10:00')]);
  });
});
