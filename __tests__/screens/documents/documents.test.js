import { screen } from '@testing-library/react-native';

import { pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { anonymousApi, createCompany } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

const PDF_CONTENT = '%PDF-1.7';

async function uploadDocument(content) {
  const company = await createCompany();
  const params = { clientId: (await company.addClient()).id };
  const { simulator } = await renderApp({ account: company.admin, route: 'Documents', params });
  simulator.setNextDocument({
    name: '契約.pdf',
    mimeType: 'application/pdf',
    base64: btoa(content),
  });
  await pressControl('Upload document');
  await pressControl('Upload');
  return simulator;
}

it('opens an uploaded document at a URL that needs no token', async () => {
  const simulator = await uploadDocument(PDF_CONTENT);

  await pressControl(/^契約/);

  const url = await waitUntil(() => simulator.getState().openedUrls[0]);
  expect(await anonymousApi.get(url)).toBe(PDF_CONTENT);
});

it("shows the server's reason for refusing a file", async () => {
  await uploadDocument('<html>');

  expect(await screen.findByText('Choose a PDF, Word, Excel, JPEG or PNG file.')).toBeOnTheScreen();
});
