import type {ReactElement} from 'react';
import {type Control, type UseFormReturn, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {RECORD_LIMITS, type StaffEntry} from '../../../api/record';
import {ChoiceChips, FormTextField} from '../../../components';
import {groupLabSeries, parseLabNumber} from '../../../services/labResults';
import {spacing, useLayout} from '../../../theme';
import {useLabFormatter} from '../useLabFormatter';
import type {EntryFormValues} from './entryFormValues';

const MAX_CHIP_COUNT = 8;
const TEXT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: RECORD_LIMITS.labText,
} as const;
const NUMBER_PROPS = {
  ...TEXT_PROPS,
  // Android's numeric keypads have no "<" or ">".
  keyboardType: Platform.select({ios: 'numbers-and-punctuation' as const}),
};

interface EarlierTestChipsProps {
  form: UseFormReturn<EntryFormValues>;
  entries: StaffEntry[];
}

/** Copies the name, unit and range of an earlier test, so that the result joins its trend. */
export function EarlierTestChips({
  form: {control, setValue},
  entries,
}: EarlierTestChipsProps): ReactElement | null {
  const {t} = useTranslation('record');
  const {formatNumber} = useLabFormatter();
  const [title, labUnit] = useWatch({control, name: ['title', 'labUnit']});
  const tests = groupLabSeries(
    entries.filter(
      ({kind, status}) => kind === 'lab' && status === 'published',
    ),
  )
    .slice(0, MAX_CHIP_COUNT)
    .map(series => series.latest);

  function copyTest(test: StaffEntry): void {
    const options = {shouldDirty: true, shouldValidate: true};
    setValue('title', test.title, options);
    setValue('labUnit', test.labUnit, options);
    setValue('referenceLow', formatNumber(test.referenceLow), options);
    setValue('referenceHigh', formatNumber(test.referenceHigh), options);
  }

  return tests.length > 0 ? (
    <ChoiceChips
      label={t('form.earlierTests')}
      options={tests.map((test, index) => ({value: index, label: test.title}))}
      value={tests.findIndex(
        test => test.title === title && test.labUnit === labUnit,
      )}
      onChange={index => copyTest(tests[index])}
    />
  ) : null;
}

export function LabFields({
  control,
}: {
  control: Control<EntryFormValues>;
}): ReactElement {
  const {t} = useTranslation('record');
  const {isLargeText} = useLayout();
  const cellStyle = !isLargeText && styles.cell;

  function validateValue(text: string): true | string {
    return (
      text.trim() === '' ||
      parseLabNumber(text) !== null ||
      t('form.invalidNumber')
    );
  }

  function validatePresence(
    text: string,
    {body}: EntryFormValues,
  ): true | string {
    return text.trim() !== '' || body.trim() !== '' || t('form.resultRequired');
  }

  function validateBound(text: string): true | string {
    return /[<>]/.test(text) ? t('form.invalidNumber') : validateValue(text);
  }

  function validateOrder(text: string, values: EntryFormValues): true | string {
    const low = parseLabNumber(values.referenceLow) ?? -Infinity;
    return low <= (parseLabNumber(text) ?? Infinity) || t('form.reversedRange');
  }

  return (
    <>
      <FormTextField
        {...NUMBER_PROPS}
        control={control}
        name="labValue"
        rules={{validate: {validateValue, validatePresence}}}
        label={t('form.value')}
        hint={t('form.valueHint')}
      />
      <FormTextField
        {...TEXT_PROPS}
        control={control}
        name="labUnit"
        label={t('form.unit')}
      />
      <View style={[styles.range, !isLargeText && styles.row]}>
        <View style={cellStyle}>
          <FormTextField
            {...NUMBER_PROPS}
            control={control}
            name="referenceLow"
            rules={{validate: validateBound, deps: 'referenceHigh'}}
            label={t('form.referenceLow')}
          />
        </View>
        <View style={cellStyle}>
          <FormTextField
            {...NUMBER_PROPS}
            control={control}
            name="referenceHigh"
            rules={{validate: {validateBound, validateOrder}}}
            label={t('form.referenceHigh')}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  range: {gap: spacing.lg},
  row: {flexDirection: 'row'},
  cell: {flex: 1},
});
