import { expect } from '@playwright/test';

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
