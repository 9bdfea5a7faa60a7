import type {Practice} from '../../api/account';
import type {PracticeChanges} from '../../api/practice';
import {getPeriodsOnWeekday, WEEKDAYS} from '../../utils/openingHours';

export interface PracticeValues extends Required<
  Omit<PracticeChanges, 'openingHours'>
> {
  /** Monday first. A day without periods is closed. */
  days: {periods: {opens: string; closes: string}[]}[];
}

function toRequest({
  days,
  ...details
}: PracticeValues): Required<PracticeChanges> {
  const openingHours = days.flatMap(({periods}, index) =>
    periods.map(({opens, closes}) => ({weekday: index + 1, opens, closes})),
  );
  return {...details, openingHours};
}

export function toPracticeValues(practice: Practice): PracticeValues {
  return {
    name: practice.name,
    address: practice.address,
    phone: practice.phone,
    outOfHoursPhone: practice.outOfHoursPhone,
    replyTimeWorkingDays: practice.replyTimeWorkingDays,
    requiresSecondFactor: practice.requiresSecondFactor,
    days: WEEKDAYS.map(weekday => ({
      periods: getPeriodsOnWeekday(practice.openingHours, weekday).map(
        ({opens, closes}) => ({opens, closes}),
      ),
    })),
  };
}

/** Omits unchanged fields, so that a save does not undo another admin's change to them. */
export function getPracticeChanges(
  initialValues: PracticeValues,
  values: PracticeValues,
): PracticeChanges {
  const initial: Record<string, unknown> = toRequest(initialValues);
  return Object.fromEntries(
    Object.entries(toRequest(values)).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initial[name]),
    ),
  );
}
