import {expect, type Page} from '@playwright/test';
import {
  type Credentials,
  DEMO_PIN,
  PENDING_LOGIN_KEY,
} from '../../dev/preview/demoLogin';
import type {PermissionName, PermissionStatus} from '../../src/types/adapters';

export const VIEWPORTS = {
  phone: {width: 390, height: 844},
  narrow: {width: 320, height: 640},
  tablet: {width: 1180, height: 820},
};

const LAUNCH_TIMEOUT_MS = 60_000;

/** Loads the app in a blank page. With a login, it resolves once the app is signed in and unlocked. */
export async function launchApp(
  page: Page,
  login: Credentials | null,
  fontScale = 1,
) {
  if (login) {
    await page.addInitScript(
      ([key, value]) => {
        // Only the first load signs in. A reload keeps the storage, like a restart of the app.
        if (sessionStorage.getItem('e2e.isInstalled') === null) {
          sessionStorage.setItem('e2e.isInstalled', 'true');
          sessionStorage.setItem(key, value);
        }
      },
      [PENDING_LOGIN_KEY, JSON.stringify(login)],
    );
  }
  const pageError = new Promise((_resolve, reject) =>
    page.once('pageerror', reject),
  );
  await Promise.race([
    loadApp(page, fontScale, login ? 'tab' : 'textbox'),
    pageError,
  ]);
}

async function loadApp(
  page: Page,
  fontScale: number,
  firstScreenRole: 'tab' | 'textbox',
) {
  await page.goto(`/preview/app.html?fontScale=${fontScale}`);
  await expect(page.getByRole(firstScreenRole).first()).toBeVisible({
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

/** Makes the permissions stand-in answer `status` for `name`. */
export async function setPermissionStatus(
  page: Page,
  name: PermissionName,
  status: PermissionStatus,
) {
  await page.evaluate(
    ([key, value]) => sessionStorage.setItem(key, value),
    [`permission:${name}`, status],
  );
}

export async function enterPin(page: Page, pin = DEMO_PIN) {
  for (const digit of pin) {
    await page.getByRole('button', {name: digit, exact: true}).click();
  }
}

/** Restarts the app on the same device and unlocks it. */
export async function restartApp(page: Page) {
  await page.reload();
  await enterPin(page);
}
