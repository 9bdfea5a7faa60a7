import {readFile} from 'node:fs/promises';
import {expect, test} from './support';
import {pressButton} from './support/locators';
import {chooseCsvFile, CSV_HEADER, openImport} from './support/patients';

const NOOR_FILE = [`\ufeff${CSV_HEADER}`, '00123;Çelik;Noor;01-03-1952'];
const OTHER_FILE = {button: 'Choose another file'};

test('a second import of the same file adds nobody', async ({
  openApp,
  createApiClient,
}) => {
  const page = await openApp('admin');
  await openImport(page);
  await chooseCsvFile(page, NOOR_FILE);
  await expect(page.getByText(/Line 2 · 1 March 1952/)).toBeVisible();
  await pressButton(page, 'Import 1 patient');
  await pressButton(page, 'Done');

  await openImport(page);
  await chooseCsvFile(page, NOOR_FILE);

  await expect(page.getByText(/already up to date/)).toBeVisible();
  const api = await createApiClient('admin');
  const {results} = await api.get('/patients', {search: 'celik 1952'});
  expect(results).toMatchObject([
    {patientNumber: '00123', givenName: 'Noor', birthDate: '1952-03-01'},
  ]);
});

test('each problem is explained until the file is right', async ({openApp}) => {
  const page = await openApp('admin');
  await openImport(page);

  await chooseCsvFile(page, [CSV_HEADER, '1;Bos;Zoë;1-3-1952'], {
    encoding: 'latin1',
  });
  await expect(page.getByText('We cannot read this file')).toBeVisible();

  await chooseCsvFile(page, [...NOOR_FILE, '2;Bos;;1-3-1952'], OTHER_FILE);
  await expect(page.getByText(/^First name is empty/)).toBeVisible();
  await expect(page.getByRole('button', {name: /^Import \d/})).toBeHidden();

  await chooseCsvFile(page, [CSV_HEADER, '1;Bos;Zoë;01/03/1952'], OTHER_FILE);
  await page.getByRole('radio', {name: /^Month first/}).click();
  await expect(page.getByText(/Line 2 · 3 January 1952/)).toBeVisible();
  await pressButton(page, 'Import 1 patient');
  await expect(page.getByText('Import complete')).toBeVisible();
});

test('everyone without a code gets a letter after an import', async ({
  openApp,
}) => {
  const page = await openApp('admin');
  await openImport(page);
  await chooseCsvFile(page, [...NOOR_FILE, '00124;Çelik;Nur;01-03-1952']);
  await pressButton(page, 'Import 2 patients');
  await pressButton(page, 'Create letters');

  // The twins, and the demo patient who has no code yet.
  await page.getByRole('checkbox', {name: 'Select everyone (3)'}).click();
  await pressButton(page, 'Create 3 letters');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save PDF');

  const pdf = await readFile(await (await download).path(), 'latin1');
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(3);
  await pressButton(page, 'Create more letters');
  await expect(page.getByText('No patients in this group')).toBeVisible();
});
