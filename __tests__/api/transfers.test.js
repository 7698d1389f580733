import { downloadFile, uploadFile } from '../../src/api/transfers';
import { withExpiredAccessToken } from '../support/faults';
import { startPhone } from '../support/phone';
import { createCompany } from '../support/server';

const PDF_URI = `data:application/pdf;base64,${btoa('%PDF-1.4\n%%EOF\n')}`;

let company;

beforeEach(async () => {
  company = await createCompany();
});

const startExpiredPhone = () =>
  startPhone({ tokens: withExpiredAccessToken(company.admin.tokens) });

async function uploadDocument(runtime) {
  const fields = { client_id: (await company.addClient()).id, title: 'Contract' };
  const file = { uri: PDF_URI, name: 'contract.pdf', mimeType: 'application/pdf' };
  return uploadFile(runtime, { path: '/documents', file, fields });
}

it('repeats an upload after renewing an expired token', async () => {
  const { runtime } = await startExpiredPhone();

  expect(await uploadDocument(runtime)).toMatchObject({ title: 'Contract' });
});

it('repeats a download after renewing an expired token', async () => {
  const uploader = await startPhone({ tokens: company.admin.tokens });
  const { file_path: path } = await uploadDocument(uploader.runtime);
  const { runtime } = await startExpiredPhone();

  const uri = await downloadFile(runtime, { path, fileName: 'contract.pdf' });

  expect(uri).toContain(PDF_URI.split(',')[1]);
});

it("rejects a refused download with the server's error", async () => {
  const { runtime } = await startPhone({ tokens: company.admin.tokens });

  const download = downloadFile(runtime, { path: '/missing', fileName: 'missing.pdf' });

  await expect(download).rejects.toMatchObject({ status: 404, code: 'not_found' });
});
