import type {ReactElement} from 'react';
import type {Control, FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormDateField} from '../../components';
import {addCalendarDays} from '../../utils/calendarDates';
import {parseTypedDate} from '../../utils/parseDate';

const MAX_RANGE_DAY_COUNT = 365;

interface DateRange {
  startDate: string;
  endDate: string;
}

/** The form's `endDate`, validated against its `startDate`. */
export function EndDateField<Values extends DateRange>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const {t} = useTranslation('schedule');

  function validateRange({startDate, endDate}: DateRange): true | string {
    // An incomplete `startDate` is reported by its own field.
    if (parseTypedDate(startDate) === null) {
      return true;
    }
    if (endDate < startDate) {
      return t('range.endsBeforeStart');
    }
    return (
      endDate < addCalendarDays(startDate, MAX_RANGE_DAY_COUNT) ||
      t('range.tooLong')
    );
  }

  return (
    <FormDateField
      control={control}
      name={'endDate' as FieldPath<Values>}
      label={t('add.lastDate')}
      rules={{
        required: true,
        validate: (_endDate, values) => validateRange(values),
      }}
    />
  );
}
