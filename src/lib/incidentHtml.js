import { escapeHtml } from './html';

const buildStyleSheet = (colors) => `
  @page { margin: 10mm; }
  body {
    margin: 6mm; color: ${colors.text}; overflow-wrap: anywhere;
    font: 11pt/1.45 -apple-system, Roboto, Helvetica, sans-serif;
  }
  header { padding-bottom: 4mm; border-bottom: 2px solid ${colors.primary}; }
  h1 { margin: 0; color: ${colors.primary}; font-size: 22pt; }
  table { width: 100%; margin: 4mm 0; border-collapse: collapse; }
  th, td { padding: 2mm 0; border-bottom: 1px solid ${colors.border}; text-align: left; }
  th { width: 32%; color: ${colors.muted}; font-weight: normal; }
  p { white-space: pre-wrap; }
  img { max-width: 48%; max-height: 100mm; margin: 0 1% 3mm 0; page-break-inside: avoid; }`;

/**
 * Returns a printable page. Facts without a value are left out.
 *
 * @param {{ companyName: string, title: string, facts: { label: string, value?: string }[],
 *   description: string, photoDataUris: string[], colors: object }} content
 */
export function buildIncidentHtml({
  companyName,
  title,
  facts,
  description,
  photoDataUris,
  colors,
}) {
  const rows = facts
    .filter(({ value }) => value)
    .map(
      ({ label, value }) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
    );
  const images = photoDataUris.map((uri) => `<img src="${escapeHtml(uri)}" alt="">`);
  return `<!DOCTYPE html>
    <html>
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(title)}</title>
        <style>${buildStyleSheet(colors)}</style>
      </head>
      <body>
        <header>${escapeHtml(companyName)}<h1>${escapeHtml(title)}</h1></header>
        <table>${rows.join('')}</table>
        <p>${escapeHtml(description)}</p>
        ${images.join('')}
      </body>
    </html>`;
}

/** The iOS print service loads no local or authorized image, so photos are inlined. */
export function toJpegDataUri(buffer) {
  const characters = Array.from(new Uint8Array(buffer), (byte) => String.fromCharCode(byte));
  return `data:image/jpeg;base64,${btoa(characters.join(''))}`;
}
