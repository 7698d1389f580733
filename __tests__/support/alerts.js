import { randomUUID } from 'node:crypto';

import { getTimestamp } from './server';

/** Syncs one item as `guard` would from another phone, and resolves to its id. */
export async function syncItem(guard, type, payload = {}) {
  const item = { id: randomUUID(), type, payload: { occurred_at: getTimestamp(), ...payload } };
  const { results } = await guard.api.post('/sync', { sent_at: getTimestamp(), items: [item] });
  if (results[0].status !== 'applied') throw new Error(`type=${type} has code=${results[0].code}`);
  return item.id;
}

/** Resolves to a guard who is checked in, with their shift and its route. */
export async function addGuardOnDuty(company, siteFields, guardFields) {
  const guard = await company.addUser('guard', { phone: '+49 40 123456', ...guardFields });
  const site = await company.addSite(siteFields);
  const route = await company.addRoute(site);
  const shift = await company.addShift({
    site_id: site.id,
    route_id: route.id,
    guard_id: guard.id,
  });
  await syncItem(guard, 'check_in', { shift_id: shift.id, lat: site.lat, lng: site.lng });
  return { guard, route, shift };
}
