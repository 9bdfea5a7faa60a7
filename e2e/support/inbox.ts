import {expect, type Page} from '@playwright/test';

export function findInboxRow(page: Page, text: string) {
  return page.getByRole('button', {name: new RegExp(`, .*${text}`)});
}

export async function openInboxThread(page: Page, subject: string) {
  await findInboxRow(page, subject).click();
  await expect(page.getByRole('log')).toBeVisible();
}
