const MINUTE_MS = 60_000;

/** Adds a site with its route, a guard, and their published 8-hour shift there. */
export async function addGuardShift(company, server, { startsInMinutes = 10, maxGapMin } = {}) {
  const guard = await company.addUser('guard', 'Jonas Weber');
  const { site, route, checkpoints } = await company.addSite({ maxGapMin });
  const startTime = (await server.getTime()) + startsInMinutes * MINUTE_MS;
  const shift = await company.api.post('/shifts', {
    site_id: site.id,
    route_id: route.id,
    guard_id: guard.id,
    start_at: new Date(startTime),
    end_at: new Date(startTime + 480 * MINUTE_MS),
    status: 'published',
  });
  return { guard, site, route, checkpoints, shift };
}

/** Screens below the top one stay in the document, so the last match is the visible one. */
export function pressButton(page, name) {
  return page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();
}

export async function scanNfcTag({ page, simulator }, uid) {
  await pressButton(page, 'Scan checkpoint');
  await simulator.presentNfcTag(uid);
}
