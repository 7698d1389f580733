import { randomUUID } from 'node:crypto';

import { SITE_POSITION } from './company';

/** Records as a guard's phone does. `syncItem(type, payload)` resolves to the item's id. */
export async function connectGuard(server, guard) {
  const api = await server.signIn(guard);

  async function syncItem(type, payload) {
    const id = randomUUID();
    const currentTime = new Date(await server.getTime());
    const defaults = { occurred_at: currentTime, accuracy_m: 8, ...SITE_POSITION };
    const items = [{ id, type, payload: { ...defaults, ...payload } }];
    const { results } = await api.post('/sync', { sent_at: currentTime, items });
    if (results[0].status !== 'applied') throw new Error(`type=${type}: ${results[0].message}`);
    return id;
  }

  async function walkTour(shift, checkpoints, fields) {
    const tourRunId = await syncItem('tour_start', { shift_id: shift.id, ...fields });
    for (const { nfc_uid: tagValue } of checkpoints) {
      const scan = { tour_run_id: tourRunId, method: 'nfc', tag_value: tagValue };
      await syncItem('scan', { ...scan, ...fields });
    }
  }

  return { syncItem, walkTour };
}

export function addClientUser(company, site) {
  return company.addUser('client', 'Claire Dubois', { client_id: site.client_id });
}
