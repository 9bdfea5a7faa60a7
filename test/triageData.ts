import type {
  TriageFlow,
  TriageOption,
  TriageQuestion,
  TriageQuestionSet,
} from '../src/api/triage';

const ANY_AGE = {fromMonths: null, underMonths: null};

const buildText = (en: string) => ({en, nl: `${en} (nl)`});

/** The id of an option or question is also its English text. */
function buildOption(id: string, fields: Partial<TriageOption> = {}) {
  return {
    id,
    text: buildText(id),
    ...ANY_AGE,
    outcome: null,
    goTo: null,
    groupId: null,
    showsCrisisLine: false,
    note: null,
    ...fields,
  };
}

function buildQuestion(id: string, options: TriageOption[]): TriageQuestion {
  return {id, text: buildText(id), ...ANY_AGE, help: null, options};
}

function buildFlow(id: string, fields: Partial<TriageFlow>): TriageFlow {
  return {
    id,
    title: buildText(id),
    minimumOutcome: null,
    questionIds: [],
    advice: [],
    contactIf: [],
    ...fields,
  };
}

export const QUESTION_SET: TriageQuestionSet = {
  id: 'test-1',
  startFlowId: 'start',
  groups: [{id: 'airways', title: buildText('Airways'), icon: 'lungs'}],
  flows: [
    buildFlow('start', {questionIds: ['Red flags?', 'Complaint?']}),
    buildFlow('Cough', {
      minimumOutcome: 'selfcare',
      questionIds: ['Danger?', 'Duration?'],
      advice: [buildText('Drink enough.')],
      contactIf: [buildText('Fever comes back.')],
    }),
  ],
  questions: [
    buildQuestion('Red flags?', [
      buildOption('Chest pain', {outcome: 'emergency', fromMonths: 144}),
      buildOption('Floppy', {outcome: 'emergency', underMonths: 60}),
      buildOption('None'),
      buildOption('Not sure', {outcome: 'callPractice'}),
    ]),
    buildQuestion('Complaint?', [
      buildOption('Coughing', {goTo: 'Cough', groupId: 'airways'}),
    ]),
    buildQuestion('Danger?', [
      buildOption('Breathless', {outcome: 'emergency'}),
      buildOption('Hopeless', {outcome: 'callPractice', showsCrisisLine: true}),
      buildOption('None'),
    ]),
    buildQuestion('Duration?', [
      buildOption('Weeks', {outcome: 'book'}),
      buildOption('Days', {outcome: 'selfcare'}),
    ]),
  ],
};
