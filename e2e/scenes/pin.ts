import {
  enterPin,
  expect,
  failRequests,
  type Scene,
  type SceneContext,
} from '../support';

async function openLock({page, t}: SceneContext) {
  await page.reload();
  await expect(
    page.getByRole('heading', {name: t('pin:lock.title')}),
  ).toBeVisible();
}

export const scenes: Scene[] = [
  {
    name: 'setup',
    persona: null,
    hasHistory: false,
    async navigate({page, t, practice}) {
      const {username, password} = practice.logins.patient;
      await page.locator('[autocomplete="username"]').fill(username);
      await page.locator('[autocomplete="current-password"]').fill(password);
      await page.keyboard.press('Enter');
      await expect(
        page.getByRole('heading', {name: t('pin:setup.chooseTitle')}),
      ).toBeVisible();
    },
  },
  {
    name: 'lock-wrong-pin',
    persona: 'patient',
    hasHistory: false,
    async navigate(context) {
      await openLock(context);
      await enterPin(context.page, '11112');
      await expect(context.page.getByRole('alert')).toBeVisible();
      await enterPin(context.page, '135');
    },
  },
  {
    name: 'forgot',
    persona: 'assistant',
    hasHistory: false,
    async navigate(context) {
      const {page, t} = context;
      await openLock(context);
      await page.getByRole('button', {name: t('pin:forgot.label')}).click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'session-expired',
    persona: 'patient',
    hasHistory: false,
    async navigate({page, t}) {
      await failRequests(page, /^\/(me|refresh)$|\/home$/, {
        status: 401,
        code: 'not_authenticated',
      });
      await page.reload();
      await expect(
        page.getByText(t('pin:signOutReasons.expired')),
      ).toBeVisible();
    },
  },
  {
    name: 'emergency-sheet',
    persona: 'patient',
    hasHistory: false,
    async navigate(context) {
      const {page, t} = context;
      await openLock(context);
      await page.getByRole('button', {name: t('common:emergency')}).click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
];
