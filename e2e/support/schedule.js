const LONG_PRESS_MS = 500;
const MOVE_STEP_COUNT = 6;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Long-presses at `from` and moves to `to`. The caller drops with `page.mouse.up()`. */
export async function startDrag(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(to.x, to.y, { steps: MOVE_STEP_COUNT });
}

export function openSchedule(page) {
  return page.getByRole('tab', { name: 'Schedule' }).click();
}
