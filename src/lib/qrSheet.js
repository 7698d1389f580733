import { create as createQrCode } from 'qrcode';

import { escapeHtml } from './html';

/** The highest level, because a label outdoors gets scratched and dirty. */
export const QR_ERROR_CORRECTION_LEVEL = 'H';
const QUIET_ZONE_MODULES = 4;

const STYLE_SHEET = `
  @page { margin: 12mm; }
  body { margin: 0; font-family: -apple-system, Roboto, Helvetica, sans-serif; }
  figure {
    display: inline-block; box-sizing: border-box; width: 48%; margin: 1%; padding: 4mm;
    border: 1px dashed gray; text-align: center; vertical-align: top;
    overflow-wrap: anywhere; page-break-inside: avoid;
  }
  svg { width: 50mm; height: 50mm; }
  h2 { margin: 0; font-size: 15pt; }
  p { margin: 1mm 0 0; font-size: 10pt; }`;

function buildQrSvg(value) {
  const { size, data } = createQrCode(value, {
    errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
  }).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
  const extent = size + 2 * QUIET_ZONE_MODULES;
  const viewBox = `${-QUIET_ZONE_MODULES} ${-QUIET_ZONE_MODULES} ${extent} ${extent}`;
  return `<svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}

/** Returns a printable page with one label to cut out for each checkpoint. */
export function buildQrSheetHtml({ siteName, companyName, checkpoints }) {
  const labels = checkpoints.map(
    (checkpoint) => `<figure>
      ${buildQrSvg(checkpoint.qr_code)}
      <h2>${escapeHtml(checkpoint.name)}</h2>
      <p>${escapeHtml(siteName)}</p>
      <p>${escapeHtml(companyName)}</p>
    </figure>`,
  );
  return `<!DOCTYPE html>
    <html>
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(siteName)}</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body>${labels.join('')}</body>
    </html>`;
}
