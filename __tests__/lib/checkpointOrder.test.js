import { hasAdjacentRepeat, moveItem } from '../../src/lib/checkpointOrder';

it.each([
  { fromIndex: 0, toIndex: 2, expectedOrder: 'BCAD' },
  { fromIndex: 3, toIndex: 0, expectedOrder: 'DABC' },
  { fromIndex: 1, toIndex: 1, expectedOrder: 'ABCD' },
])('moves index $fromIndex to $toIndex', ({ fromIndex, toIndex, expectedOrder }) => {
  expect(moveItem([...'ABCD'], fromIndex, toIndex).join('')).toBe(expectedOrder);
});

it('allows a checkpoint to come again later', () => {
  expect(hasAdjacentRepeat([...'ABCA'])).toBe(false);
});

it('finds a checkpoint that comes twice in a row', () => {
  expect(hasAdjacentRepeat([...'ABBC'])).toBe(true);
});
