import type {ReactElement} from 'react';
import {type Control, Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SlotPattern} from '../../api/slots';
import {FormDateField, FormTimeField, MultiChoiceChips} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';
import {getWeekStart, listWeekDates} from '../../utils/calendarDates';
import {EndDateField} from './EndDateField';

/** Both times are HH:mm. */
function getMinutesBetween(startTime: string, endTime: string): number {
  const toMinutes = (time: string): number =>
    Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return toMinutes(endTime) - toMinutes(startTime);
}

export function PatternFields({
  control,
}: {
  control: Control<SlotPattern>;
}): ReactElement {
  const {t} = useTranslation(['schedule', 'appointments']);
  const {formatIsoDate, formatPattern} = useDateFormatter();
  const weekdayOptions = listWeekDates(
    getWeekStart(formatIsoDate(Date.now())),
  ).map((date, index) => ({
    value: index + 1,
    label: formatPattern(date, t('appointments:calendar.weekdayPattern')),
  }));
  return (
    <>
      <Controller
        control={control}
        name="weekdays"
        rules={{
          validate: weekdays =>
            weekdays.length > 0 || t('add.weekdaysRequired'),
        }}
        render={({field, fieldState}) => (
          <MultiChoiceChips
            label={t('add.weekdays')}
            options={weekdayOptions}
            values={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <View style={styles.row}>
        <View style={styles.time}>
          <FormTimeField
            control={control}
            name="startTime"
            label={t('add.startTime')}
            rules={{required: true}}
          />
        </View>
        <View style={styles.time}>
          <FormTimeField
            control={control}
            name="endTime"
            label={t('add.endTime')}
            rules={{
              required: true,
              validate: (endTime, {startTime, durationMin}) =>
                getMinutesBetween(startTime, endTime) < durationMin
                  ? t('add.tooShort')
                  : true,
            }}
          />
        </View>
      </View>
      <FormDateField
        control={control}
        name="startDate"
        label={t('add.firstDate')}
        rules={{required: true}}
      />
      <EndDateField control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  time: {flex: 1},
});
