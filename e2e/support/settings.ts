import {openTab} from './locators';
import type {SceneContext} from './scenes';

/** Opens the Settings tab and the row whose label contains the translation of `key`. */
export async function openSettingsRow({page, t}: SceneContext, key: string) {
  await openTab(page, t('settings:tabs.Settings'));
  await page.getByRole('button', {name: t(key)}).click();
}
