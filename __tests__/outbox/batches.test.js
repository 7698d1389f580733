import { takeBatch } from '../../src/outbox/batches';

function createItems(count, payload = {}) {
  return Array.from({ length: count }, (_, index) => ({ id: `${index}`, type: 'scan', payload }));
}

it('takes the first 200 items', () => {
  const items = createItems(500);

  expect(takeBatch(items)).toEqual(items.slice(0, 200));
});

it('stays below 1 MB, counted in UTF-8 bytes', () => {
  const batch = takeBatch(createItems(200, { description: '火'.repeat(10_000) }));

  expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(1_000_000);
});
