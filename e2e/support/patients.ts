import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {i18n} from '../../src/i18n';
import {getField, pressButton} from './accounts';

export const CSV_HEADER = 'patientnummer;achternaam;voornaam;geboortedatum';

const english: TFunction = i18n.getFixedT('en');

export async function openPatientsTab(page: Page, t = english) {
  await page.getByRole('tab', {name: t('patients:title')}).click();
}

export async function searchPatients(page: Page, search: string, t = english) {
  await page
    .getByRole('searchbox', {name: t('patients:search.label')})
    .fill(search);
}

/** Matches the rows and menu items whose label starts with `text`. */
export function getRow(page: Page, text: string) {
  return page.getByRole('button', {name: new RegExp(`^${text}`)});
}

export async function openPatient(page: Page, name: string, t = english) {
  await openPatientsTab(page, t);
  await searchPatients(page, name, t);
  await getRow(page, name).click();
}

export async function submitNewPatient(
  page: Page,
  [givenName, familyName, birthDate]: [string, string, string],
  t = english,
) {
  await openPatientsTab(page, t);
  await pressButton(page, t('patients:add.title'));
  await getField(page, t('patients:fields.givenName')).fill(givenName);
  await getField(page, t('patients:fields.familyName')).fill(familyName);
  const [year, month, day] = birthDate.split('-');
  for (const [part, value] of Object.entries({day, month, year})) {
    await getField(
      page,
      `${t('patients:fields.birthDate')}, ${t(`common:fields.${part}`)}`,
    ).fill(value);
  }
  await pressButton(page, t('patients:add.title'));
}

export async function openImport(page: Page, t = english) {
  await openPatientsTab(page, t);
  await pressButton(page, t('patientImport:title'));
}

export async function chooseCsvFile(
  page: Page,
  lines: string[],
  {
    button = english('patientImport:chooseFile'),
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
