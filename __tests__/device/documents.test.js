import './mocks';

import { getDocumentAsync } from 'expo-document-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents, printing, sharing } from '../../src/device/documents';

it('returns null when the user picks no document', async () => {
  expect(await documents.pickDocument(['application/pdf'])).toBeNull();
});

it('gives a document of unknown type a MIME type, which an upload needs', async () => {
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/a', name: 'a' }] });

  expect((await documents.pickDocument([])).mimeType).toBe('application/octet-stream');
});

it('treats a closed print dialog as no failure', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printing.printHtml('<p></p>')).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  printAsync.mockRejectedValueOnce(new Error('Printing job failed'));

  await expect(printing.printHtml('<p></p>')).rejects.toThrow('Printing job failed');
});

it('shares a created PDF under its name and MIME type', async () => {
  const uri = await printing.createPdf('<p></p>');

  await sharing.shareFile({ uri, name: 'Codes.pdf', mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/downloads/Codes.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Codes.pdf',
  });
});
