import {createHmac} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import type {Credentials} from '../../dev/preview/demoLogin';
import type {ApiClient} from './ApiClient';
import {enterPin} from './app';
import {ENGLISH, fillDate, findField, pressButton} from './locators';
import type {Practice} from './practice';

export const NEW_PASSWORD = 'linden tree in june';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const TOTP_STEP_MS = 30_000;

/** Staff have no `birthDate`. */
export interface Activation {
  practiceCode: string;
  birthDate?: string;
  code: string;
}

/** Creates a patient as the admin does, and returns what their letter would hold. */
export async function invitePatient(
  adminApi: ApiClient,
  {practiceCode}: Practice,
): Promise<Activation> {
  const birthDate = '1951-04-09';
  const {id} = await adminApi.post('/patients', {
    givenName: 'Truus',
    familyName: 'van Loon',
    birthDate,
  });
  const {code} = await adminApi.post(`/patients/${id}/activation-code`);
  return {practiceCode, birthDate, code};
}

export async function submitCredentials(
  page: Page,
  {username, password}: Credentials,
  t = ENGLISH,
) {
  await findField(page, t('auth:username')).fill(username);
  await findField(page, t('auth:password')).fill(password);
  await pressButton(page, t('auth:signIn'));
}

/** Starts on the sign-in screen. */
export async function submitActivation(
  page: Page,
  {practiceCode, birthDate, code}: Activation,
  t = ENGLISH,
) {
  await pressButton(page, t('auth:haveCode'));
  await findField(page, t('auth:practiceCode')).fill(practiceCode);
  if (birthDate) {
    await fillDate(page, t('auth:activation.birthDate'), birthDate, t);
  } else {
    await page
      .getByRole('tab', {name: t('auth:activation.audiences.staff')})
      .click();
  }
  await findField(page, t('auth:activationCode')).fill(code);
  await pressButton(page, t('common:actions.continue'));
}

export async function submitNewPassword(
  page: Page,
  password = NEW_PASSWORD,
  t = ENGLISH,
) {
  await findField(page, t('auth:newPassword.label')).fill(password);
  await findField(page, t('auth:newPassword.repeat')).fill(password);
  await pressButton(page, t('auth:newPassword.save'));
}

export async function choosePin(page: Page) {
  for (const name of ['Choose a PIN', 'Repeat your PIN']) {
    await expect(page.getByRole('heading', {name})).toBeVisible();
    await enterPin(page);
  }
}

/** Reads a code from its spoken label, such as "Activation code, A C D E, F H J K". */
export async function readCode(page: Page, label: string) {
  const panel = page.getByRole('group', {
    name: new RegExp(`^${label}, \\w \\w`),
  });
  const spokenLabel = await panel.getAttribute('aria-label');
  return spokenLabel!.slice(label.length).replace(/\W/g, '');
}

/** Computes an authenticator app's code (RFC 6238). The server accepts a `stepOffset` of -1 to 1. */
export function generateTotpCode(secret: string, stepOffset = 0) {
  const bits = [...secret]
    .map(character =>
      BASE32_ALPHABET.indexOf(character).toString(2).padStart(5, '0'),
    )
    .join('');
  const key = Buffer.from(bits.match(/.{8}/g)!.map(byte => parseInt(byte, 2)));
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(
    BigInt(Math.floor(Date.now() / TOTP_STEP_MS) + stepOffset),
  );
  const digest = createHmac('sha1', key).update(counter).digest();
  const truncated = digest.readUInt32BE(digest[19] % 16) % 2 ** 31;
  return String(truncated % 1_000_000).padStart(6, '0');
}
