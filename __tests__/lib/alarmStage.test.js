import { getAlarmStage } from '../../src/lib/alarmStage';

it.each([
  [{ state: 'pending' }, undefined, 'unsent'],
  [{ state: 'rejected' }, undefined, 'failed'],
  [{ state: 'applied' }, undefined, 'sent'],
  [undefined, { status: 'open' }, 'sent'],
  [{ state: 'applied' }, { status: 'acknowledged' }, 'acknowledged'],
  [undefined, { status: 'closed' }, 'closed'],
])('reads item=%j with alarm=%j as %s', (item, alarm, expectedStage) => {
  expect(getAlarmStage(item, alarm)).toBe(expectedStage);
});
