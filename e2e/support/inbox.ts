import {expect, type Page} from '@playwright/test';

export function findInboxRow(page: Page, text: string) {
  return page.getByRole('button', {name: new RegExp(`, .*${text}`)});
}

/** With large text a thread's toolbar starts collapsed behind the button named `label`. */
export async function expandToolbar(page: Page, label: string) {
  const toggle = page.getByRole('button', {name: label, exact: true});
  if (await toggle.isVisible()) {
    await toggle.click();
  }
}

export async function openInboxThread(page: Page, subject: string) {
  await findInboxRow(page, subject).click();
  await expect(page.getByRole('log')).toBeVisible();
}
