import {
  expect,
  expectTranslation,
  failRequests,
  holdRequests,
  type Scene,
  type SceneContext,
  stubRequests,
} from '../support';
import {
  submitActivation,
  submitCredentials,
  submitNewPassword,
} from '../support/accounts';
import {findField, pressButton} from '../support/locators';
import {openSettingsRow} from '../support/settings';

const ACTIVATION = {
  practiceCode: '01054321',
  birthDate: '1951-04-09',
  code: 'ACDE-FHJK-MNPR',
};
const PENDING_ACCOUNT = {
  username: 't.vanloon',
  displayName: 'Truus van Loon',
  practiceName: 'De Linde',
  isPasswordReset: false,
};

async function signInOtherDevices({createApiClient, practice}: SceneContext) {
  const api = await createApiClient('assistant');
  for (const deviceName of ['iPad', 'Google Pixel 9']) {
    await api.post('/login', {...practice.logins.patient, deviceName});
  }
}

const signedOutScenes: Omit<Scene, 'persona'>[] = [
  {
    name: 'sign-in',
    navigate: ({page, t}) =>
      expect(page.getByText(t('common:tagline'))).toBeVisible(),
  },
  {
    name: 'sign-in-refused',
    async navigate({page, t, practice}) {
      await submitCredentials(
        page,
        {...practice.logins.patient, password: 'incorrect'},
        t,
      );
      await expect(page.getByRole('alert')).toBeVisible();
    },
  },
  {
    name: 'forgot-password',
    async navigate({page, t}) {
      await pressButton(page, t('auth:forgot.title'));
      await expect(page.getByText(t('auth:forgot.askStep'))).toBeVisible();
    },
  },
  {
    name: 'activation',
    async navigate({page, t}) {
      await pressButton(page, t('auth:haveCode'));
      await expect(page.getByText(t('auth:activation.codeHint'))).toBeVisible();
    },
  },
  {
    name: 'activation-discard',
    async navigate(context) {
      const {page, t} = context;
      await pressButton(page, t('auth:haveCode'));
      await page
        .getByRole('tab', {name: t('auth:activation.audiences.staff')})
        .click();
      await findField(page, t('auth:activationCode')).fill(ACTIVATION.code);
      await pressButton(page, t('common:actions.back'));
      await expectTranslation(context, 'common:discard.title');
    },
  },
  {
    name: 'activation-expired',
    arrange: ({page}) =>
      failRequests(page, '/activate', {
        status: 410,
        code: 'activation_code_expired',
      }),
    async navigate({page, t}) {
      await submitActivation(page, ACTIVATION, t);
      await expect(page.getByRole('alert')).toBeVisible();
    },
  },
  {
    name: 'choose-password',
    arrange: ({page}) => stubRequests(page, '/activate', PENDING_ACCOUNT),
    async navigate({page, t}) {
      await submitActivation(page, ACTIVATION, t);
      await expect(page.getByText(t('auth:newPassword.hint'))).toBeVisible();
    },
  },
  {
    name: 'enrolment',
    viewportHeight: 1000,
    async arrange({createApiClient}) {
      const api = await createApiClient('admin');
      await api.patch('/practice', {requiresSecondFactor: true});
    },
    async navigate({page, t, practice}) {
      await submitCredentials(page, practice.logins.gp, t);
      await expect(page.getByLabel(t('auth:enrolment.qrCode'))).toBeVisible();
    },
  },
  {
    name: 'second-factor',
    arrange: ({page}) =>
      failRequests(page, '/login', {
        status: 401,
        code: 'second_factor_required',
      }),
    async navigate({page, t, practice}) {
      await submitCredentials(page, practice.logins.gp, t);
      await expect(page.getByText(t('auth:secondFactor.intro'))).toBeVisible();
    },
  },
];

const settingsScenes: Omit<Scene, 'persona'>[] = [
  {
    name: 'change-password-invalid',
    async navigate(context) {
      const {page, t} = context;
      await openSettingsRow(context, 'auth:changePassword.title');
      await submitNewPassword(page, 'tulip', t);
      await expect(
        page.getByText(t('auth:errors.password_too_short')),
      ).toBeVisible();
    },
  },
  {
    name: 'devices',
    arrange: signInOtherDevices,
    async navigate(context) {
      await openSettingsRow(context, 'auth:devices.title');
      await expect(context.page.getByText('iPad')).toBeVisible();
    },
  },
  {
    name: 'device-sign-out',
    arrange: signInOtherDevices,
    async navigate(context) {
      await openSettingsRow(context, 'auth:devices.title');
      await pressButton(
        context.page,
        context.t('auth:devices.signOutNamed', {name: 'iPad'}),
      );
      await expectTranslation(context, 'auth:devices.confirmMessage');
    },
  },
  {
    name: 'devices-failed',
    arrange: ({page}) => failRequests(page, '/me/devices'),
    async navigate(context) {
      await openSettingsRow(context, 'auth:devices.title');
      await expectTranslation(context, 'common:loadFailed');
    },
  },
  {
    name: 'devices-loading',
    arrange: ({page}) => holdRequests(page, '/me/devices'),
    async navigate(context) {
      await openSettingsRow(context, 'auth:devices.title');
      await expect(context.page.getByRole('progressbar')).toBeVisible();
    },
  },
];

export const scenes: Scene[] = [
  ...signedOutScenes.map(scene => ({...scene, persona: null})),
  ...settingsScenes.map(scene => ({...scene, persona: 'patient' as const})),
].map(scene => ({...scene, hasHistory: false}));
