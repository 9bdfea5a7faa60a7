import type {Page} from '@playwright/test';
import type {ApiClient} from './ApiClient';
import {pressLastButton} from './locators';

export const MINUTES_PER_DAY = 24 * 60;

interface SlotOptions {
  staffId: string;
  /** From now until the start. */
  minutes: number;
  type?: 'inPerson' | 'video';
}

export function createSlotIn(
  staffApi: ApiClient,
  {staffId, minutes, type = 'inPerson'}: SlotOptions,
) {
  const start = new Date(Date.now() + minutes * 60_000).toISOString();
  return staffApi.post('/slots', {staffId, type, start, durationMin: 10});
}

export async function bookAppointmentIn(
  staffApi: ApiClient,
  {
    patientId,
    reason = 'Painful left knee',
    ...slotOptions
  }: SlotOptions & {patientId: string; reason?: string},
) {
  const slot = await createSlotIn(staffApi, slotOptions);
  return staffApi.post(`/patients/${patientId}/appointments`, {
    slotId: slot.id,
    reason,
  });
}

export async function chooseFirstSlot(page: Page) {
  await page
    .getByRole('radio', {name: /^\d\d:\d\d/})
    .first()
    .click();
  await pressLastButton(page, 'Continue');
}
