import {expect} from '@playwright/test';
import type {SceneContext} from './scenes';

/** Asserts that a visible element contains `text`. */
export async function expectText({page}: SceneContext, text: string) {
  await expect(
    page.getByText(text).filter({visible: true}).last(),
  ).toBeVisible();
}

/** Asserts that the whole text of a visible element is the translation of `key`. */
export async function expectTranslation({page, t}: SceneContext, key: string) {
  await expect(
    page.getByText(t(key), {exact: true}).filter({visible: true}).last(),
  ).toBeVisible();
}
