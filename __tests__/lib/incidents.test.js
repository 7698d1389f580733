import { buildIncidentHtml } from '../../src/lib/incidentHtml';
import { findNearbyCheckpoint, mergeOwnIncidents } from '../../src/lib/incidents';
import { lightColors } from '../../src/theme/colors';

function createItem(id, state, fileStates = []) {
  const files = fileStates.map((fileState) => ({ state: fileState, uri: 'file:///a.jpg' }));
  return { id, type: 'incident', state, files, payload: {}, result: { message: null } };
}

function listDeliveries(storedIncidents, items) {
  return mergeOwnIncidents(storedIncidents, items, []).map(({ id, delivery }) => [id, delivery]);
}

describe('mergeOwnIncidents', () => {
  it('lists the latest queued incident first', () => {
    const items = [createItem('b', 'rejected'), createItem('c', 'pending')];

    expect(listDeliveries([{ id: 'a' }], items)).toEqual([
      ['c', 'pending'],
      ['b', 'rejected'],
      ['a', undefined],
    ]);
  });

  it('lists a stored incident once while its photos upload', () => {
    const item = createItem('a', 'applied', ['applied', 'pending']);

    expect(listDeliveries([{ id: 'a' }], [item])).toEqual([['a', 'uploading']]);
  });

  it('keeps a delivered incident until the stored list has it', () => {
    expect(listDeliveries([], [createItem('a', 'applied')])).toEqual([['a', null]]);
  });
});

describe('findNearbyCheckpoint', () => {
  const checkpoints = [
    { name: 'Gate', lat: 53.5003, lng: 10 },
    { name: 'Fence', lat: 53.5001, lng: 10 },
  ];

  it('returns the closest checkpoint', () => {
    expect(findNearbyCheckpoint({ lat: 53.5, lng: 10 }, checkpoints).name).toBe('Fence');
  });

  it('returns nothing beyond 50 m', () => {
    expect(findNearbyCheckpoint({ lat: 53.501, lng: 10 }, checkpoints)).toBeUndefined();
  });
});

describe('buildIncidentHtml', () => {
  it('escapes every text', () => {
    const text = 'gate <b>open';

    const html = buildIncidentHtml({
      companyName: text,
      title: text,
      facts: [{ label: text, value: text }],
      description: text,
      photoDataUris: [],
      colors: lightColors,
    });

    expect(html).toContain('<p>gate &lt;b&gt;open</p>');
    expect(html).not.toContain('<b>');
  });
});
