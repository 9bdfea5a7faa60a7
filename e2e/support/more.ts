import type {Page} from '@playwright/test';
import {ENGLISH, findRow, openTab} from './locators';

/** Opens the staff's More tab, then each row of `rowNames` in turn. */
export async function openMoreRows(
  page: Page,
  rowNames: string[],
  t = ENGLISH,
) {
  await openTab(page, t('settings:tabs.More'));
  for (const rowName of rowNames) {
    await findRow(page, rowName).click();
  }
}
