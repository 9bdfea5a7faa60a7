import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import type {ApiClient} from './ApiClient';
import type {SceneContext} from './scenes';

export function findButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true});
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name}).click();
}

/** Opens the card whose label contains `text`. */
export async function openCard(page: Page, text: string) {
  await page.getByRole('button', {name: text}).first().click();
}

export async function pressButton({page, t}: SceneContext, key: string) {
  await openCard(page, t(key));
}

export async function expectText({page, t}: SceneContext, key: string) {
  await expect(page.getByText(t(key), {exact: true}).last()).toBeVisible();
}

export function createMedication(
  gpApi: ApiClient,
  patientId: string,
  fields: object = {},
) {
  return gpApi.post(`/patients/${patientId}/medications`, {
    clientId: randomUUID(),
    name: 'Metformin 500 mg',
    dose: '1 tablet twice a day',
    repeatable: true,
    ...fields,
  });
}

export function createEntry(
  staffApi: ApiClient,
  patientId: string,
  {
    kind = 'episode',
    shouldPublish = false,
    ...content
  }: Record<string, unknown>,
) {
  return staffApi.post(`/patients/${patientId}/record-entries`, {
    clientId: randomUUID(),
    kind,
    shouldPublish,
    content: {date: '2024-05-06', ...content},
  });
}

export function submitRepeat(
  patientApi: ApiClient,
  patientId: string,
  ...medications: {id: string}[]
) {
  return patientApi.post(`/patients/${patientId}/repeat-requests`, {
    clientId: randomUUID(),
    medicationIds: medications.map(medication => medication.id),
  });
}
