import { getSiteBriefing } from '../../src/lib/briefings';

const user = { id: 'jonas', full_name: 'Jonas Weber' };
const snapshot = {
  site_briefings: [
    {
      site_id: 'park',
      instruction: { id: 'version-2' },
      acknowledged_at: null,
      handover_notes: [{ id: 'stored' }],
    },
  ],
};

const getBriefing = (outboxItems) =>
  getSiteBriefing({ snapshot, outboxItems, siteId: 'park', user });

it.each([
  ['version-2', 'pending', '2027-01-11T08:00:00Z'],
  ['version-1', 'pending', null],
  ['version-2', 'rejected', null],
])('an acknowledgement of %s that is %s gives acknowledgedAt=%s', (id, state, expected) => {
  const payload = { instruction_id: id, occurred_at: '2027-01-11T08:00:00Z' };

  const briefing = getBriefing([{ type: 'instruction_acknowledgement', state, payload }]);

  expect(briefing.acknowledgedAt).toBe(expected);
});

it("lists the site's queued notes first, and a stored one once", () => {
  const createNote = (id, siteId) => ({ id, type: 'handover_note', payload: { site_id: siteId } });

  const { handoverNotes } = getBriefing([
    createNote('stored', 'park'),
    createNote('queued', 'park'),
    createNote('elsewhere', 'mall'),
  ]);

  expect(handoverNotes.map(({ id }) => id)).toEqual(['queued', 'stored']);
});
