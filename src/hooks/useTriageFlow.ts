import {useState} from 'react';
import type {
  TriageOutcome,
  TriageQuestion,
  TriageQuestionSet,
} from '../api/triage';
import {
  countAgeMonths,
  findComplaintFlow,
  getById,
  getOutcome,
  listRemainingQuestions,
  type TriagePath,
} from '../services/triagePath';
import {createUuid} from '../utils/createUuid';
import {type SessionSave, useSessionSave} from './triage';
import {useActivePatient} from './useActivePatient';
import {useDateFormatter} from './useDateFormatter';
import {useNow} from './useNow';

/** Stands in for the length of a complaint's flow until the complaint is known. */
const TYPICAL_FLOW_LENGTH = 4;

export interface TriageFlowState {
  path: TriagePath;
  /** Undefined once the path is complete. */
  question: TriageQuestion | undefined;
  /** Null until the path is complete. */
  outcome: TriageOutcome | null;
  /** From 0 to 1. */
  progress: number;
  /** The answer that `question` had before the patient went back to it. */
  earlierOptionId: string | undefined;
  save: SessionSave;
  answerQuestion: (optionId: string) => void;
  undoAnswer: () => void;
}

function estimateProgress(path: TriagePath, remainingCount: number): number {
  const isComplaintPending =
    path.questionSet.startFlowId === 'start' && !findComplaintFlow(path);
  const unknownCount = isComplaintPending ? TYPICAL_FLOW_LENGTH : 0;
  const position = path.steps.length + 1;
  return position / (position + remainingCount + unknownCount);
}

/** Walks the question set for the active patient, and saves the session at the last answer. */
export function useTriageFlow(questionSet: TriageQuestionSet): TriageFlowState {
  const patient = useActivePatient();
  const today = useDateFormatter().formatIsoDate(useNow());
  const save = useSessionSave(patient.id);
  // From the first answer on, the path keeps its set even if a newer one arrives.
  const [answeredPath, setAnsweredPath] = useState<TriagePath>();
  const [optionIds, setOptionIds] = useState<Record<string, string>>({});

  const ageMonths = countAgeMonths(patient.birthDate, today);
  const path = answeredPath ?? {questionSet, ageMonths, steps: []};
  const remainingQuestions = listRemainingQuestions(path);
  const question = remainingQuestions[0];

  function answerQuestion(optionId: string): void {
    if (!question) {
      return;
    }
    const option = getById(question.options, optionId);
    const nextPath = {...path, steps: [...path.steps, {question, option}]};
    setAnsweredPath(nextPath);
    setOptionIds({...optionIds, [question.id]: optionId});
    if (listRemainingQuestions(nextPath).length === 0) {
      save.mutate({
        id: createUuid(),
        questionSetId: path.questionSet.id,
        startFlowId: path.questionSet.startFlowId,
        answers: nextPath.steps.map(step => ({
          questionId: step.question.id,
          value: step.option.id,
        })),
      });
    }
  }

  return {
    path,
    question,
    outcome: question ? null : getOutcome(path),
    progress: estimateProgress(path, remainingQuestions.length),
    earlierOptionId: question && optionIds[question.id],
    save,
    answerQuestion,
    undoAnswer: () =>
      setAnsweredPath({...path, steps: path.steps.slice(0, -1)}),
  };
}
