import { createFeedRows, getTourSegments, listLocatedGuards } from '../../src/lib/liveOps';

it('marks each checkpoint of a tour', () => {
  const tour = { checkpoint_count: 4, next_index: 2, skipped_indexes: [1] };

  expect(getTourSegments(tour)).toEqual(['done', 'skipped', 'next', 'pending']);
});

describe('createFeedRows', () => {
  const guards = Array.from({ length: 200 }, (_, index) => ({ id: index }));

  it('collapses a long section', () => {
    expect(createFeedRows({ guards }, []).slice(5)).toEqual([
      { id: 'guards', section: 'guards', totalCount: 200 },
    ]);
  });

  it('lists all of an expanded section', () => {
    expect(createFeedRows({ guards }, ['guards'])).toHaveLength(200);
  });
});

describe('listLocatedGuards', () => {
  const guards = [{ id: 'jonas', site_name: 'Harbour Park', site_lat: 53, site_lng: 9 }];

  it('draws a guard at their latest position', () => {
    const positions = [{ guard_id: 'jonas', lat: 54, lng: 10 }];

    const [{ point }] = listLocatedGuards({ guards, positions, alerts: [] });

    expect(point).toMatchObject({ lat: 54, lng: 10 });
  });

  it('draws a guard without a position at their site', () => {
    const [{ point }] = listLocatedGuards({ guards, positions: [], alerts: [] });

    expect(point).toEqual({ lat: 53, lng: 9 });
  });

  it('adds an off-duty guard at the position of their alarm', () => {
    const alerts = [{ is_emergency: true, guard_id: 'mia', lat: 52, lng: 8 }];

    expect(listLocatedGuards({ guards: [], positions: [], alerts })).toMatchObject([
      { id: 'mia', hasEmergency: true, point: { lat: 52, lng: 8 } },
    ]);
  });
});
