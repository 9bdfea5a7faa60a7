/**
 * Evaluates answers on the device, so that a red flag needs no connection.
 * The server applies the same rules in triage/rules/paths.py and has the last word.
 */
import type {
  TriageFlow,
  TriageOption,
  TriageOutcome,
  TriageQuestion,
  TriageQuestionSet,
} from '../api/triage';

const URGENCY: Record<TriageOutcome, number> = {
  selfcare: 1,
  chat: 2,
  book: 3,
  callPractice: 4,
  emergency: 5,
};

interface TriageStep {
  question: TriageQuestion;
  option: TriageOption;
}

/** The answers so far, and the flow to which they have led. */
export interface TriagePath {
  questionSet: TriageQuestionSet;
  ageMonths: number;
  steps: TriageStep[];
}

function getUrgency(outcome: TriageOutcome | null): number {
  return outcome ? URGENCY[outcome] : 0;
}

export function getById<Item extends {id: string}>(
  items: Item[],
  id: string,
): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new Error('The question set refers to an id that it does not define');
  }
  return item;
}

/** Both dates are 'YYYY-MM-DD'. */
export function countAgeMonths(birthDate: string, today: string): number {
  const getDifference = (start: number, end: number): number =>
    Number(today.slice(start, end)) - Number(birthDate.slice(start, end));
  const monthCount = getDifference(0, 4) * 12 + getDifference(5, 7);
  return Math.max(0, getDifference(8, 10) < 0 ? monthCount - 1 : monthCount);
}

function includesAge(
  {fromMonths, underMonths}: TriageQuestion | TriageOption,
  ageMonths: number,
): boolean {
  return (
    ageMonths >= (fromMonths ?? 0) && ageMonths < (underMonths ?? Infinity)
  );
}

/** Returns the flow that the last `goTo` chose, which is the patient's complaint. */
export function findComplaintFlow(path: TriagePath): TriageFlow | undefined {
  const flowId = path.steps.flatMap(step => step.option.goTo ?? []).pop();
  return flowId ? getById(path.questionSet.flows, flowId) : undefined;
}

export function getFlow(path: TriagePath): TriageFlow {
  const {flows, startFlowId} = path.questionSet;
  return findComplaintFlow(path) ?? getById(flows, startFlowId);
}

export function getOutcome(path: TriagePath): TriageOutcome | null {
  return path.steps.reduce(
    (outcome, {option}) =>
      getUrgency(option.outcome) > getUrgency(outcome)
        ? option.outcome
        : outcome,
    getFlow(path).minimumOutcome,
  );
}

/** Returns the unanswered questions that can still change the result, with this age's options. */
export function listRemainingQuestions(path: TriagePath): TriageQuestion[] {
  const {questionSet, ageMonths, steps} = path;
  const urgency = getUrgency(getOutcome(path));
  if (urgency === URGENCY.emergency) {
    return [];
  }
  return getFlow(path)
    .questionIds.filter(id => steps.every(step => step.question.id !== id))
    .map(id => getById(questionSet.questions, id))
    .filter(question => includesAge(question, ageMonths))
    .map(question => ({
      ...question,
      options: question.options.filter(option =>
        includesAge(option, ageMonths),
      ),
    }))
    .filter(question =>
      question.options.some(
        option => option.goTo || getUrgency(option.outcome) > urgency,
      ),
    );
}
