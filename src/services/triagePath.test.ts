import {QUESTION_SET} from '../../test/triageData';
import {
  countAgeMonths,
  getById,
  getOutcome,
  listRemainingQuestions,
  type TriagePath,
} from './triagePath';

function buildPath(optionIds: string[], ageMonths = 480) {
  const path: TriagePath = {questionSet: QUESTION_SET, ageMonths, steps: []};
  for (const optionId of optionIds) {
    const [question] = listRemainingQuestions(path);
    path.steps.push({question, option: getById(question.options, optionId)});
  }
  return path;
}

it.each([
  [['Chest pain'], 'emergency'],
  [['None', 'Coughing', 'Hopeless'], 'callPractice'],
  [['None', 'Coughing', 'None', 'Weeks'], 'book'],
  [['None', 'Coughing', 'None', 'Days'], 'selfcare'],
  [['Not sure', 'Coughing', 'None'], 'callPractice'],
  [['Not sure', 'Coughing', 'Breathless'], 'emergency'],
])('ends %j in %s', (optionIds, expected) => {
  const path = buildPath(optionIds);
  expect(listRemainingQuestions(path)).toEqual([]);
  expect(getOutcome(path)).toBe(expected);
});

it.each([
  [59, ['Floppy', 'None', 'Not sure']],
  [60, ['None', 'Not sure']],
  [144, ['Chest pain', 'None', 'Not sure']],
])('offers the options for an age of %i months', (ageMonths, expected) => {
  const [question] = listRemainingQuestions(buildPath([], ageMonths));
  expect(question.options.map(option => option.id)).toEqual(expected);
});

it.each([
  ['2027-02-28', 0],
  ['2027-03-01', 1],
  ['2028-01-31', 12],
])('counts whole months from 2027-01-31 to %s', (today, expected) => {
  expect(countAgeMonths('2027-01-31', today)).toBe(expected);
});
