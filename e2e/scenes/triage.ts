import {
  expect,
  expectTranslation,
  failRequests,
  holdRequests,
  type Scene,
  type SceneContext,
} from '../support';
import {pressButton} from '../support/locators';
import {openMoreRows} from '../support/more';
import {buildRequestScenes} from '../support/requestScenes';
import {
  ANSWERS,
  type Answers,
  answerQuestions,
  openTriage,
} from '../support/triage';

async function walkTriage(
  {page, t, createApiClient}: SceneContext,
  answers: Answers,
  stopAt?: string,
) {
  const api = await createApiClient('patient');
  const questionSet = await api.get('/triage/question-set');
  await openTriage(page, t);
  await answerQuestions(page, questionSet, answers, {t, stopAt});
}

function buildQuestionScene(
  name: string,
  answers: Answers,
  stopAt: string,
): Scene {
  return {
    name,
    persona: 'patient',
    navigate: context => walkTriage(context, answers, stopAt),
  };
}

function buildOutcomeScene(
  name: string,
  answers: Answers,
  expectedTextKey: string,
): Scene {
  return {
    name,
    persona: 'patient',
    async navigate(context) {
      await walkTriage(context, answers);
      await expectTranslation(context, expectedTextKey);
    },
  };
}

async function openReview({page, t}: SceneContext) {
  await openMoreRows(page, [t('triage:review.title')], t);
}

async function openQuestionSet({page, t}: SceneContext) {
  await openMoreRows(page, [t('triage:questionSet.title')], t);
}

export const scenes: Scene[] = [
  buildQuestionScene('red-flags', {}, 'red_flags_vital'),
  {
    name: 'answer-missing',
    persona: 'patient',
    hasHistory: false,
    async navigate(context) {
      await openTriage(context.page, context.t);
      await pressButton(context.page, context.t('common:actions.next'));
      await expectTranslation(context, 'triage:question.answerMissing');
    },
  },
  buildQuestionScene('complaint', ANSWERS.book, 'complaint'),
  buildQuestionScene('question', ANSWERS.book, 'cough_duration'),
  {
    name: 'stop',
    persona: 'patient',
    async navigate(context) {
      await walkTriage(context, {}, 'red_flags_other');
      await context.page
        .getByRole('button', {name: context.t('triage:stop.label')})
        .click();
      await expectTranslation(context, 'triage:stop.title');
    },
  },
  buildOutcomeScene(
    'call',
    ANSWERS.callPractice,
    'triage:outcome.urgentDisclaimer',
  ),
  buildOutcomeScene('emergency', ANSWERS.emergency, 'triage:emergency.title'),
  {
    ...buildOutcomeScene(
      'emergency-unsaved',
      {red_flags_vital: 'airway'},
      'triage:outcome.saveFailed',
    ),
    arrange: ({page}) => failRequests(page, /\/triage-sessions$/),
  },
  buildOutcomeScene(
    'call-with-crisis-line',
    ANSWERS.suicidalThoughts,
    'triage:crisisLine.title',
  ),
  buildOutcomeScene('book', ANSWERS.book, 'triage:outcome.book.title'),
  buildOutcomeScene('chat', ANSWERS.chat, 'triage:outcome.chat.title'),
  {
    ...buildOutcomeScene(
      'selfcare',
      ANSWERS.selfcare,
      'triage:outcome.adviceTitle',
    ),
    viewportHeight: 1300,
  },
  {
    name: 'loading',
    persona: 'patient',
    arrange: ({page}) => holdRequests(page, '/triage/question-set'),
    async navigate({page, t}) {
      await openTriage(page, t);
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'error',
    persona: 'patient',
    arrange: ({page}) => failRequests(page, '/triage/question-set'),
    async navigate(context) {
      await openTriage(context.page, context.t);
      await expectTranslation(context, 'common:loadFailed');
    },
  },
  {
    name: 'review-menu',
    persona: 'gp',
    async navigate(context) {
      await context.page
        .getByRole('tab', {name: context.t('settings:tabs.More')})
        .click();
      await expectTranslation(context, 'triage:questionSet.menuDescription');
    },
  },
  {
    name: 'review',
    persona: 'assistant',
    async navigate(context) {
      await openReview(context);
      await expectTranslation(context, 'triage:levels.emergency');
    },
  },
  {
    name: 'review-empty',
    persona: 'assistant',
    hasHistory: false,
    async navigate(context) {
      await openReview(context);
      await expectTranslation(context, 'triage:review.unreviewed.emptyTitle');
    },
  },
  {
    name: 'session',
    persona: 'assistant',
    async navigate(context) {
      await openReview(context);
      await context.page
        .getByRole('button', {name: 'Jan van der Berg'})
        .click();
      await expectTranslation(context, 'triage:session.answers');
    },
  },
  {
    name: 'question-set',
    persona: 'gp',
    hasHistory: false,
    async navigate(context) {
      await openQuestionSet(context);
      await expectTranslation(context, 'triage:questionSet.unpublished');
    },
  },
  {
    name: 'question-set-publish',
    persona: 'gp',
    hasHistory: false,
    async navigate(context) {
      await openQuestionSet(context);
      await pressButton(context.page, context.t('triage:publish.label'));
      await expectTranslation(context, 'triage:publish.title');
    },
  },
  {
    name: 'question-set-flow',
    persona: 'gp',
    async navigate(context) {
      await openQuestionSet(context);
      await context.page
        .getByRole('button', {name: /^(Cough|Hoesten)$/})
        .click();
      await expectTranslation(context, 'triage:questionSet.minimumOutcome');
    },
  },
  {
    name: 'session-reviewed',
    persona: 'assistant',
    async navigate(context) {
      const {page, t} = context;
      await openReview(context);
      await page.getByRole('button', {name: 'Jan van der Berg'}).click();
      await page
        .getByRole('button', {name: t('triage:session.markReviewed')})
        .click();
      await expect(
        page.getByRole('button', {name: t('inbox:thread.next', {name: ''})}),
      ).toBeVisible();
    },
  },
  ...buildRequestScenes('/triage/sessions', {
    name: 'review',
    persona: 'assistant',
    hasHistory: false,
    navigate: openReview,
  }),
  ...buildRequestScenes('/triage/publication', {
    name: 'question-set',
    persona: 'gp',
    hasHistory: false,
    navigate: openQuestionSet,
  }),
];
