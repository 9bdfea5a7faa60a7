import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {TriageQuestionSet, TriageText} from '../../src/api/triage';
import {i18n} from '../../src/i18n';
import {
  getById,
  listRemainingQuestions,
  type TriagePath,
} from '../../src/services/triagePath';
import type {ApiClient} from './ApiClient';

const ADULT_AGE_MONTHS = 58 * 12;

/** Option ids by question id. Every other question is answered with "None of these". */
export type Answers = Record<string, string>;

export const ANSWERS = {
  emergency: {red_flags_vital: 'chest_pressure'},
  callPractice: {complaint: 'wound', wound_urgent: 'bite'},
  book: {complaint: 'cough', cough_duration: 'long'},
  chat: {complaint: 'rash', rash_course: 'persistent'},
  selfcare: {complaint: 'cough', cough_duration: 'days'},
  suicidalThoughts: {complaint: 'mood', suicide_risk: 'thoughts'},
} satisfies Record<string, Answers>;

export async function publishDefaultSet(gpApi: ApiClient) {
  await gpApi.put('/triage/publication', {questionSetId: 'default-1'});
}

export async function openTriage(page: Page, t: TFunction = i18n.t) {
  await page.getByRole('button', {name: t('home:tiles.triage')}).click();
}

interface WalkOptions {
  t?: TFunction;
  /** Selects this question's answer, if `answers` has one, and stays on it. */
  stopAt?: string;
}

/** Answers the open triage as an adult would, finding each option by its text in the set. */
export async function answerQuestions(
  page: Page,
  questionSet: TriageQuestionSet,
  answers: Answers,
  {t = i18n.t, stopAt}: WalkOptions = {},
) {
  const language = await page.evaluate(() => navigator.language.slice(0, 2));
  const locate = (role: 'heading' | 'button' | 'radio', text: TriageText) =>
    page.getByRole(role, {
      name: language === 'nl' ? text.nl : text.en,
      exact: true,
    });
  const path: TriagePath = {
    questionSet,
    ageMonths: ADULT_AGE_MONTHS,
    steps: [],
  };
  for (;;) {
    const [question] = listRemainingQuestions(path);
    if (!question) {
      return;
    }
    await expect(locate('heading', question.text)).toBeVisible();
    if (question.id === stopAt && !answers[question.id]) {
      return;
    }
    const option = getById(question.options, answers[question.id] ?? 'none');
    if (option.groupId) {
      const group = getById(questionSet.groups, option.groupId);
      await locate('button', group.title).click();
    }
    await locate('radio', option.text).click();
    if (question.id === stopAt) {
      return;
    }
    await page
      .getByRole('button', {name: t('common:actions.next'), exact: true})
      .click();
    path.steps.push({question, option});
  }
}
