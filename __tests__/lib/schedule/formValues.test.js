import { toInstants, toLocalTimes } from '../../../src/lib/schedule/formValues';

const ZONE = 'Europe/Berlin';

it('ends a shift on the next day if its end is not after its start', () => {
  const times = toInstants({ date: '2027-01-11', start_time: '22:00', end_time: '06:00' }, ZONE);

  expect(times).toEqual({
    start_at: '2027-01-11T21:00:00.000Z',
    end_at: '2027-01-12T05:00:00.000Z',
  });
});

it.each(['2027-10-31T00:30:00Z', '2027-10-31T01:30:00Z'])(
  'keeps the ambiguous start %s when only the end is edited',
  (startAt) => {
    const shift = { start_at: startAt, end_at: '2027-10-31T07:00:00Z' };

    const times = toInstants({ ...toLocalTimes(shift, ZONE), end_time: '10:00' }, ZONE, shift);

    expect(times).toEqual({ start_at: startAt, end_at: '2027-10-31T09:00:00.000Z' });
  },
);
