import { countLeaveDays, getLeaveSection, sortLeaveRequests } from '../../src/lib/leave';

const TODAY = '2027-07-09';

const createRequest = (status, date) => ({
  status,
  from_date: date,
  to_date: date,
  created_at: `${date}T08:00:00Z`,
});

it('counts both ends of leave across a clock change', () => {
  expect(countLeaveDays({ from_date: '2027-03-27', to_date: '2027-03-29' })).toBe(3);
});

it.each([
  ['pending', '2027-07-01', 'pending'],
  ['approved', TODAY, 'upcoming'],
  ['approved', '2027-07-08', 'history'],
  ['rejected', '2027-08-01', 'history'],
])('files %s leave that ends on %s under %s', (status, date, expectedSection) => {
  expect(getLeaveSection(createRequest(status, date), TODAY)).toBe(expectedSection);
});

it('sorts pending requests first, then upcoming leave by date, then the history', () => {
  const expected = [
    createRequest('pending', '2027-12-01'),
    createRequest('approved', '2027-08-01'),
    createRequest('approved', '2027-09-01'),
    createRequest('withdrawn', '2027-06-01'),
    createRequest('approved', '2027-05-01'),
  ];

  expect(sortLeaveRequests([...expected].reverse(), TODAY)).toEqual(expected);
});
