import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './paths';

const RENDER_DELAY_MS = 350;
const SMALL_PHONE_SIZE = { width: 360, height: 640 };
const TABLET_SIZE = { width: 1024, height: 768 };
// These rules are about a browser's keyboard focus and document, which a phone app does not have.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus', 'document-title'];
// The browser moves its keyboard focus into a dialog and outlines it, which a phone does not.
const NO_FOCUS_RING_CSS = ':focus-visible { outline: none; }';

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${fileName}.png`),
    style: NO_FOCUS_RING_CSS,
  });
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
}

function setSystemLanguage(page, languageTag) {
  return page.evaluate((changes) => globalThis.simulator.setState(changes), { languageTag });
}

async function saveOtherSizes(page, name) {
  const originalSize = page.viewportSize();
  await page.setViewportSize(TABLET_SIZE);
  await saveScreenshot(page, `${name}.tablet`);
  await page.setViewportSize(SMALL_PHONE_SIZE);
  await setSystemLanguage(page, 'de-DE');
  await saveScreenshot(page, `${name}.small-de`);
  await setSystemLanguage(page, 'en-GB');
  await page.setViewportSize(originalSize);
}

/**
 * Writes `screenshots/<name>.light.png` and `.dark.png`, and fails the test at its end on a serious
 * accessibility violation. A main screen is also captured on a tablet, and in German at 360 × 640.
 */
export async function captureScreen(page, name, { isMainScreen = false } = {}) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  await saveScreenshot(page, `${name}.light`);
  expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
  if (isMainScreen) await saveOtherSizes(page, name);
}
