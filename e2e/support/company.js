import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

const COMPANY_TIME_ZONE = 'Europe/Berlin';
export const SITE_POSITION = { lat: 53.5438, lng: 9.9912 };
const PASSWORD = 'correct-horse-battery';
const CHECKPOINT_NAMES = ['Main gate', 'Loading dock', 'Fuel store'];

export function createEmail(fullName) {
  const localPart = fullName.toLowerCase().replace(/\W+/g, '.');
  return `${localPart}.${randomUUID().slice(0, 6)}@example.com`;
}

/** Creates a company that is set up and holds only its admin, with functions that add to it. */
export async function createCompany(server) {
  const admin = await server.post('/dev/companies');
  const api = await server.signIn(admin);
  await api.patch('/company', { name: 'Nordwacht Security', timezone: COMPANY_TIME_ZONE });

  /** Invites a user and accepts the invitation. The result can be passed to `openPhone`. */
  async function addUser(role, fullName, fields) {
    const email = createEmail(fullName);
    const user = await api.post('/users', { email, full_name: fullName, role, ...fields });
    await expect.poll(() => server.findMailCode(email)).toBeTruthy();
    const code = await server.findMailCode(email);
    await server.post('/auth/accept-invite', { code, password: PASSWORD });
    return { ...user, email, password: PASSWORD };
  }

  /** Adds a client with one site, three NFC checkpoints and a route through them. */
  async function addSite({ name = 'Harbour Logistics Park', maxGapMin = 15 } = {}) {
    const client = await api.post('/clients', {
      name: `${name} GmbH`,
      contact_email: createEmail('facilities'),
    });
    const site = await api.post('/sites', {
      client_id: client.id,
      name,
      address: 'Am Sandtorkai 40, Hamburg',
      ...SITE_POSITION,
    });
    const checkpoints = [];
    for (const [index, checkpointName] of CHECKPOINT_NAMES.entries()) {
      checkpoints.push(
        await api.post('/checkpoints', {
          site_id: site.id,
          name: checkpointName,
          lat: SITE_POSITION.lat + index * 0.0002,
          lng: SITE_POSITION.lng + index * 0.0003,
          nfc_uid: `04${randomUUID().slice(-12)}`.toUpperCase(),
        }),
      );
    }
    const route = await api.post('/routes', {
      site_id: site.id,
      name: 'Perimeter round',
      checkpoint_ids: checkpoints.map(({ id }) => id),
      max_gap_min: maxGapMin,
    });
    return { client, site, checkpoints, route };
  }

  return { admin, api, addUser, addSite };
}
