import { captureScreen, expect, test } from '../support';
import { addGuardShift, pressButton, scanNfcTag } from '../support/guard';

const MINUTE_MS = 60_000;

test('a tour under way', async ({ openPhone }) => {
  const { page, simulator } = await openPhone('jonas@example.com');
  await pressButton(page, 'Continue tour');
  await expect(page.getByText('Next · 4 of 7')).toBeVisible();
  await captureScreen(page, 'tours/tour', { isMainScreen: true });

  await pressButton(page, 'Scan checkpoint');
  await captureScreen(page, 'tours/nfc-reading');

  await pressButton(page, 'Scan QR code');
  await expect(page.getByTestId('qr-scanner')).toBeVisible();
  await captureScreen(page, 'tours/qr-scanner', { isMainScreen: true });

  await simulator.presentQrCode('https://example.com');
  await expect(page.getByText('Not a checkpoint on this route')).toBeVisible();
  await captureScreen(page, 'tours/unknown-tag');

  await simulator.setPermission('camera', 'denied');
  await pressButton(page, 'Scan QR code');
  await captureScreen(page, 'tours/camera-denied');

  await pressButton(page, 'Cancel');
  await pressButton(page, "Can't scan");
  await captureScreen(page, 'tours/cannot-scan');
});

test('an offline tour to its end', async ({ openPhone, company, server, setTime }) => {
  const { guard, checkpoints } = await addGuardShift(company, server);
  const phone = await openPhone(guard);
  const { page, simulator } = phone;
  await pressButton(page, 'Check in');
  await pressButton(page, 'Start tour');
  await simulator.setOnline(false);
  await scanNfcTag(phone, checkpoints[0].nfc_uid);
  await expect(page.getByText('Main gate scanned')).toBeVisible();
  await captureScreen(page, 'tours/scanned-offline');

  await simulator.setState({ nfcStatus: 'disabled' });
  await setTime((await server.getTime()) + 18 * MINUTE_MS);
  await pressButton(page, 'Back');
  await pressButton(page, 'Continue tour');
  await expect(page.getByText('NFC is off')).toBeVisible();
  await captureScreen(page, 'tours/overdue-nfc-off');

  await pressButton(page, 'End');
  await captureScreen(page, 'tours/end-warning');
  await pressButton(page, 'End tour');
  await expect(page.getByText('Tour incomplete')).toBeVisible();
  await captureScreen(page, 'tours/summary', { isMainScreen: true });
});
