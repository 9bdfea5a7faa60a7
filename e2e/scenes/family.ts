import {expect, type Scene, type SceneContext, stubRequests} from '../support';
import {openSettingsRow} from '../support/settings';

async function openAccessLog({page, t}: SceneContext) {
  await page.getByRole('tab', {name: t('settings:tabs.More')}).click();
  await page.getByRole('button', {name: t('accessLog:title')}).click();
}

async function openFamilyAccessAsAdmin({page, t}: SceneContext, name: RegExp) {
  await page.getByRole('tab', {name: t('settings:tabs.Patients')}).click();
  await page.getByRole('searchbox').fill(name.source.slice(1));
  await page.getByRole('button', {name}).first().click();
  await page.getByRole('button', {name: t('family:title')}).click();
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
    name: 'grant-form',
    persona: 'admin',
    hasHistory: false,
    async navigate(context) {
      const {page, t} = context;
      await openFamilyAccessAsAdmin(context, /^Jan van der Berg/);
      await page.getByRole('button', {name: t('family:add.title')}).click();
      await page
        .getByRole('button', {name: /^Anna de Vries/})
        .last()
        .click();
      await expect(page.getByRole('checkbox')).toBeVisible();
    },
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
      const {page, t} = context;
      await openAccessLog(context);
      await page
        .getByRole('button', {name: t('accessLog:filter.title')})
        .click();
      await expect(
        page.getByRole('radio', {name: 'Sanne Bakker'}),
      ).toBeVisible();
    },
  },
];
