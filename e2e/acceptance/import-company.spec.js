import { createEmail, expect, getButton, test } from '../support';
import { chooseFile } from '../support/imports';

const SOLVER_TIMEOUT_MS = 20_000;

test('an admin imports a company from files, fills its week and publishes it', async ({
  company,
  openPhone,
  setTime,
}) => {
  await setTime('2027-02-15T05:00+01:00');
  const phone = await openPhone(company.admin);
  const { page } = phone;

  async function importFile(lines, confirmLabel) {
    await chooseFile(phone, 'export.csv', lines);
    await getButton(page, confirmLabel).click();
  }

  await getButton(page, /Import from a spreadsheet/).click();
  await getButton(page, /Guards, supervisors/).click();
  await importFile(
    [
      '\ufeffPersonalliste 2027',
      '',
      'Name;E-Mail;Rolle',
      `"Müller; Jörg";${createEmail('joerg')};Wachkraft`,
      `Ana Peña;${createEmail('ana')};`,
    ],
    'Import 2 people',
  );
  await getButton(page, 'Next: Sites and clients').click();
  await importFile(
    [
      'Objekt;Kunde;E-Mail des Kunden;Adresse;Breitengrad;Längengrad',
      'Depot Süd;Acme;office@example.com;Kai 1, Hamburg;53,5352;9,9712',
    ],
    'Import 1 site',
  );
  await getButton(page, 'Next: Checkpoints').click();
  await importFile(['Centro,Punto de control', 'Depot Süd,Puerta'], 'Import 1 checkpoint');
  await getButton(page, 'Next: Shifts').click();
  await importFile(
    [
      'SITE,DATE,START,END,GUARD',
      'Depot Süd,16/02/2027,6:00 AM,2:00 PM,Ana Peña',
      'Depot Süd,16/02/2027,22:00,06:00,',
      'Depot Süd,18/02/2027,06:00,14:00,',
    ],
    'Import 3 shifts',
  );

  await getButton(page, 'Open the schedule').click();
  await getButton(page, 'Fill open shifts').click();
  await getButton(page, 'Accept').click({ timeout: SOLVER_TIMEOUT_MS });
  await getButton(page, 'Publish 3 drafts').click();
  await getButton(page, /^Publish$/).click();

  await expect(page.getByText('3 shifts published')).toBeVisible();
  expect(await company.api.list('/shifts')).toEqual(
    Array(3).fill(expect.objectContaining({ status: 'published', guard_id: expect.any(String) })),
  );
});
