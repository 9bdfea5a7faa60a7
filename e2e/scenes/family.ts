import {
  expect,
  expectTranslation,
  failRequests,
  stubEmptyList,
  type Scene,
  type SceneContext,
  stubRequests,
} from '../support';
import {findRow, pressButton} from '../support/locators';
import {buildRequestScenes} from '../support/requestScenes';
import {openSettingsRow} from '../support/settings';

async function openAccessLog({page, t}: SceneContext) {
  await page.getByRole('tab', {name: t('settings:tabs.More')}).click();
  await page.getByRole('button', {name: t('accessLog:title')}).click();
}

async function openAccessLogFilter(context: SceneContext) {
  await openAccessLog(context);
  await findRow(context.page, context.t('accessLog:filter.title')).click();
}

async function openFamilyAccessAsAdmin({page, t}: SceneContext, name: RegExp) {
  await page.getByRole('tab', {name: t('settings:tabs.Patients')}).click();
  await page.getByRole('searchbox').fill(name.source.slice(1));
  await page.getByRole('button', {name}).first().click();
  await page.getByRole('button', {name: t('family:title')}).click();
}

async function openGrantForm(context: SceneContext) {
  const {page, t} = context;
  await openFamilyAccessAsAdmin(context, /^Jan van der Berg/);
  await pressButton(page, t('family:add.title'));
  await findRow(page, 'Anna de Vries').last().click();
  await expect(page.getByRole('checkbox')).toBeVisible();
}

export const scenes: Scene[] = [
  {
    name: 'switcher',
    persona: 'parent',
    async navigate({page, t}) {
      await page
        .getByRole('button', {name: t('family:profile.switch')})
        .click();
      await expect(page.getByRole('radio', {name: /^Noor/})).toBeVisible();
    },
  },
  {
    name: 'unread-for-child',
    persona: 'parent',
    arrange: ({page, practice}) =>
      stubRequests(page, /\/home$/, {
        unreadMessageCount: 0,
        readyMedicineCount: 0,
        nextAppointment: null,
        otherProfiles: [
          {patientId: practice.patientIds.child, unreadMessageCount: 2},
        ],
      }),
    navigate: ({page, t}) =>
      expect(
        page.getByText(t('home:unreadForOther', {count: 2, name: 'Noor'})),
      ).toBeVisible(),
  },
  {
    name: 'child-home',
    persona: 'parent',
    async navigate({page, t}) {
      await page
        .getByRole('button', {name: t('family:profile.switch')})
        .click();
      await page.getByRole('radio', {name: /^Noor/}).click();
      await expect(page.getByText(t('home:greetings.proxy'))).toBeVisible();
      await expect(page.getByRole('progressbar')).toBeHidden();
    },
  },
  {
    name: 'grants',
    persona: 'parent',
    async navigate(context) {
      await openSettingsRow(context, 'family:title');
      await expect(
        context.page.getByText(context.t('family:dependantsOfSelf')),
      ).toBeVisible();
    },
  },
  {
    name: 'revoke-dialog',
    persona: 'parent',
    async navigate(context) {
      const {page, t} = context;
      await openSettingsRow(context, 'family:title');
      await page.getByRole('button', {name: t('family:grant.revoke')}).click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'grants-empty',
    persona: 'senior',
    hasHistory: false,
    async navigate(context) {
      await openSettingsRow(context, 'family:title');
      await expect(
        context.page.getByText(context.t('family:empty.title')),
      ).toBeVisible();
    },
  },
  {
    name: 'grants-staff',
    persona: 'admin',
    async navigate(context) {
      await openFamilyAccessAsAdmin(context, /^Noor Çelik/);
      await expectTranslation(context, 'family:grant.revoke');
    },
  },
  {
    name: 'grant-search',
    persona: 'admin',
    hasHistory: false,
    async navigate(context) {
      await openFamilyAccessAsAdmin(context, /^Jan van der Berg/);
      await context.page
        .getByRole('button', {name: context.t('family:add.title')})
        .click();
      await expectTranslation(context, 'family:add.choose');
    },
  },
  {
    name: 'grant-refused',
    persona: 'admin',
    hasHistory: false,
    async navigate(context) {
      const {page, t} = context;
      await openGrantForm(context);
      await failRequests(page, /\/proxy-grants$/, {
        status: 409,
        code: 'proxy_has_no_account',
      });
      await page.getByRole('checkbox').click();
      await pressButton(page, t('family:add.title'));
      await expectTranslation(context, 'family:add.openProxy');
    },
  },
  {
    name: 'grant-form',
    persona: 'admin',
    hasHistory: false,
    navigate: openGrantForm,
  },
  {
    name: 'record-viewers',
    persona: 'patient',
    async navigate(context) {
      await openSettingsRow(context, 'accessLog:viewers.title');
      await expect(
        context.page.getByText(context.t('accessLog:viewers.intro')),
      ).toBeVisible();
    },
  },
  {
    name: 'record-viewers-empty',
    persona: 'patient',
    hasHistory: false,
    async navigate(context) {
      await openSettingsRow(context, 'accessLog:viewers.title');
      await expectTranslation(context, 'accessLog:viewers.emptyTitle');
    },
  },
  {
    name: 'access-log-empty',
    persona: 'admin',
    hasHistory: false,
    arrange: ({page}) => stubEmptyList(page, '/access-log'),
    async navigate(context) {
      await openAccessLog(context);
      await expectTranslation(context, 'accessLog:empty.title');
    },
  },
  {
    name: 'access-log-patient',
    persona: 'admin',
    hasHistory: false,
    async navigate(context) {
      const {page, t} = context;
      await openAccessLogFilter(context);
      await findRow(page, t('accessLog:filter.patient')).click();
      await expectTranslation(context, 'accessLog:filter.choosePatient');
    },
  },
  {
    name: 'access-log',
    persona: 'admin',
    async navigate(context) {
      await openAccessLog(context);
      await expect(
        context.page.getByRole('group', {name: /^Sanne Bakker/}).first(),
      ).toBeVisible();
    },
  },
  {
    name: 'access-log-filter',
    persona: 'admin',
    hasHistory: false,
    async navigate(context) {
      await openAccessLogFilter(context);
      await expect(
        context.page.getByRole('radio', {name: 'Sanne Bakker'}),
      ).toBeVisible();
    },
  },
  ...buildRequestScenes('/access-log', {
    name: 'access-log',
    persona: 'admin',
    hasHistory: false,
    navigate: openAccessLog,
  }),
  ...buildRequestScenes(/\/proxy-grants$/, {
    name: 'grants-staff',
    persona: 'admin',
    hasHistory: false,
    navigate: context => openFamilyAccessAsAdmin(context, /^Jan van der Berg/),
  }),
  ...buildRequestScenes(/\/access-log$/, {
    name: 'record-viewers',
    persona: 'patient',
    hasHistory: false,
    navigate: context => openSettingsRow(context, 'accessLog:viewers.title'),
  }),
];
