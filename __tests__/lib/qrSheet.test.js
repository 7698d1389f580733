import { buildQrSheetHtml } from '../../src/lib/qrSheet';

function buildSheet(checkpoints) {
  return buildQrSheetHtml({ siteName: 'Harbour Park', companyName: 'Nordwacht', checkpoints });
}

it('draws a different code for each checkpoint', () => {
  const html = buildSheet([
    { name: 'Main gate', qr_code: 'a'.repeat(32) },
    { name: 'Fuel store', qr_code: 'b'.repeat(32) },
  ]);

  expect(new Set(html.match(/<svg.*<\/svg>/g)).size).toBe(2);
});

it('prints markup in a name literally', () => {
  const html = buildSheet([{ name: 'Gate <b>north & "east"', qr_code: 'code' }]);

  expect(html).toContain('Gate &lt;b&gt;north &amp; &quot;east&quot;');
});

it('does not print the value of a code, which could be typed into a generator', () => {
  expect(buildSheet([{ name: 'Main gate', qr_code: 'secret-value' }])).not.toContain('secret');
});
