import { useState } from 'react';

import { useGetReviewCountsQuery } from '../../api/generated/endpoints';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePagedQuery } from '../../hooks/usePagedQuery';

const SEGMENTS = {
  corrections: {
    endpointName: 'listCorrectionRequests',
    args: { status: 'pending' },
    countName: 'correction_count',
  },
  entries: { endpointName: 'listFlaggedEntries', countName: 'entry_count' },
  rejected: {
    endpointName: 'listRejectedItems',
    args: { limit: 500 },
    countName: 'rejected_item_count',
  },
};

/** A guard's items depend on each other, so they are shown, and applied, together. */
function groupByUser(items) {
  const groups = new Map();
  for (const item of items) {
    const group = groups.get(item.user_id) ?? { id: item.user_id, name: item.user_name, items: [] };
    group.items.push(item);
    groups.set(item.user_id, group);
  }
  return [...groups.values()];
}

export function useReviewQueue(initialSegment) {
  const [selectedSegment, setSegment] = useState(initialSegment);
  const counts = useGetReviewCountsQuery().data;
  const segments = Object.entries(SEGMENTS).map(([name, { countName }]) => ({
    name,
    count: counts?.[countName] ?? 0,
  }));
  // The first segment with work opens, and stays open once it is empty.
  if (!selectedSegment && counts) {
    setSegment((segments.find(({ count }) => count > 0) ?? segments[0]).name);
  }
  const segment = selectedSegment ?? segments[0].name;
  const query = usePagedQuery(SEGMENTS[segment].endpointName, SEGMENTS[segment].args);
  // The segments have different item types, so the previous one's data must not be rendered.
  const data = query.currentData;
  const items = data?.items ?? [];

  return {
    segments,
    segment,
    nextSegment: segments.find(({ name, count }) => name !== segment && count > 0)?.name,
    setSegment,
    query: { ...query, data },
    items: segment === 'rejected' ? groupByUser(items) : items,
    canDecide: useCurrentUser().role === 'admin',
  };
}
