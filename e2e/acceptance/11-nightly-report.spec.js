import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { expect, test } from '../support';
import { addGuardShift, pressButton } from '../support/guard';
import { ROOT_DIRECTORY } from '../support/paths';
import { addClientUser, connectGuard } from '../support/patrol';

const PRINT_PDF_TEXT = `
import io, sys, pypdf
for page in pypdf.PdfReader(io.BytesIO(sys.stdin.buffer.read())).pages:
    print(page.extract_text())
`;

function extractPdfText(pdf) {
  const python = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
  const options = { input: pdf, stdio: 'pipe' };
  const text = execFileSync(python, ['-X', 'utf8', '-c', PRINT_PDF_TEXT], options);
  return text.toString().replace(/\s+/g, ' ');
}

test("11. The client opens a PDF that lists yesterday's scans", async ({
  company,
  server,
  openPhone,
  setTime,
  request,
}) => {
  await setTime('2026-06-08T21:30:00+02:00');
  const { guard, site, shift, checkpoints } = await addGuardShift(company, server);
  const clientUser = await addClientUser(company, site);
  const { walkTour } = await connectGuard(server, guard);
  await walkTour(shift, checkpoints);
  await setTime('2026-06-09T02:00:00+02:00');

  await server.runJobs();

  expect(await server.listPushes(clientUser.id)).toMatchObject([{ type: 'report_ready' }]);
  const { page, simulator } = await openPhone(clientUser);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await pressButton(page, /^Harbour Logistics Park.*1 tour/);
  await expect.poll(async () => (await simulator.getState()).openedUrls).toHaveLength(1);
  const response = await request.get((await simulator.getState()).openedUrls[0]);
  const text = extractPdfText(await response.body());
  for (const { name } of checkpoints) {
    expect(text).toContain(`21:30 ${name} Scanned`);
  }
});
