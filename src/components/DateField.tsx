import {useState} from 'react';
import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TextInput} from 'react-native';
import {spacing, useLayout} from '../theme';
import {parseTypedDate} from '../utils/parseDate';
import {AppText} from './AppText';
import {FieldFrame} from './FieldFrame';
import type {FieldTexts} from './FieldFrame';
import {InputBox} from './InputBox';

const DATE_PARTS = [
  {name: 'day', digitCount: 2},
  {name: 'month', digitCount: 2},
  {name: 'year', digitCount: 4},
] as const;
const BOX_PADDING_WIDTH = 40;
const DIGIT_WIDTH = 14;

type DateParts = Record<(typeof DATE_PARTS)[number]['name'], string>;

function splitDate(value: string): DateParts {
  const [year = '', month = '', day = ''] = value.split('-');
  return {day, month, year};
}

function joinDate({day, month, year}: DateParts): string {
  const text = day || month || year ? `${year}-${month}-${day}` : '';
  return parseTypedDate(text) ?? text;
}

export interface ParsedFieldProps extends FieldTexts {
  value: string;
  onChange: (value: string) => void;
  ref?: Ref<TextInput>;
}

/**
 * Three number boxes. value is YYYY-MM-DD for an existing date, '' when all are
 * empty, and otherwise text that parseTypedDate rejects.
 */
export function DateField({
  value,
  onChange,
  ref,
  ...texts
}: ParsedFieldProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useLayout();
  // Keeps the typed digits, so that "1" is not padded to "01" before "14" is complete.
  const [typedParts, setTypedParts] = useState(() => splitDate(value));
  const parts = joinDate(typedParts) === value ? typedParts : splitDate(value);

  function changePart(name: keyof DateParts, text: string): void {
    const nextParts = {...parts, [name]: text.replace(/\D/g, '')};
    setTypedParts(nextParts);
    onChange(joinDate(nextParts));
  }

  return (
    <FieldFrame {...texts}>
      <View style={styles.row}>
        {DATE_PARTS.map(({name, digitCount}, index) => (
          <View
            key={name}
            style={[
              styles.part,
              {width: BOX_PADDING_WIDTH + digitCount * DIGIT_WIDTH * fontScale},
            ]}>
            <AppText aria-hidden variant="small" color="secondaryText">
              {t(`fields.${name}`)}
            </AppText>
            <InputBox
              ref={index === 0 ? ref : undefined}
              label={`${texts.label}, ${t(`fields.${name}`)}`}
              placeholder={t(`fields.${name}Placeholder`)}
              value={parts[name]}
              onChangeText={text => changePart(name, text)}
              inputMode="numeric"
              maxLength={digitCount}
              isInvalid={Boolean(texts.error)}
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  part: {gap: 2},
});
