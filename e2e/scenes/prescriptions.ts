import {
  expect,
  expectTranslation,
  failRequests,
  goOffline,
  holdRequests,
  type Scene,
  type SceneContext,
} from '../support';
import {findButton, openCard, openTab} from '../support/locators';
import {pressButtonByKey} from '../support/record';

const PATIENT_REPEATS = /^\/patients\/.*\/repeat-requests$/;

async function selectMedicines({page}: SceneContext) {
  await page.getByRole('checkbox', {name: 'Metformin'}).click();
  await page.getByRole('checkbox', {name: 'Simvastatin'}).click();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(2);
}

function openRequests({page, t}: SceneContext) {
  return openTab(page, t('prescriptions:tabs.requests'));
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
      await openTab(
        context.page,
        context.t('prescriptions:queue.decide.label'),
      );
      await openCard(context.page, 'Jan van der Berg');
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
      await openCard(context.page, 'Jan van der Berg');
      await expectTranslation(context, 'summary:allergies');
    },
    {viewportHeight: 1250},
  ),
  buildQueueScene(
    'prepare',
    async context => {
      await openTab(
        context.page,
        context.t('prescriptions:queue.prepare.label'),
      );
      await openCard(context.page, 'Levothyroxine');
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
  buildQueueScene('review-handled', async context => {
    await openCard(context.page, 'Omeprazole');
    await pressButtonByKey(context, 'prescriptions:review.approve');
    await expect(
      context.page.getByRole('button', {name: /: Jan van der Berg$/}),
    ).toBeVisible();
  }),
];
