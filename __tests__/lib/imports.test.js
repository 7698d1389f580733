import { getNextKind, getPreviewOutcome, getRowGroup } from '../../src/lib/imports';

it.each([
  [{ invalid_count: 1, new_count: 5 }, 'invalid'],
  [{ invalid_count: 0, new_count: 5 }, 'ready'],
  [{ invalid_count: 0, new_count: 0 }, 'unchanged'],
])('rates the preview %j as %s', (preview, expected) => {
  expect(getPreviewOutcome(preview)).toBe(expected);
});

it('groups a new row with a warning apart from the others', () => {
  expect(getRowGroup({ status: 'new', warnings: ['Short rest'] })).toBe('warned');
});

it('has no kind after shifts', () => {
  expect(['staff', 'shifts'].map(getNextKind)).toEqual(['sites', undefined]);
});
