import { createI18n } from '../../src/i18n';
import { createFormatters } from '../../src/lib/formatters';

const CURRENT_TIME = Date.parse('2027-01-11T23:30:00Z');

function createBerlinFormatters(language = 'en') {
  const clock = { getTime: () => CURRENT_TIME };
  return createFormatters({
    t: createI18n(language).t,
    language,
    timeZone: 'Europe/Berlin',
    clock,
  });
}

it("shows times in the company's zone", () => {
  const { formatTimeRange } = createBerlinFormatters();

  expect(formatTimeRange('2027-01-11T21:00:00Z', '2027-01-12T05:00:00Z')).toBe('22:00 – 06:00');
});

it.each([
  ['en', 'Monday 11 January'],
  ['de', 'Montag, 11. Januar'],
  ['es', 'lunes, 11 de enero'],
])('writes a long date in %s', (language, expectedText) => {
  expect(createBerlinFormatters(language).formatDate('2027-01-11', 'long')).toBe(expectedText);
});

it.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-15', 'Fri 15 Jan'],
  ['2026-12-24', 'Thu 24 Dec 2026'],
])('names %s relative to the local date', (date, expectedText) => {
  expect(createBerlinFormatters().formatRelativeDate(date)).toBe(expectedText);
});

it.each([
  ['2027-01-25', '2027-01-29', '25 – 29 January'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['2027-01-13', '2027-01-13', 'Wednesday 13 January'],
])('writes the range from %s to %s', (firstDate, lastDate, expectedText) => {
  expect(createBerlinFormatters().formatDateRange(firstDate, lastDate)).toBe(expectedText);
});

it.each([
  [49.9, '49 min'],
  [480, '8 h'],
  [450, '7 h 30 min'],
])('writes a duration of %d minutes', (minutes, expectedText) => {
  expect(createBerlinFormatters().formatDuration(minutes)).toBe(expectedText);
});

it.each([
  [-60, 'just now'],
  [12, '12 s ago'],
  [250, '4 min ago'],
  [90_000, '1 day ago'],
])('writes an age of %i seconds', (seconds, expectedText) => {
  expect(createBerlinFormatters().formatAge(CURRENT_TIME - seconds * 1000)).toBe(expectedText);
});
