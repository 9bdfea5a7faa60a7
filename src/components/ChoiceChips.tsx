import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, useThemedStyles} from '../theme';
import type {Palette} from '../theme';
import {AppText} from './AppText';
import {FieldFrame} from './FieldFrame';
import type {FieldTexts} from './FieldFrame';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';

interface ChipsProps<Value> extends FieldTexts {
  options: readonly {value: Value; label: string; icon?: IconName}[];
  isLabelHidden?: boolean;
}

function ChipGroup<Value extends string | number>({
  options,
  chipRole,
  selectedValues,
  onPress,
  ...frameProps
}: ChipsProps<Value> & {
  chipRole: 'radio' | 'checkbox';
  selectedValues: readonly (Value | null | undefined)[];
  onPress: (value: Value) => void;
}): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <FieldFrame {...frameProps}>
      <View
        role={chipRole === 'radio' ? 'radiogroup' : 'group'}
        aria-label={frameProps.label}
        style={styles.group}>
        {options.map(({value, label, icon}) => {
          const isSelected = selectedValues.includes(value);
          const color = isSelected ? 'onPrimary' : 'accentText';
          return (
            <Touchable
              key={value}
              role={chipRole}
              label={label}
              aria-checked={isSelected}
              onPress={() => onPress(value)}
              style={[styles.chip, isSelected && styles.selectedChip]}>
              {icon && <Icon name={icon} size={20} color={color} />}
              <AppText variant="label" color={color} style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

export function ChoiceChips<Value extends string | number>({
  value,
  onChange,
  ...groupProps
}: ChipsProps<Value> & {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}): ReactElement {
  return (
    <ChipGroup
      {...groupProps}
      chipRole="radio"
      selectedValues={[value]}
      onPress={onChange}
    />
  );
}

export function MultiChoiceChips<Value extends string | number>({
  values,
  onChange,
  ...groupProps
}: ChipsProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}): ReactElement {
  function toggleValue(value: Value): void {
    onChange(
      values.includes(value)
        ? values.filter(otherValue => otherValue !== value)
        : [...values, value],
    );
  }
  return (
    <ChipGroup
      {...groupProps}
      chipRole="checkbox"
      selectedValues={values}
      onPress={toggleValue}
    />
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    chip: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderColor: palette.primary,
      borderRadius: radii.xl,
      backgroundColor: palette.card,
    },
    selectedChip: {backgroundColor: palette.primary},
    label: {flexShrink: 1},
  });
