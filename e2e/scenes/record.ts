import {
  expect,
  expectText,
  expectTranslation,
  failRequests,
  goOffline,
  holdRequests,
  type Scene,
  type SceneContext,
  stubRequests,
} from '../support';
import {findButton, openTab, pressFirstButton} from '../support/locators';
import {pressButtonByKey} from '../support/record';

const RECORD_PATH = /\/record$/;
const DRAFT_TITLE = 'LDL cholesterol';
const EMPTY_STAFF_RECORD = {
  results: [],
  next: null,
  medications: [],
  patientName: 'Anna de Vries',
  patientBirthDate: '1968-03-14',
};

function openSection({page, t}: SceneContext, section: string) {
  return openTab(page, t(`record:sections.${section}.tab`));
}

async function findEntry(
  {createApiClient, practice}: SceneContext,
  title: string,
) {
  const api = await createApiClient('locum');
  const {results} = await api.get(
    `/patients/${practice.patientIds.patient}/record-entries`,
  );
  return {
    api,
    entry: results.find((row: {title: string}) => row.title === title),
  };
}

function buildPatientScene(
  name: string,
  section: string,
  navigate: Scene['navigate'],
  options: Partial<Scene> = {},
): Scene {
  return {
    name,
    persona: 'patient',
    async navigate(context) {
      await findButton(context.page, context.t('home:tiles.record')).click();
      await openSection(context, section);
      await navigate(context);
    },
    ...options,
  };
}

function buildStaffScene(
  name: string,
  section: string,
  navigate: Scene['navigate'],
  options: Partial<Scene> = {},
): Scene {
  return {
    name,
    persona: 'gp',
    async navigate(context) {
      await openTab(context.page, context.t('settings:tabs.Repeats'));
      await pressFirstButton(context.page, 'Anna de Vries');
      await pressButtonByKey(context, 'summary:openRecord');
      await openSection(context, section);
      await navigate(context);
    },
    ...options,
  };
}

export const scenes: Scene[] = [
  buildPatientScene('episodes', 'episode', context =>
    expectText(context, 'Sinus infection'),
  ),
  buildPatientScene('medications', 'medication', context =>
    expectText(context, 'Metformin'),
  ),
  buildPatientScene('allergies-offline', 'allergy', async context => {
    await expectText(context, 'Sulfa');
    await goOffline(context.page);
    await expectTranslation(context, 'common:offline');
  }),
  buildPatientScene(
    'allergies-empty',
    'allergy',
    context => expectTranslation(context, 'record:sections.allergy.emptyTitle'),
    {hasHistory: false},
  ),
  buildPatientScene('lab', 'lab', context =>
    expectTranslation(context, 'record:lab.legend'),
  ),
  buildPatientScene('lab-earlier', 'lab', async ({page, t}) => {
    await findButton(page, t('record:lab.earlier', {count: 3})).click();
    await expect(page.getByRole('dialog')).toBeVisible();
  }),
  buildPatientScene('letters', 'letter', context =>
    expectTranslation(context, 'record:openLetter'),
  ),
  buildPatientScene('export', 'episode', async context => {
    await pressButtonByKey(context, 'record:export.title');
    await expectTranslation(context, 'record:export.save');
  }),
  buildPatientScene(
    'loading',
    'episode',
    ({page}) => expect(page.getByRole('progressbar')).toBeVisible(),
    {
      arrange: ({page}) => holdRequests(page, RECORD_PATH),
    },
  ),
  buildPatientScene(
    'error',
    'episode',
    context => expectTranslation(context, 'common:loadFailed'),
    {
      arrange: ({page}) => failRequests(page, RECORD_PATH),
    },
  ),
  buildStaffScene('staff-lab', 'lab', context =>
    expectText(context, DRAFT_TITLE),
  ),
  buildStaffScene('staff-publish', 'lab', async context => {
    await pressFirstButton(context.page, DRAFT_TITLE);
    await findButton(
      context.page,
      context.t('record:actions.publish.label'),
    ).click();
    await expectTranslation(context, 'record:actions.publish.confirm');
  }),
  buildStaffScene('staff-corrected', 'allergy', async context => {
    const {api, entry} = await findEntry(context, 'Sulfa antibiotics');
    await api.post(`/record-entries/${entry.id}/correct`, {
      version: entry.version,
      content: {...entry, body: 'Blistering rash. Never prescribe again.'},
    });
    await pressFirstButton(context.page, entry.title);
    await expectTranslation(context, 'record:staff.revisions');
    await expectText(context, entry.body);
  }),
  buildStaffScene('staff-retract', 'allergy', async context => {
    await pressFirstButton(context.page, 'Sulfa antibiotics');
    await pressButtonByKey(context, 'record:actions.retract.label');
    await expectTranslation(context, 'record:actions.retract.confirm');
  }),
  buildStaffScene(
    'staff-empty',
    'allergy',
    context => expectTranslation(context, 'record:staff.emptyMessage'),
    {
      arrange: ({page}) =>
        stubRequests(page, /\/record-entries$/, EMPTY_STAFF_RECORD),
    },
  ),
  buildStaffScene('staff-form-errors', 'lab', async context => {
    await pressButtonByKey(context, 'record:sections.lab.add');
    await pressButtonByKey(context, 'record:form.saveDraft');
    await expectTranslation(context, 'record:form.resultRequired');
  }),
  buildStaffScene('staff-lab-form', 'lab', async context => {
    await pressButtonByKey(context, 'record:sections.lab.add');
    await context.page.getByRole('radio', {name: 'Haemoglobin'}).click();
    await expectTranslation(context, 'record:form.valueHint');
  }),
  buildStaffScene('staff-letter-form', 'letter', async context => {
    await pressFirstButton(context.page, 'Eye clinic');
    await findButton(context.page, context.t('record:staff.correct')).click();
    await expectTranslation(context, 'record:form.correctNotice');
  }),
  buildStaffScene('staff-conflict', 'lab', async context => {
    await pressFirstButton(context.page, DRAFT_TITLE);
    await findButton(context.page, context.t('common:actions.edit')).click();
    await expectTranslation(context, 'record:form.valueHint');
    const {api, entry} = await findEntry(context, DRAFT_TITLE);
    await api.put(`/record-entries/${entry.id}`, {
      version: entry.version,
      content: {...entry, labValue: '3.2'},
    });
    await expectTranslation(context, 'record:conflict.message');
  }),
  buildStaffScene('staff-medication-form', 'medication', async context => {
    await pressFirstButton(context.page, 'Metformin');
    await expectTranslation(context, 'record:medicationForm.doseHint');
  }),
  {
    name: 'staff-drafts',
    persona: 'gp',
    async navigate(context) {
      await openTab(context.page, context.t('settings:tabs.More'));
      await pressButtonByKey(context, 'record:drafts.title');
      await expectText(context, DRAFT_TITLE);
    },
  },
  buildStaffScene('staff-entry', 'lab', async context => {
    await pressFirstButton(context.page, DRAFT_TITLE);
    await expectTranslation(context, 'record:actions.discard.label');
  }),
  buildStaffScene('staff-medications', 'medication', context =>
    expectText(context, 'Metformin'),
  ),
];
