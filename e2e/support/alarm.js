import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { SITE_POSITION } from './company';

const HOUR_MS = 3_600_000;

/** Presses the alarm button, and keeps it pressed. */
export async function pressAlarmButton(page) {
  await page.getByRole('button', { name: 'Alarm', exact: true }).hover();
  await page.mouse.down();
  await expect(page.getByText('Keep holding')).toBeVisible();
}

export async function raiseAlarm(page) {
  await pressAlarmButton(page);
  await expect(page.getByRole('heading', { name: 'Your alarm' })).toBeVisible();
  await page.mouse.up();
}

/** Publishes a shift that starts now, and checks `guard` in through the API. */
export async function checkInGuard({ server, company, guard, route }) {
  const startTime = await server.getTime();
  const startAt = new Date(startTime);
  const shift = await company.api.post('/shifts', {
    site_id: route.site_id,
    route_id: route.id,
    guard_id: guard.id,
    start_at: startAt,
    end_at: new Date(startTime + 8 * HOUR_MS),
    status: 'published',
  });
  const payload = { shift_id: shift.id, occurred_at: startAt, ...SITE_POSITION };
  const api = await server.signIn(guard);
  await api.post('/sync', {
    sent_at: startAt,
    items: [{ id: randomUUID(), type: 'check_in', payload }],
  });
}
