import { captureScreen, createEmail, expect, getButton, openFromMore, test } from '../support';
import { chooseFile } from '../support/imports';

const ANOTHER_FILE = 'Choose another file';

async function openImport(page) {
  await openFromMore(page, 'Import and export');
}

test('a staff import', async ({ openPhone, company }) => {
  const phone = await openPhone(company.admin);
  const { page } = phone;
  await openImport(page);
  await captureScreen(page, 'imports/kinds');

  await getButton(page, /Guards, supervisors/).click();
  await captureScreen(page, 'imports/staff', { isMainScreen: true });

  await chooseFile(phone, 'Sites.csv', ['Site;Address']);
  await expect(page.getByText(/These columns are missing/)).toBeVisible();
  await captureScreen(page, 'imports/refused');

  const lines = [
    'Name;E-mail;Role;Shoe size',
    `Jörg Müller;${createEmail('joerg')};Guard;44`,
    `Amara Okafor;${createEmail('amara')};Supervisor;39`,
    `Helena Brandt;${company.admin.email};Admin;38`,
  ];
  const invalidLines = ['Luis Ortega;luis.example.com;Guard', `;${createEmail('mei')};Driver`];
  await chooseFile(phone, 'Staff 2027.csv', [...lines, ...invalidLines], ANOTHER_FILE);
  await expect(page.getByText('2 rows need fixing')).toBeVisible();
  await captureScreen(page, 'imports/problems', { isMainScreen: true });

  await chooseFile(phone, 'Staff 2027.csv', lines, ANOTHER_FILE);
  await page.getByRole('switch', { name: 'Send invitations now' }).click();
  await captureScreen(page, 'imports/ready');

  await getButton(page, 'Import 2 people').click();
  await expect(page.getByText('2 people imported')).toBeVisible();
  await captureScreen(page, 'imports/result');
});

test('a shift import with ambiguous dates', async ({ openPhone, company }) => {
  const { site } = await company.addSite();
  await company.addUser('guard', 'Jonas Weber');
  const phone = await openPhone(company.admin);
  const { page, simulator } = phone;
  await openImport(page);
  await getButton(page, /Your schedule/).click();

  await simulator.setOnline(false);
  await chooseFile(phone, 'February.csv', [
    'Site,Date,Start,End,Guard',
    `${site.name},08/02/2027,22:00,06:00,Jonas Weber`,
    `${site.name},09/02/2027,14:00,22:00,Jonas Weber`,
  ]);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'imports/offline');

  await simulator.setOnline(true);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('2 rows need fixing')).toBeVisible();
  await captureScreen(page, 'imports/ambiguous-dates');

  await page.getByRole('radio', { name: '1 February' }).click();
  await expect(page.getByText('New, with a warning')).toBeVisible();
  await captureScreen(page, 'imports/warnings');
});
