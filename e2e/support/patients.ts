import type {Page} from '@playwright/test';
import {ENGLISH, fillDate, findField, findRow, pressButton} from './locators';

export const CSV_HEADER = 'patientnummer;achternaam;voornaam;geboortedatum';

export async function openPatientsTab(page: Page, t = ENGLISH) {
  await page.getByRole('tab', {name: t('patients:title')}).click();
}

export async function searchPatients(page: Page, search: string, t = ENGLISH) {
  await page
    .getByRole('searchbox', {name: t('patients:search.label')})
    .fill(search);
}

export async function openPatient(page: Page, name: string, t = ENGLISH) {
  await openPatientsTab(page, t);
  await searchPatients(page, name, t);
  await findRow(page, name).click();
}

export async function submitNewPatient(
  page: Page,
  [givenName, familyName, birthDate]: [string, string, string],
  t = ENGLISH,
) {
  await openPatientsTab(page, t);
  await pressButton(page, t('patients:add.title'));
  await findField(page, t('patients:fields.givenName')).fill(givenName);
  await findField(page, t('patients:fields.familyName')).fill(familyName);
  await fillDate(page, t('patients:fields.birthDate'), birthDate, t);
  await pressButton(page, t('patients:add.title'));
}

export async function openImport(page: Page, t = ENGLISH) {
  await openPatientsTab(page, t);
  await pressButton(page, t('patientImport:title'));
}

export async function chooseCsvFile(
  page: Page,
  lines: string[],
  {
    button = ENGLISH('patientImport:chooseFile'),
    encoding = 'utf8' as BufferEncoding,
  } = {},
) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, button);
  await (
    await chooser
  ).setFiles({
    name: 'patienten.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), encoding),
  });
}
