const MAX_COLLAPSED_ROW_COUNT = 5;

/** Returns the segments of a ProgressSegments for a tour of `GET /live-ops`. */
export function getTourSegments(tour) {
  return Array.from({ length: tour.checkpoint_count }, (_, index) => {
    if (tour.skipped_indexes.includes(index)) return 'skipped';
    if (index < tour.next_index) return 'done';
    return index === tour.next_index ? 'next' : 'pending';
  });
}

/**
 * Flattens named lists into the rows of one virtualized list. A long list that is not expanded
 * ends with a row that has its `totalCount` and no `item`.
 *
 * @param {Record<string, { id: string }[]>} itemsBySection
 * @param {string[]} expandedSections
 */
export function createFeedRows(itemsBySection, expandedSections) {
  return Object.entries(itemsBySection).flatMap(([section, items]) => {
    const rows = items.map((item) => ({ id: `${section}:${item.id}`, section, item }));
    // A "Show all" row in place of a single row would save no space.
    const isShort = rows.length <= MAX_COLLAPSED_ROW_COUNT + 1;
    if (isShort || expandedSections.includes(section)) return rows;
    const expandRow = { id: section, section, totalCount: rows.length };
    return [...rows.slice(0, MAX_COLLAPSED_ROW_COUNT), expandRow];
  });
}

function getAlarmPosition({ lat, lng, accuracy_m, occurred_at }) {
  return lat === null ? undefined : { lat, lng, accuracy_m, recorded_at: occurred_at };
}

/**
 * Returns who is on duty or has an emergency, with `position` where one is known. `point` is where
 * to draw them: at that position, else at their site. An off-duty guard can lack both.
 */
export function listLocatedGuards({ guards, positions, alerts }) {
  const positionByGuardId = new Map(positions.map((position) => [position.guard_id, position]));
  const emergencies = alerts.filter((alert) => alert.is_emergency);
  const guardById = new Map(guards.map((guard) => [guard.id, guard]));
  for (const { guard_id: id, guard_name, guard_phone } of emergencies) {
    if (!guardById.has(id)) guardById.set(id, { id, full_name: guard_name, phone: guard_phone });
  }

  return [...guardById.values()].map((guard) => {
    const emergency = emergencies.find((alert) => alert.guard_id === guard.id);
    const position =
      positionByGuardId.get(guard.id) ?? (emergency ? getAlarmPosition(emergency) : undefined);
    const sitePoint = guard.site_name ? { lat: guard.site_lat, lng: guard.site_lng } : undefined;
    return { ...guard, hasEmergency: Boolean(emergency), position, point: position ?? sitePoint };
  });
}
