import { getDocumentAsync } from 'expo-document-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { ensureFileName } from './files';

const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

async function pickDocument(mimeTypes) {
  const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
  if (canceled) return null;
  const [{ uri, name, size, mimeType }] = assets;
  return { uri, name, size, mimeType: mimeType ?? 'application/octet-stream' };
}

async function printHtml(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the user closes the print dialog.
    if (error.code !== PRINT_CANCELLED_CODE) throw error;
  }
}

/** The recipient sees the name that the file has on disk, which for a generated PDF is a UUID. */
async function shareFile({ uri, name, mimeType }) {
  await shareAsync(await ensureFileName(uri, name), { mimeType, dialogTitle: name });
}

export const documents = { pickDocument };

export const printing = {
  printHtml,
  createPdf: async (html) => (await printToFileAsync({ html })).uri,
};

export const sharing = { shareFile };
