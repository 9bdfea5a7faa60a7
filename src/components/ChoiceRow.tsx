import {Fragment, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, useLayout, useThemedStyles} from '../theme';
import type {Palette, Tone} from '../theme';
import {joinLabels} from './accessibility';
import {Divider} from './Divider';
import {FieldFrame} from './FieldFrame';
import type {FieldTexts} from './FieldFrame';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Pill} from './Pill';
import {RowTexts} from './RowTexts';
import {Touchable} from './Touchable';
import type {PressHandler} from './Touchable';

const INDICATOR_ICONS = {
  radio: {
    on: 'radiobox-marked',
    off: 'radiobox-blank',
    disabled: 'circle-off-outline',
  },
  checkbox: {
    on: 'checkbox-marked',
    off: 'checkbox-blank-outline',
    disabled: 'checkbox-blank-off-outline',
  },
} as const;

interface ChoiceContent {
  label: string;
  description?: string;
  icon?: IconName;
  /** Disables the row and is shown in a pill. */
  disabledReason?: string;
  disabledTone?: Tone;
}

interface ChoiceRowProps extends ChoiceContent {
  role: keyof typeof INDICATOR_ICONS;
  isJoined?: boolean;
  isSelected: boolean;
  onPress: PressHandler;
}

function ChoiceRow({
  role,
  label,
  description,
  icon,
  disabledReason,
  disabledTone,
  isJoined,
  isSelected,
  onPress,
}: ChoiceRowProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  const isDisabled = Boolean(disabledReason);
  return (
    <Touchable
      role={role}
      label={joinLabels(label, description, disabledReason)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.row,
        isJoined && styles.joinedRow,
        isLargeText && styles.compact,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}>
      {isDisabled ? (
        <Icon name={INDICATOR_ICONS[role].disabled} color="controlBorder" />
      ) : (
        <Icon name={INDICATOR_ICONS[role][isSelected ? 'on' : 'off']} />
      )}
      <View style={styles.texts}>
        <RowTexts
          label={label}
          description={description}
          variant={isSelected || description ? 'bodyStrong' : 'body'}
        />
        {disabledReason ? (
          <View style={styles.reason}>
            <Pill label={disabledReason} tone={disabledTone} />
          </View>
        ) : null}
      </View>
      {icon && !isLargeText && <Icon name={icon} />}
    </Touchable>
  );
}

interface CheckboxRowProps extends ChoiceContent {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  isChecked,
  onChange,
  ...content
}: CheckboxRowProps): ReactElement {
  return (
    <ChoiceRow
      {...content}
      role="checkbox"
      isSelected={isChecked}
      onPress={() => onChange(!isChecked)}
    />
  );
}

interface RadioGroupProps<Value> extends FieldTexts {
  options: readonly (ChoiceContent & {value: Value})[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isLabelHidden?: boolean;
  /** Draws the options as one divided card, which shortens a long list. */
  isJoined?: boolean;
}

export function RadioGroup<Value extends string | number>({
  options,
  value,
  onChange,
  isJoined,
  ...frameProps
}: RadioGroupProps<Value>): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <FieldFrame {...frameProps}>
      <View
        role="radiogroup"
        aria-label={frameProps.label}
        style={isJoined ? styles.joinedGroup : styles.group}>
        {options.map((option, index) => (
          <Fragment key={option.value}>
            {isJoined && index > 0 && <Divider />}
            <ChoiceRow
              {...option}
              role="radio"
              isJoined={isJoined}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </Fragment>
        ))}
      </View>
    </FieldFrame>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    group: {gap: spacing.md},
    row: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: 15,
      borderWidth: 1,
      borderColor: palette.controlBorder,
      borderRadius: radii.md,
      backgroundColor: palette.card,
    },
    joinedGroup: {
      borderWidth: 1,
      borderColor: palette.controlBorder,
      borderRadius: radii.md,
      backgroundColor: palette.card,
    },
    joinedRow: {padding: 10, borderWidth: 0},
    compact: {gap: spacing.sm, padding: spacing.sm},
    selected: {
      borderColor: palette.primary,
      backgroundColor: palette.tint,
      boxShadow: `inset 0 0 0 1px ${palette.primary}`,
    },
    disabled: {borderColor: palette.divider},
    texts: {flex: 1},
    reason: {marginTop: 6},
  });
