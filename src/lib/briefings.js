export const ACKNOWLEDGEMENT_TYPE = 'instruction_acknowledgement';
export const HANDOVER_NOTE_TYPE = 'handover_note';

const EMPTY_BRIEFING = { instruction: null, acknowledged_at: null, handover_notes: [] };

/** Returns a site's briefing from the snapshot, with the guard's outbox items applied. */
export function getSiteBriefing({ snapshot, outboxItems, siteId, user }) {
  const briefing = snapshot?.site_briefings.find((row) => row.site_id === siteId) ?? EMPTY_BRIEFING;
  const items = outboxItems.filter((item) => item.state !== 'rejected');
  const acknowledgement = items.find(
    ({ type, payload }) =>
      type === ACKNOWLEDGEMENT_TYPE && payload.instruction_id === briefing.instruction?.id,
  );
  const queuedNotes = items
    .filter(({ type, payload }) => type === HANDOVER_NOTE_TYPE && payload.site_id === siteId)
    .filter(({ id }) => !briefing.handover_notes.some((note) => note.id === id))
    .map(({ id, payload, state }) => ({
      id,
      ...payload,
      guard_id: user.id,
      guard_name: user.full_name,
      isPending: state === 'pending',
    }))
    .reverse();

  return {
    instruction: briefing.instruction,
    acknowledgedAt: briefing.acknowledged_at ?? acknowledgement?.payload.occurred_at ?? null,
    handoverNotes: [...queuedNotes, ...briefing.handover_notes],
  };
}
