import {
  expect,
  expectTranslation,
  failRequests,
  goOffline,
  holdRequests,
  type Scene,
  type SceneContext,
} from '../support';
import {findButton, openTab, pressFirstButton} from '../support/locators';
import {pressButtonByKey} from '../support/record';

const PATIENT_REPEATS = /^\/patients\/.*\/repeat-requests$/;

async function selectMedicines({page}: SceneContext) {
  await page.getByRole('checkbox', {name: 'Metformin'}).click();
  await page.getByRole('checkbox', {name: 'Simvastatin'}).click();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(2);
}

/** By position, because the tab's label depends on the text size. */
function openRequests({page, t}: SceneContext) {
  return page
    .getByRole('tablist', {name: t('prescriptions:title')})
    .getByRole('tab')
    .last()
    .click();
}

/** The inbox, which stays mounted, can have a tab of the same name. */
function openStage({page, t}: SceneContext, stage: string) {
  return page
    .getByRole('tablist', {name: t('prescriptions:queue.filter')})
    .getByRole('tab', {name: t(`prescriptions:queue.${stage}.label`)})
    .click();
}

async function deactivateSenior({createApiClient, practice}: SceneContext) {
  const api = await createApiClient('admin');
  await api.patch(`/patients/${practice.patientIds.senior}`, {isActive: false});
}

async function rejectOpenRequest({createApiClient, practice}: SceneContext) {
  const api = await createApiClient('gp');
  const {
    results: [{id, items}],
  } = await api.get(`/patients/${practice.patientIds.patient}/repeat-requests`);
  await api.post(`/repeat-requests/${id}/decisions`, {
    decisions: [
      {
        itemId: items[0].id,
        status: 'rejected',
        reason: 'Please book a check-up first.',
      },
    ],
  });
}

function buildPatientScene(
  name: string,
  navigate: Scene['navigate'],
  options: Partial<Scene> = {},
): Scene {
  return {
    name,
    persona: 'patient',
    async navigate(context) {
      await findButton(
        context.page,
        context.t('home:tiles.prescriptions'),
      ).click();
      await navigate(context);
    },
    ...options,
  };
}

function buildQueueScene(
  name: string,
  navigate: Scene['navigate'],
  options: Partial<Scene> = {},
): Scene {
  return {
    name,
    persona: 'gp',
    async navigate(context) {
      await openTab(context.page, context.t('settings:tabs.Repeats'));
      await navigate(context);
    },
    ...options,
  };
}

/** Opens the senior's request and presses `buttonKey`, which leads to `expectedKey`. */
function buildReviewScene(
  name: string,
  buttonKey: string,
  expectedKey: string,
  options?: Partial<Scene>,
) {
  return buildQueueScene(
    name,
    async context => {
      await openStage(context, 'decide');
      await pressFirstButton(context.page, 'Jan van der Berg');
      await pressButtonByKey(context, buttonKey);
      await expectTranslation(context, expectedKey);
    },
    options,
  );
}

export const scenes: Scene[] = [
  buildPatientScene('medicines', selectMedicines),
  buildPatientScene('medicines-offline', async context => {
    await selectMedicines(context);
    await goOffline(context.page);
    await expectTranslation(context, 'common:needsConnection');
  }),
  buildPatientScene(
    'medicines-empty',
    context => expectTranslation(context, 'prescriptions:medicines.emptyTitle'),
    {hasHistory: false},
  ),
  buildPatientScene(
    'medicines-loading',
    ({page}) => expect(page.getByRole('progressbar')).toBeVisible(),
    {
      arrange: ({page}) => holdRequests(page, PATIENT_REPEATS),
    },
  ),
  buildPatientScene(
    'medicines-error',
    context => expectTranslation(context, 'common:loadFailed'),
    {
      arrange: ({page}) => failRequests(page, PATIENT_REPEATS),
    },
  ),
  buildPatientScene(
    'requests',
    async context => {
      await openRequests(context);
      await expectTranslation(context, 'prescriptions:requests.withdraw');
    },
    {viewportHeight: 1250},
  ),
  buildPatientScene(
    'requests-empty',
    async context => {
      await openRequests(context);
      await expectTranslation(context, 'prescriptions:requests.emptyTitle');
    },
    {hasHistory: false},
  ),
  buildPatientScene(
    'requests-rejected',
    async context => {
      await openRequests(context);
      await expectTranslation(context, 'prescriptions:medicines.askPractice');
    },
    {arrange: rejectOpenRequest},
  ),
  buildPatientScene('withdraw', async context => {
    await openRequests(context);
    await pressButtonByKey(context, 'prescriptions:requests.withdraw');
    await expectTranslation(context, 'prescriptions:requests.withdrawTitle');
  }),
  buildQueueScene('queue', ({page}) =>
    expect(page.getByRole('button', {name: 'Furosemide'})).toBeVisible(),
  ),
  buildQueueScene(
    'queue-empty',
    context =>
      expectTranslation(context, 'prescriptions:queue.decide.emptyTitle'),
    {hasHistory: false},
  ),
  buildQueueScene(
    'review',
    async context => {
      await pressFirstButton(context.page, 'Jan van der Berg');
      await expectTranslation(context, 'summary:allergies');
    },
    {viewportHeight: 1250},
  ),
  buildQueueScene(
    'prepare',
    async context => {
      await openStage(context, 'prepare');
      await pressFirstButton(context.page, 'Levothyroxine');
      await expectTranslation(context, 'prescriptions:review.markReady');
    },
    {persona: 'assistant'},
  ),
  buildReviewScene(
    'approve-changed',
    'prescriptions:review.approve',
    'prescriptions:review.changeTitle',
  ),
  buildReviewScene(
    'reject',
    'prescriptions:review.reject',
    'prescriptions:rejection.hint',
  ),
  buildReviewScene(
    'staff-note',
    'prescriptions:staffNote.edit',
    'prescriptions:staffNote.hint',
    {persona: 'assistant'},
  ),
  buildQueueScene(
    'queue-error',
    context => expectTranslation(context, 'common:loadFailed'),
    {arrange: ({page}) => failRequests(page, '/repeat-requests')},
  ),
  buildQueueScene('queue-done', async context => {
    await openStage(context, 'done');
    await expectTranslation(context, 'prescriptions:status.ready');
  }),
  buildQueueScene(
    'queue-deactivated',
    context => expectTranslation(context, 'prescriptions:queue.deactivated'),
    {arrange: deactivateSenior},
  ),
  buildQueueScene(
    'review-deactivated',
    async context => {
      await pressFirstButton(context.page, 'Jan van der Berg');
      await expectTranslation(
        context,
        'prescriptions:review.deactivatedMessage',
      );
    },
    {arrange: deactivateSenior},
  ),
  buildQueueScene('review-handled', async context => {
    await pressFirstButton(context.page, 'Omeprazole');
    await pressButtonByKey(context, 'prescriptions:review.approve');
    await expect(
      context.page.getByRole('button', {name: /: Jan van der Berg$/}),
    ).toBeVisible();
  }),
];
