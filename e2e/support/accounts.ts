import {createHmac} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {Credentials} from '../../dev/preview/demoLogin';
import {i18n} from '../../src/i18n';
import type {ApiClient} from './ApiClient';
import {enterPin} from './app';
import type {Practice} from './practice';

export const NEW_PASSWORD = 'linden tree in june';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const TOTP_STEP_MS = 30_000;
const english: TFunction = i18n.getFixedT('en');

/** Staff have no `birthDate`. */
export interface Activation {
  practiceCode: string;
  birthDate?: string;
  code: string;
}

/** Matches the label exactly, and only on the screen that is on top of the stack. */
export function getField(page: Page, label: string) {
  return page.getByRole('textbox', {name: label, exact: true});
}

export async function pressButton(page: Page, name: string) {
  await page.getByRole('button', {name, exact: true}).click();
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
  t = english,
) {
  await getField(page, t('auth:username')).fill(username);
  await getField(page, t('auth:password')).fill(password);
  await pressButton(page, t('auth:signIn'));
}

/** Starts on the sign-in screen. */
export async function submitActivation(
  page: Page,
  {practiceCode, birthDate, code}: Activation,
  t = english,
) {
  await pressButton(page, t('auth:haveCode'));
  await getField(page, t('auth:practiceCode')).fill(practiceCode);
  if (birthDate) {
    const [year, month, day] = birthDate.split('-');
    for (const [part, value] of Object.entries({day, month, year})) {
      await getField(
        page,
        `${t('auth:activation.birthDate')}, ${t(`common:fields.${part}`)}`,
      ).fill(value);
    }
  } else {
    await page
      .getByRole('tab', {name: t('auth:activation.audiences.staff')})
      .click();
  }
  await getField(page, t('auth:activationCode')).fill(code);
  await pressButton(page, t('common:actions.continue'));
}

export async function submitNewPassword(
  page: Page,
  password = NEW_PASSWORD,
  t = english,
) {
  await getField(page, t('auth:newPassword.label')).fill(password);
  await getField(page, t('auth:newPassword.repeat')).fill(password);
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

/** Plays the authenticator app (RFC 6238). The server accepts a `stepOffset` of -1 to 1. */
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
