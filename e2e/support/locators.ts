import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {i18n} from '../../src/i18n';

export const ENGLISH: TFunction = i18n.getFixedT('en');

export function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

/** Matches the label exactly, and only on the screen that is on top of the stack. */
export function findField(page: Page, label: string) {
  return page.getByRole('textbox', {name: label, exact: true});
}

export function findHeading(page: Page, name: string) {
  return page.getByRole('heading', {name, exact: true});
}

/** Matches the rows and menu items whose label starts with `text`. */
export function findRow(page: Page, text: string) {
  // Playwright removes soft hyphens from accessible names, but not from a RegExp.
  return findButton(page, new RegExp(`^${text.replace(/\u00AD/g, '')}`));
}

export async function pressButton(page: Page, name: string | RegExp) {
  await findButton(page, name).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name}).click();
}

/** Presses the first button whose label contains `name`. */
export async function pressFirstButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name}).first().click();
}

/** Ignores a button of the same name on the screens beneath the current one. */
export async function pressLastButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name}).last().click();
}

/** `isoDate` is YYYY-MM-DD. */
export async function fillDate(
  page: Page,
  label: string,
  isoDate: string,
  t = ENGLISH,
) {
  const [year, month, day] = isoDate.split('-');
  for (const [part, value] of Object.entries({day, month, year})) {
    await findField(page, `${label}, ${t(`common:fields.${part}`)}`).fill(
      value,
    );
  }
}
