/** A dialog can repeat a screen's button, so the last match is the one in front. */
export function getButton(page, name) {
  return page.getByRole('button', { name }).last();
}

export async function openFromMore(page, linkName) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, linkName).click();
}
