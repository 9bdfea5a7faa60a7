import type {ReactElement} from 'react';
import {useFieldArray, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormTimeField, InlineAction, SwitchRow} from '../../components';
import {spacing, useLayout} from '../../theme';
import type {Weekday} from '../../utils/openingHours';
import type {PracticeValues} from './practiceForm';

const MAX_PERIOD_COUNT = 3;
const DEFAULT_PERIOD = {opens: '08:00', closes: '17:00'};

interface OpeningDayFieldsProps {
  form: UseFormReturn<PracticeValues>;
  weekday: Weekday;
}

export function OpeningDayFields({
  form: {control, getValues},
  weekday,
}: OpeningDayFieldsProps): ReactElement {
  const {t} = useTranslation(['admin', 'settings']);
  const {isLargeText} = useLayout();
  const dayIndex = weekday - 1;
  const name = `days.${dayIndex}.periods` as const;
  const {fields, append, remove, replace} = useFieldArray({control, name});
  const day = t(`settings:weekdays.${weekday}`);
  const isOpen = fields.length > 0;

  /** Copies the hours of the nearest earlier open day, so that a week is typed once. */
  function openDay(): void {
    const earlierDays = getValues('days').slice(0, dayIndex);
    const openDays = earlierDays.filter(({periods}) => periods.length > 0);
    replace(openDays.at(-1)?.periods ?? [DEFAULT_PERIOD]);
  }

  function getTime(
    values: PracticeValues,
    index: number,
    edge: 'opens' | 'closes',
  ): string {
    return values.days[dayIndex]?.periods[index]?.[edge] ?? '';
  }

  return (
    <View>
      <SwitchRow
        label={day.charAt(0).toUpperCase() + day.slice(1)}
        description={isOpen ? undefined : t('settings:practice.closed')}
        value={isOpen}
        onChange={() => (isOpen ? replace([]) : openDay())}
      />
      {isOpen && (
        <View
          role="group"
          aria-label={t('practice.dayHours', {day})}
          style={styles.periods}>
          {fields.map(({id}, index) => (
            <View key={id} style={[styles.period, !isLargeText && styles.row]}>
              <View style={!isLargeText && styles.column}>
                <FormTimeField
                  control={control}
                  name={`${name}.${index}.opens`}
                  label={t('practice.opens')}
                  rules={{
                    required: true,
                    validate: (opens, values) =>
                      opens >= getTime(values, index - 1, 'closes') ||
                      t('practice.overlap'),
                  }}
                />
              </View>
              <View style={!isLargeText && styles.column}>
                <FormTimeField
                  control={control}
                  name={`${name}.${index}.closes`}
                  label={t('practice.closes')}
                  rules={{
                    required: true,
                    validate: (closes, values) =>
                      closes > getTime(values, index, 'opens') ||
                      t('practice.closesTooEarly'),
                  }}
                />
              </View>
            </View>
          ))}
          <View style={styles.actions}>
            {fields.length < MAX_PERIOD_COUNT && (
              <InlineAction
                label={t('practice.addPeriod')}
                onPress={() => append({opens: '', closes: ''})}
              />
            )}
            {fields.length > 1 && (
              <InlineAction
                label={t('practice.removePeriod')}
                color="dangerText"
                onPress={() => remove(fields.length - 1)}
              />
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  periods: {gap: spacing.sm, paddingBottom: spacing.md},
  period: {gap: spacing.md},
  row: {flexDirection: 'row'},
  column: {flex: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
