import fc from 'fast-check';

import {
  addDaysInZone,
  fromLocalDateTime,
  getDateRange,
  getMinutesBetween,
  getWeekDates,
  toLocalDate,
  toLocalTime,
} from '../../src/lib/time';

const BERLIN = 'Europe/Berlin';

describe('fromLocalDateTime', () => {
  it('applies the offset of that date', () => {
    expect(fromLocalDateTime('2027-07-12', '22:00', BERLIN)).toBe('2027-07-12T20:00:00.000Z');
  });

  it.each([
    [BERLIN, '2027-03-28'],
    ['America/New_York', '2027-03-14'],
  ])('moves a skipped time forward in %s', (timeZone, date) => {
    expect(toLocalTime(fromLocalDateTime(date, '02:30', timeZone), timeZone)).toBe('03:30');
  });

  it('takes the first occurrence of a repeated time', () => {
    expect(fromLocalDateTime('2027-10-31', '02:30', BERLIN)).toBe('2027-10-31T00:30:00.000Z');
  });

  it('inverts toLocalDate and toLocalTime', () => {
    const instants = fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2035-01-01'),
      noInvalidDate: true,
    });
    const timeZones = fc.constantFrom(
      BERLIN,
      'Asia/Kathmandu',
      'America/St_Johns',
      'Pacific/Auckland',
    );
    const getWallClock = (instant, zone) => [
      toLocalDate(instant, zone),
      toLocalTime(instant, zone),
    ];

    fc.assert(
      fc.property(instants, timeZones, (instant, timeZone) => {
        const wallClock = getWallClock(instant, timeZone);
        expect(getWallClock(fromLocalDateTime(...wallClock, timeZone), timeZone)).toEqual(
          wallClock,
        );
      }),
    );
  });
});

describe('addDaysInZone', () => {
  it('keeps the wall-clock time across a clock change', () => {
    expect(addDaysInZone('2027-03-22T07:00:00Z', 7, BERLIN)).toBe('2027-03-29T06:00:00.000Z');
  });

  it('leaves the second occurrence of a repeated time alone when adding no days', () => {
    expect(addDaysInZone('2027-10-31T01:30:00Z', 0, BERLIN)).toBe('2027-10-31T01:30:00.000Z');
  });
});

it('takes the local date just after midnight', () => {
  expect(toLocalDate('2027-02-20T23:30:00Z', BERLIN)).toBe('2027-02-21');
});

it.each([
  [0, '2026-12-28', '2027-01-03'],
  [6, '2027-01-03', '2027-01-09'],
])('with first weekday %i, Sunday 3 January is in %s to %s', (firstWeekday, first, last) => {
  const dates = getWeekDates('2027-01-03', firstWeekday);

  expect([dates[0], dates[6]]).toEqual([first, last]);
});

it.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('spans %s with %i hours', (date, expectedHours) => {
  const { start, end } = getDateRange(date, date, BERLIN);

  expect(getMinutesBetween(start, end)).toBe(expectedHours * 60);
});
