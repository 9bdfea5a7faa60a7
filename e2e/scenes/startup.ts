import {expect, type Scene} from '../support';

/** Leaves every read of the keychain stand-in pending. Runs in the page. */
function holdKeychainReads() {
  const {getItem} = Storage.prototype;
  Object.assign(Storage.prototype, {
    getItem(this: Storage, key: string) {
      return key.startsWith('secure:')
        ? new Promise(() => {})
        : getItem.call(this, key);
    },
  });
}

export const scenes: Scene[] = [
  {
    name: 'launch',
    persona: null,
    hasHistory: false,
    async navigate({page}) {
      await page.addInitScript(holdKeychainReads);
      await page.reload();
      await expect(page.locator('#root svg')).toBeVisible();
      await expect(page.getByRole('button')).toHaveCount(0);
    },
  },
];
