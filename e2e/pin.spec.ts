import type {Page} from '@playwright/test';
import {enterPin, expect, test} from './support';
import {findHeading} from './support/locators';

const WRONG_PIN = '11112';

async function setVisibility(page: Page, value: DocumentVisibilityState) {
  await page.evaluate(visibilityState => {
    Object.defineProperty(document, 'visibilityState', {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

test('5 wrong PINs sign the patient out, also across a restart', async ({
  openApp,
}) => {
  const page = await openApp('patient');
  await page.reload();
  for (const remainingText of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin(page, WRONG_PIN);
    await expect(page.getByRole('alert')).toContainText(
      `${remainingText} left`,
    );
  }
  await page.reload();
  const logout = page.waitForResponse('/logout');
  await enterPin(page, WRONG_PIN);

  await expect(findHeading(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('The PIN was wrong 5 times')).toBeVisible();
  expect((await logout).status()).toBe(204);
  await page.reload();
  await expect(findHeading(page, 'Sign in')).toBeVisible();
});

test('2 minutes in the background lock the app, and the PIN returns to the same screen', async ({
  openApp,
}) => {
  const page = await openApp('patient');
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Practice details'}).click();

  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + 121_000);
  await setVisibility(page, 'visible');

  await expect(findHeading(page, 'Enter your PIN')).toBeVisible();
  await expect(findHeading(page, 'Opening hours')).toHaveCount(0);
  await enterPin(page);
  await expect(findHeading(page, 'Opening hours')).toBeVisible();
});

test('an ended session leads to sign-in and then the same PIN', async ({
  openApp,
  practice,
  request,
}) => {
  let accessToken = '';
  const page = await openApp('patient', {
    beforeLaunch: async blankPage =>
      blankPage.on('response', async response => {
        if (response.url().endsWith('/login')) {
          accessToken = (await response.json()).access;
        }
      }),
  });

  await request.post('/logout', {
    headers: {Authorization: `Bearer ${accessToken}`},
  });

  await expect(page.getByText('Your session has ended')).toBeVisible();
  const {username, password} = practice.logins.patient;
  await page.getByLabel('Username', {exact: true}).fill(username);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
  await expect(findHeading(page, 'Enter your PIN')).toBeVisible();
  await enterPin(page);
  await expect(page.getByRole('tab', {name: 'Settings'})).toBeVisible();
});

test('every key and action is reachable at 320 × 568 with 200% text', async ({
  openApp,
}) => {
  const page = await openApp('patient', {
    viewport: {width: 320, height: 568},
    fontScale: 2,
  });
  await page.reload();
  for (const name of [...'1234567890', 'Delete last digit']) {
    await expect(page.getByRole('button', {name, exact: true})).toBeInViewport({
      ratio: 1,
    });
  }
  await page.getByRole('button', {name: 'Emergency?'}).click();
  await expect(page.getByRole('button', {name: 'Call 1 1 2'})).toBeInViewport({
    ratio: 1,
  });
  await page.getByRole('button', {name: 'Close', exact: true}).click();
  await page.getByRole('button', {name: 'Forgot PIN'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByText('Sign in to choose a new PIN.')).toBeVisible();
});
