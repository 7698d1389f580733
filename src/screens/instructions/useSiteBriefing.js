import { useMemo } from 'react';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOfflineSnapshot } from '../../hooks/useOfflineSnapshot';
import { useOutbox } from '../../hooks/useOutbox';
import { getSiteBriefing } from '../../lib/briefings';

/** A guard's instructions and handover notes for a site. It needs no connection. */
export function useSiteBriefing(siteId) {
  const query = useOfflineSnapshot();
  const { items: outboxItems } = useOutbox();
  const user = useCurrentUser();
  const snapshot = query.data;
  const briefing = useMemo(
    () => getSiteBriefing({ snapshot, outboxItems, siteId, user }),
    [snapshot, outboxItems, siteId, user],
  );
  return { ...briefing, query, siteName: snapshot?.sites.find(({ id }) => id === siteId)?.name };
}
