import { useGetTimeRecordQuery } from '../../api/generated/endpoints';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOutbox } from '../../hooks/useOutbox';

/** Returns the undecided requests for the entry, including those that are still in the outbox. */
function listPendingCorrections(record, outboxItems) {
  const knownIds = record.corrections.map((correction) => correction.id);
  const queuedCorrections = outboxItems
    .filter(({ type, state }) => type === 'correction_request' && state !== 'rejected')
    .filter(({ id, payload }) => payload.time_entry_id === record.id && !knownIds.includes(id))
    .map(({ id, payload }) => ({
      ...payload,
      id,
      status: 'pending',
      created_at: payload.occurred_at,
      recorded_check_in_at: record.check_in_at,
      recorded_check_out_at: record.check_out_at,
    }));
  return [...queuedCorrections, ...record.corrections.filter(({ status }) => status === 'pending')];
}

export function useTimeEntryDetail(timeEntryId) {
  const { role } = useCurrentUser();
  const outboxItems = useOutbox().items;
  const query = useGetTimeRecordQuery({ timeEntryId });
  const record = query.data;
  const pendingCorrections = record ? listPendingCorrections(record, outboxItems) : [];
  const isChangeable = record?.is_locked === false && pendingCorrections.length === 0;

  return {
    query,
    pendingCorrections,
    isAdmin: role === 'admin',
    canEdit: isChangeable && role === 'admin',
    canRequestCorrection: isChangeable && role === 'guard',
  };
}
