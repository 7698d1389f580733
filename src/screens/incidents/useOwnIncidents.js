import { useMemo } from 'react';

import { useOutbox } from '../../hooks/useOutbox';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { mergeOwnIncidents } from '../../lib/incidents';

import { useReportableSites } from './useReportableSites';

/** The guard's incidents, including those that are still in the outbox. */
export function useOwnIncidents() {
  const query = usePagedQuery('listIncidents');
  const { items: outboxItems } = useOutbox();
  const sites = useReportableSites();
  const incidents = useMemo(
    () => mergeOwnIncidents(query.items, outboxItems, sites),
    [query.items, outboxItems, sites],
  );
  return { query, incidents };
}
