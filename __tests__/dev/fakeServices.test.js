import axios from 'axios';

import { createFakeServices, createMemoryStorage } from '../../dev/services';
import {
  fitViewport,
  projectToCoordinates,
  projectToPixel,
} from '../../dev/services/map/projection';
import { addCleanup } from '../support/cleanup';
import { API_URL, createCompany } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const createPhone = (storage) => createFakeServices({ apiUrl: API_URL, storage });

it('fails HTTP requests while offline', async () => {
  const { services, simulator } = createPhone();
  simulator.setOnline(false);

  const request = axios.get(`${API_URL}/health`, { adapter: services.network.httpAdapter });

  await expect(request).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

it('keeps the socket down until the phone is online again', async () => {
  const { admin } = await createCompany();
  const { services, simulator } = createPhone();
  const auth = { token: admin.tokens.access_token };
  const socket = services.network.createSocket(API_URL, { auth, reconnectionDelay: 10 });
  addCleanup(() => socket.disconnect());
  await waitUntil(() => socket.connected);

  simulator.setOnline(false);
  await new Promise((resolve) => socket.io.once('reconnect_error', resolve));
  expect(socket.connected).toBe(false);

  simulator.setOnline(true);
  await waitUntil(() => socket.connected);
});

it('keeps files and settings across a restart', async () => {
  const storage = createMemoryStorage();
  const phone = createPhone(storage);
  await phone.services.files.writeText('outbox/1.json', 'item');
  phone.simulator.setOnline(false);

  const { services } = createPhone(storage);

  expect(await services.files.readText('outbox/1.json')).toBe('item');
  expect(await services.network.getIsOnline()).toBe(false);
});

it('uploads a photo as JPEG bytes', async () => {
  const { photos, files } = createPhone().services;

  const part = await files.createUploadPart(await photos.takePhoto());

  expect([...new Uint8Array(await part.arrayBuffer(), 0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});

it('turns a tap on a marker back into its coordinates', () => {
  const point = { lat: -33.8688, lng: 151.2093 };
  const viewport = fitViewport([point, { lat: -33.9, lng: 151.1 }], { width: 358, height: 200 });

  const { lat, lng } = projectToCoordinates(projectToPixel(point, viewport), viewport);

  expect(lat).toBeCloseTo(point.lat, 6);
  expect(lng).toBeCloseTo(point.lng, 6);
});
