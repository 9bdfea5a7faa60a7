import {
  expect,
  expectText,
  failRequests,
  holdRequests,
  stubEmptyList,
  type Scene,
  type SceneContext,
} from '../support';
import {findField, findRow, pressButton} from '../support/locators';
import {
  openPatient,
  openPatientsTab,
  searchPatients,
  submitNewPatient,
} from '../support/patients';

const ANNA = 'Anna de Vries';

async function openLetters({page, t}: SceneContext) {
  await openPatientsTab(page, t);
  await pressButton(page, t('patients:letters.title'));
}

async function createLetter(context: SceneContext) {
  const {page, t} = context;
  await openLetters(context);
  await page.getByRole('checkbox', {name: /^Wei/}).click();
  await pressButton(page, t('patients:letters.create', {count: 1}));
  await expectText(context, t('patients:letters.save'));
}

export const scenes: Scene[] = [
  {
    name: 'list',
    persona: 'admin',
    async navigate({page, t}) {
      await openPatientsTab(page, t);
      await expect(findRow(page, 'Fatma')).toBeVisible();
    },
  },
  {
    name: 'list-loading',
    persona: 'assistant',
    hasHistory: false,
    arrange: ({page}) => holdRequests(page, '/patients'),
    async navigate({page, t}) {
      await openPatientsTab(page, t);
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'list-empty',
    persona: 'admin',
    hasHistory: false,
    arrange: ({page}) => stubEmptyList(page, '/patients'),
    async navigate(context) {
      const {page, t} = context;
      await openPatientsTab(page, t);
      await expectText(context, t('patients:search.noPatients.title'));
    },
  },
  {
    name: 'no-match',
    persona: 'assistant',
    hasHistory: false,
    async navigate(context) {
      const {page, t} = context;
      await openPatientsTab(page, t);
      await searchPatients(page, 'quist', t);
      await expectText(context, t('patients:search.noMatch.title'));
    },
  },
  {
    name: 'page',
    viewportHeight: 1200,
    persona: 'gp',
    async navigate(context) {
      await openPatient(context.page, ANNA, context.t);
      await expectText(context, context.t('summary:allergies'));
    },
  },
  {
    name: 'page-conversations',
    viewportHeight: 1200,
    persona: 'assistant',
    async navigate({page, t}) {
      await openPatient(page, ANNA, t);
      const name = t('patients:page.sections.threads');
      await pressButton(page, name);
      await expect(page.getByRole('heading', {name})).toBeVisible();
      await expect(page.getByRole('progressbar')).toBeHidden();
    },
  },
  {
    name: 'page-account',
    persona: 'admin',
    viewportHeight: 1200,
    async navigate(context) {
      await openPatient(context.page, 'Saskia Brouwer', context.t);
      await expectText(context, context.t('patients:page.appAccess'));
    },
  },
  {
    name: 'page-failed',
    persona: 'gp',
    hasHistory: false,
    arrange: ({page}) => failRequests(page, /^\/patients\/[^/]+$/),
    async navigate(context) {
      await openPatient(context.page, ANNA, context.t);
      await expectText(context, context.t('common:loadFailed'));
    },
  },
  {
    name: 'deactivate',
    persona: 'admin',
    hasHistory: false,
    async navigate(context) {
      const {page, t} = context;
      await openPatient(page, ANNA, t);
      await findRow(page, t('patients:actions.deactivate.label')).click();
      await expectText(context, t('patients:actions.deactivate.message'));
    },
  },
  {
    name: 'page-deactivated',
    persona: 'gp',
    hasHistory: false,
    async arrange({createApiClient, practice: {patientIds}}) {
      const api = await createApiClient('admin');
      await api.patch(`/patients/${patientIds.patient}`, {isActive: false});
    },
    async navigate(context) {
      const {page, t} = context;
      await openPatient(page, ANNA, t);
      await expectText(context, t('patients:page.deactivatedNotice'));
    },
  },
  {
    name: 'edit-number-taken',
    persona: 'admin',
    hasHistory: false,
    async navigate(context) {
      const {page, t} = context;
      await openPatient(page, ANNA, t);
      await pressButton(page, t('patients:edit.title'));
      const label = t('patients:fields.patientNumber');
      await findField(page, t('common:fields.optional', {label})).fill('00102');
      await pressButton(page, t('common:actions.save'));
      await expectText(context, t('patients:errors.patient_number_taken'));
    },
  },
  {
    name: 'issued-code',
    persona: 'admin',
    hasHistory: false,
    async navigate(context) {
      const {page, t} = context;
      await openPatient(page, 'Wei Zhang', t);
      await findRow(page, t('patients:actions.invite.label')).click();
      await pressButton(page, t('patients:actions.invite.confirm'));
      await expectText(context, t('patients:letters.printOne'));
    },
  },
  {
    name: 'add-invalid',
    persona: 'assistant',
    hasHistory: false,
    viewportHeight: 1100,
    async navigate(context) {
      const {page, t} = context;
      await submitNewPatient(page, ['Zoë', '', '2099-04-09'], t);
      await expectText(context, t('patients:form.birthDateOutOfRange'));
    },
  },
  {
    name: 'add-duplicate',
    persona: 'assistant',
    hasHistory: false,
    async navigate(context) {
      const {page, t} = context;
      await submitNewPatient(page, ['Anna', 'Vries', '1968-03-14'], t);
      await expectText(context, t('patients:duplicates.title'));
    },
  },
  {
    name: 'added',
    persona: 'assistant',
    hasHistory: false,
    async navigate(context) {
      const {page, t} = context;
      await submitNewPatient(page, ['Zoë', 'van Loon', '1951-04-09'], t);
      await expectText(context, t('patients:add.open'));
    },
  },
  {
    name: 'letters',
    persona: 'admin',
    async navigate(context) {
      const {page, t} = context;
      await openLetters(context);
      await page.getByRole('checkbox', {name: /^Fatma/}).click();
      await expectText(context, t('patients:letters.create', {count: 1}));
    },
  },
  {
    name: 'letters-ready',
    persona: 'admin',
    hasHistory: false,
    navigate: createLetter,
  },
  {
    name: 'letters-unprinted',
    persona: 'admin',
    hasHistory: false,
    async navigate(context) {
      const {page, t} = context;
      await createLetter(context);
      await pressButton(page, t('common:actions.back'));
      await expectText(context, t('patients:letters.leave.title'));
    },
  },
  {
    name: 'letters-empty',
    persona: 'admin',
    hasHistory: false,
    async navigate(context) {
      const {page, t} = context;
      await openLetters(context);
      await page
        .getByRole('radio', {name: t('patients:letters.groups.lapsed')})
        .click();
      await expectText(context, t('patients:letters.emptyTitle'));
    },
  },
];
