import {randomUUID} from 'node:crypto';
import type {ApiClient} from './ApiClient';
import {pressFirstButton} from './locators';
import type {SceneContext} from './scenes';

export async function pressButtonByKey({page, t}: SceneContext, key: string) {
  await pressFirstButton(page, t(key));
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
