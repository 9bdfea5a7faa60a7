import type {Page} from '@playwright/test';
import fc from 'fast-check';
import {
  countAgeMonths,
  getOutcome,
  listRemainingQuestions,
  type TriagePath,
} from '../src/services/triagePath';
import {
  type ApiClient,
  expect,
  goOffline,
  goOnline,
  restartApp,
  test,
  VIEWPORTS,
} from './support';
import {createSlotIn} from './support/appointments';
import {findHeading, pressButton} from './support/locators';
import {openMoreRows} from './support/more';
import {
  ANSWERS,
  type Answers,
  answerQuestions,
  openTriage,
  publishDefaultSet,
} from './support/triage';

async function completeTriage(page: Page, api: ApiClient, answers: Answers) {
  await openTriage(page);
  await answerQuestions(page, await api.get('/triage/question-set'), answers);
}

/** Waits until the review list holds exactly one session, and returns its details. */
async function getOnlySession(staffApi: ApiClient) {
  const listSessions = async () =>
    (await staffApi.get('/triage/sessions')).results;
  await expect.poll(listSessions).toHaveLength(1);
  const [{id}] = await listSessions();
  return staffApi.get(`/triage/sessions/${id}`);
}

test.describe('with the default set published', () => {
  let gpApi: ApiClient;

  test.beforeEach(async ({createApiClient}) => {
    gpApi = await createApiClient('gp');
    await publishDefaultSet(gpApi);
  });

  test('a red flag shows 112 and is saved as an emergency', async ({
    openApp,
  }) => {
    const page = await openApp('patient');
    await completeTriage(page, gpApi, ANSWERS.emergency);

    await expect(findHeading(page, 'Call 112 now')).toBeVisible();
    await pressButton(page, 'Call 1 1 2');
    await expect(page.getByText('Calling 112')).toBeVisible();
    expect((await getOnlySession(gpApi)).outcome).toBe('emergency');
  });

  test('a red flag works offline after a restart, and a retry saves it', async ({
    openApp,
  }) => {
    const page = await openApp('patient');
    await page.waitForFunction(() =>
      Object.keys(sessionStorage).some(key =>
        key.includes('triageQuestionSet'),
      ),
    );
    await restartApp(page);
    await goOffline(page);
    await completeTriage(page, gpApi, ANSWERS.emergency);

    await expect(findHeading(page, 'Call 112 now')).toBeVisible();
    await expect(page.getByText('has not received your answers')).toBeVisible();
    await goOnline(page);
    await pressButton(page, 'Try again');
    expect((await getOnlySession(gpApi)).outcome).toBe('emergency');
  });

  test('callPractice dials the number that answers now', async ({openApp}) => {
    const page = await openApp('patient');
    await completeTriage(page, gpApi, ANSWERS.callPractice);

    const heading = page.getByRole('heading', {name: /^Call the .* now$/});
    const {practice} = await gpApi.get('/me');
    const isOpen = (await heading.textContent()) === 'Call the practice now';
    // During opening hours the out-of-hours number follows the practice's.
    await page
      .getByRole('button', {name: /^Call \d/})
      .first()
      .click();
    await expect(
      page.getByText(
        `Calling ${isOpen ? practice.phone : practice.outOfHoursPhone}`,
      ),
    ).toBeVisible();
    expect((await getOnlySession(gpApi)).outcome).toBe('callPractice');
  });

  test('chat sends the prefilled answers and links the thread', async ({
    openApp,
  }) => {
    const page = await openApp('patient');
    await completeTriage(page, gpApi, ANSWERS.chat);
    await pressButton(page, 'Write a message');
    await pressButton(page, 'Send message');

    await expect
      .poll(async () => (await getOnlySession(gpApi)).threadId)
      .not.toBeNull();
    const {threadId} = await getOnlySession(gpApi);
    const {thread, results} = await gpApi.get(`/threads/${threadId}/messages`);
    expect(thread.subject).toBe('Skin problem');
    expect(results[0].body).toContain('home care has not cleared');
  });

  test('book fills in the reason and links the appointment', async ({
    openApp,
    practice,
  }) => {
    await createSlotIn(gpApi, {
      staffId: practice.logins.gp.userId,
      minutes: 90,
    });
    const page = await openApp('patient');
    await completeTriage(page, gpApi, ANSWERS.book);
    await pressButton(page, 'Choose a time');

    await expect(
      page.getByRole('textbox', {name: 'What is the appointment for?'}),
    ).toHaveValue('Cough: More than three weeks');
    await pressButton(page, 'Continue');
    await page.getByRole('radio', {name: /^\d\d:\d\d/}).click();
    await pressButton(page, 'Continue');
    await pressButton(page, 'Confirm appointment');
    await expect
      .poll(async () => (await getOnlySession(gpApi)).appointment)
      .not.toBeNull();
  });

  test('selfcare gives advice, stays out of the review and still allows a message', async ({
    openApp,
  }) => {
    const page = await openApp('patient');
    const saveResponse = page.waitForResponse(/\/triage-sessions$/);
    await completeTriage(page, gpApi, ANSWERS.selfcare);

    await expect(findHeading(page, 'When to get in touch')).toBeVisible();
    expect((await (await saveResponse).json()).outcome).toBe('selfcare');
    expect((await gpApi.get('/triage/sessions')).results).toEqual([]);
    await pressButton(page, 'Write a message');
    await expect(page.getByRole('textbox', {name: 'Message'})).toHaveValue(
      /Less than a week/,
    );
  });

  test('staff see an emergency arrive, and mark it reviewed', async ({
    openApp,
  }) => {
    const desk = await openApp('assistant', {viewport: VIEWPORTS.tablet});
    await openMoreRows(desk, ['Triage review']);
    await expect(findHeading(desk, 'Nothing to review')).toBeVisible();
    await completeTriage(await openApp('patient'), gpApi, ANSWERS.emergency);

    await pressButton(desk, /^Emergency: 112, Anna de Vries/);
    await expect(desk.getByText('Advised to call 112')).toBeVisible();
    await pressButton(desk, 'Mark reviewed');
    await expect(desk.getByText('Reviewed by Sanne Bakker')).toBeVisible();
    await expect(findHeading(desk, 'Nothing to review')).toBeVisible();
  });

  test('staff call the patient from a session', async ({openApp}) => {
    await completeTriage(await openApp('patient'), gpApi, ANSWERS.emergency);
    const desk = await openApp('assistant');
    await openMoreRows(desk, ['Triage review']);
    await pressButton(desk, /Anna de Vries/);

    await pressButton(desk, /^Call 0 6/);

    await expect(desk.getByText('Calling 06 5550 0101')).toBeVisible();
  });

  test('staff message the patient from a session', async ({openApp}) => {
    await completeTriage(await openApp('patient'), gpApi, ANSWERS.emergency);
    const desk = await openApp('assistant');
    await openMoreRows(desk, ['Triage review']);
    await pressButton(desk, /Anna de Vries/);
    await pressButton(desk, 'Message patient');
    await desk
      .getByRole('textbox', {name: 'Message'})
      .fill('Did you get help?');
    await pressButton(desk, /^Send/);

    await expect(desk.getByRole('textbox', {name: 'Subject'})).toBeHidden();
    await pressButton(desk, 'Back');
    await expect(
      desk.getByRole('button', {name: 'Linked conversation'}),
    ).toBeVisible();
  });

  test('the app and the server derive the same outcome', async ({
    createApiClient,
  }) => {
    const api = await createApiClient('senior');
    const [patient] = (await api.get('/me')).patients;
    const questionSet = await api.get('/triage/question-set');
    const ageMonths = countAgeMonths(
      patient.birthDate,
      new Date().toISOString(),
    );
    // Mostly 1, the last option before "I am not sure", so that paths get past the red flags.
    const offset = fc.oneof(
      {arbitrary: fc.constant(1), weight: 3},
      {arbitrary: fc.nat(9), weight: 1},
    );
    const choices = fc.tuple(
      fc.nat(60),
      fc.array(offset, {minLength: 10, maxLength: 10}),
    );

    for (const [complaintOffset, offsets] of fc.sample(choices, {
      numRuns: 50,
      seed: 1,
    })) {
      const path: TriagePath = {questionSet, ageMonths, steps: []};
      for (const optionOffset of offsets) {
        const [question] = listRemainingQuestions(path);
        if (question) {
          const index =
            question.id === 'complaint' ? complaintOffset : optionOffset;
          const option = question.options.at(
            -1 - (index % question.options.length),
          )!;
          path.steps.push({question, option});
        }
      }
      const session = await api.post(
        `/patients/${patient.id}/triage-sessions`,
        {
          id: crypto.randomUUID(),
          questionSetId: questionSet.id,
          answers: path.steps.map(({question, option}) => ({
            questionId: question.id,
            value: option.id,
          })),
        },
      );
      expect(session.outcome).toBe(getOutcome(path));
    }
  });
});

test('patients get only the contact routes until a GP publishes the set', async ({
  openApp,
  createApiClient,
}) => {
  const gpApi = await createApiClient('gp');
  const page = await openApp('patient');
  await completeTriage(page, gpApi, {contact_route: 'appointment'});
  await expect(findHeading(page, 'Book an appointment')).toBeVisible();

  const desk = await openApp('gp');
  await openMoreRows(desk, ['Triage questions']);
  await pressButton(desk, 'Publish for our patients');
  await pressButton(desk, 'Publish');
  await expect(desk.getByText('which Dr M. Visser published')).toBeVisible();

  await restartApp(page);
  // The stored set shows first, and a session keeps the set with which it starts.
  const setResponse = page.waitForResponse(/\/question-set$/);
  await openTriage(page);
  const questionSet = await (await setResponse).json();
  await answerQuestions(page, questionSet, ANSWERS.selfcare);
  await expect(findHeading(page, 'What you can do')).toBeVisible();
});
