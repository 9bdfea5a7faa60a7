import type {ParseKeys} from 'i18next';
import {
  enterPin,
  expect,
  expectTranslation,
  goOffline,
  restartApp,
  type Scene,
  setPermissionStatus,
} from '../support';
import {findInThread, openThread, typeMessage} from '../support/chat';
import {findButton, openTab, pressButton} from '../support/locators';
import {openMoreRows} from '../support/more';
import {openSettingsRow} from '../support/settings';

type Label = ParseKeys<['settings', 'pin']>;

function buildRowScene(
  name: string,
  label: Label,
  expectedHeading: Label,
): Scene {
  return {
    name,
    persona: 'patient',
    hasHistory: false,
    async navigate(context) {
      await openSettingsRow(context, label);
      const {page, t} = context;
      await expect(
        page.getByRole('heading', {name: t(expectedHeading)}),
      ).toBeVisible();
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'patient',
    persona: 'patient',
    hasHistory: false,
    viewportHeight: 1000,
    async navigate({page, t}) {
      await page.getByRole('tab', {name: t('settings:tabs.Settings')}).click();
      await expect(page.getByRole('switch')).toBeVisible();
    },
  },
  {
    name: 'notifications-blocked',
    persona: 'patient',
    hasHistory: false,
    async navigate({page, t}) {
      await setPermissionStatus(page, 'notifications', 'denied');
      await restartApp(page);
      await openTab(page, t('settings:tabs.Settings'));
      const allowButton = findButton(page, t('settings:notifications.allow'));
      await allowButton.scrollIntoViewIfNeeded();
      await expect(allowButton).toBeInViewport();
    },
  },
  buildRowScene(
    'text-size',
    'settings:textSize.label',
    'settings:textSize.label',
  ),
  buildRowScene(
    'language',
    'settings:language.label',
    'settings:language.label',
  ),
  buildRowScene('change-pin', 'pin:change.title', 'pin:change.currentTitle'),
  {
    name: 'pin-changed',
    persona: 'patient',
    hasHistory: false,
    async navigate(context) {
      await openSettingsRow(context, 'pin:change.title');
      for (const key of [
        'change.currentTitle',
        'change.newTitle',
        'setup.repeatTitle',
      ]) {
        await expectTranslation(context, `pin:${key}`);
        await enterPin(context.page);
      }
      await expectTranslation(context, 'pin:change.saved');
    },
  },
  buildRowScene('sign-out', 'settings:signOut.label', 'settings:signOut.title'),
  {
    name: 'sign-out-unsent',
    persona: 'patient',
    async navigate(context) {
      const {page, t} = context;
      await openThread(page, 'Rash on my forearm');
      await expect(findInThread(page, /^Thanks for the photo/)).toBeVisible();
      await goOffline(page);
      await typeMessage(context, 'Can I still swim?');
      await pressButton(page, t('common:actions.send'));
      await pressButton(page, t('common:actions.back'));
      await openSettingsRow(context, 'settings:signOut.label');
      await expect(
        page.getByText(t('settings:signOut.unsentWarning', {count: 1})),
      ).toBeVisible();
    },
  },
  {
    ...buildRowScene(
      'practice',
      'settings:practice.title',
      'settings:practice.openingHours',
    ),
    viewportHeight: 1100,
  },
  {
    name: 'staff',
    persona: 'assistant',
    hasHistory: false,
    async navigate(context) {
      await openMoreRows(
        context.page,
        [context.t('settings:tabs.Settings')],
        context.t,
      );
      await expectTranslation(context, 'settings:groups.display');
    },
  },
  {
    name: 'staff-more',
    persona: 'admin',
    hasHistory: false,
    async navigate({page, t}) {
      await page.getByRole('tab', {name: t('settings:tabs.More')}).click();
      await expect(
        page.getByRole('button', {name: t('settings:signOut.label')}),
      ).toBeVisible();
    },
  },
];
