import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable} from '../../components';
import {type Palette, radii, useThemedStyles} from '../../theme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const REGULAR_METRICS = {
  key: {width: 72, height: 72},
  rowGap: 16,
  columnGap: 36,
};
const COMPACT_METRICS = {
  key: {width: 80, height: 52},
  rowGap: 8,
  columnGap: 16,
};

interface KeypadProps {
  isCompact: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({
  isCompact,
  onDigit,
  onDelete,
}: KeypadProps): ReactElement {
  const {t} = useTranslation('pin');
  const styles = useThemedStyles(buildStyles);
  const {
    key: keySize,
    rowGap,
    columnGap,
  } = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const rowStyle = [styles.row, {columnGap}];

  const renderDigit = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      label={digit}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digitKey, keySize]}>
      <AppText variant="display">{digit}</AppText>
    </Touchable>
  );

  return (
    <View style={{rowGap}}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={keySize} />
        {renderDigit('0')}
        <Touchable
          label={t('deleteDigit')}
          onPress={onDelete}
          style={[styles.key, keySize]}>
          <Icon name="backspace-outline" size={28} color="text" />
        </Touchable>
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {flexDirection: 'row', justifyContent: 'center'},
    key: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    digitKey: {backgroundColor: palette.tint},
  });
