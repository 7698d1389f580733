import { randomUUID } from 'node:crypto';

import { createCompany, getTimestamp } from './server';

/** A company with a guard whose shift began two hours ago, and builders of that guard's items. */
export async function arrangeShift() {
  const company = await createCompany();
  const site = await company.addSite();
  const route = await company.addRoute(site);
  const guard = await company.addUser('guard');
  const shift = await company.addShift({
    site_id: site.id,
    route_id: route.id,
    guard_id: guard.id,
    start_at: getTimestamp(-120),
    end_at: getTimestamp(360),
  });

  function buildItem(type, payload) {
    const defaults = { occurred_at: getTimestamp(), lat: site.lat, lng: site.lng, accuracy_m: 8 };
    return { id: randomUUID(), type, payload: { ...defaults, ...payload } };
  }

  const onShift = { shift_id: shift.id };
  const incident = { site_id: site.id, category: 'damage', severity: 2, description: 'Fence cut' };
  const items = {
    checkIn: (payload) => buildItem('check_in', { ...onShift, ...payload }),
    checkOut: (checkIn, payload) =>
      buildItem('check_out', { time_entry_id: checkIn.id, ...payload }),
    tourStart: (payload) => buildItem('tour_start', { ...onShift, ...payload }),
    scan: (tourStart, checkpointIndex, payload) =>
      buildItem('scan', {
        tour_run_id: tourStart.id,
        method: 'qr',
        tag_value: route.checkpoints[checkpointIndex].qr_code,
        ...payload,
      }),
    incident: (payload) => buildItem('incident', { ...onShift, ...incident, ...payload }),
    alarm: () => buildItem('alarm', onShift),
  };

  /** All rows of a list endpoint, as the admin sees them. */
  const listRows = async (path) => (await company.admin.api.get(path, { limit: 500 })).items;

  return { company, guard, shift, items, listRows };
}
