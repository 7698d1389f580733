import { randomUUID } from 'node:crypto';

import axios from 'axios';

export const API_URL = process.env.TEST_API_URL;
const PASSWORD = 'correct horse battery';
const MINUTE_MS = 60_000;

/** `get(path, params)` and `post`, `patch`, `put`, `delete(path, body)` resolve to the body. */
export function createApi(accessToken) {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};

  async function request(config) {
    const response = await axios({ ...config, baseURL: API_URL, headers, validateStatus: null });
    if (response.status < 400) return response.data;
    const body = JSON.stringify(response.data);
    throw new Error(`${config.method} ${config.url} answered status=${response.status}: ${body}`);
  }

  return {
    get: (url, params) => request({ method: 'GET', url, params }),
    post: (url, data) => request({ method: 'POST', url, data }),
    patch: (url, data) => request({ method: 'PATCH', url, data }),
    put: (url, data) => request({ method: 'PUT', url, data }),
    delete: (url, data) => request({ method: 'DELETE', url, data }),
  };
}

/** For `/auth` and `/dev`. Tests run in parallel on one server, so none may set its clock. */
export const anonymousApi = createApi();

/** An account is the fields of `GET /me` with `password`, `tokens` and an authorized `api`. */
async function createAccount(tokens, password) {
  const api = createApi(tokens.access_token);
  return { ...(await api.get('/me')), password, tokens, api };
}

/** The code in the latest mail to `email`. */
export async function getMailCode(email) {
  const { items } = await anonymousApi.get('/dev/mail');
  const mail = items.findLast(({ to }) => to === email);
  if (!mail) throw new Error(`No mail has to=${email}`);
  return /code=([\w-]+)/.exec(mail.text)[1];
}

export function getTimestamp(minutesFromNow = 0) {
  return new Date(Date.now() + minutesFromNow * MINUTE_MS).toISOString();
}

/** Creates an empty company in Europe/Berlin, with factories that act as its admin. */
export async function createCompany({ isSetupCompleted = true } = {}) {
  const credentials = await anonymousApi.post('/dev/companies');
  const adminTokens = await anonymousApi.post('/auth/login', credentials);
  const admin = await createAccount(adminTokens, credentials.password);
  if (isSetupCompleted) {
    await admin.api.patch('/company', { name: 'Nordwacht', timezone: 'Europe/Berlin' });
  }

  async function addUser(role, fields = {}) {
    const email = `${randomUUID()}@example.com`;
    await admin.api.post('/users', { email, role, full_name: 'Jonas Weber', ...fields });
    const acceptance = { code: await getMailCode(fields.email ?? email), password: PASSWORD };
    return createAccount(await anonymousApi.post('/auth/accept-invite', acceptance), PASSWORD);
  }

  function addClient(fields = {}) {
    const defaults = { name: 'Harbour Logistics', contact_email: 'office@example.com' };
    return admin.api.post('/clients', { ...defaults, ...fields });
  }

  /** The site is at the fake phone's default position. */
  async function addSite(fields = {}) {
    const defaults = { name: 'Harbour Park', address: '14 Dock Road', lat: 53.5438, lng: 9.9912 };
    const clientId = fields.client_id ?? (await addClient()).id;
    return admin.api.post('/sites', { ...defaults, client_id: clientId, ...fields });
  }

  /** Resolves to the route with its `checkpoints`, which hold their `qr_code`. */
  async function addRoute(site, checkpointNames = ['Main gate', 'Fuel store', 'East fence']) {
    const checkpoints = [];
    for (const name of checkpointNames) {
      const fields = { site_id: site.id, name, lat: site.lat, lng: site.lng };
      checkpoints.push(await admin.api.post('/checkpoints', fields));
    }
    const route = await admin.api.post('/routes', {
      site_id: site.id,
      name: 'Perimeter round',
      checkpoint_ids: checkpoints.map((checkpoint) => checkpoint.id),
      max_gap_min: 15,
    });
    return { ...route, checkpoints };
  }

  /** By default the shift is published and starts in 5 minutes. */
  function addShift(fields) {
    const defaults = { start_at: getTimestamp(5), end_at: getTimestamp(485), status: 'published' };
    return admin.api.post('/shifts', { ...defaults, ...fields });
  }

  return { admin, addUser, addClient, addSite, addRoute, addShift };
}
