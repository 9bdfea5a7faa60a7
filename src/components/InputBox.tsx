import {useState} from 'react';
import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';
import {
  radii,
  sizes,
  spacing,
  typography,
  useLayout,
  usePalette,
  useThemedStyles,
  useTypography,
} from '../theme';
import type {Palette} from '../theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';

const INPUT_PADDING = 14;
/** The average width of a capital letter at font scale 1. */
const CHARACTER_WIDTH = 11;

export interface InputBoxProps extends TextInputProps {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  isRounded?: boolean;
  /** Scales enlarged text down, at most to its standard size, to keep value in view. */
  shrinksToFit?: boolean;
  ref?: Ref<TextInput>;
}

function getFittingScale(inputWidth: number, value = ''): number {
  const textWidth = Math.max(1, value.length) * CHARACTER_WIDTH;
  return Math.max(1, (inputWidth - 2 * INPUT_PADDING) / textWidth);
}

/** The outlined input shared by all fields. label is spoken, not shown. */
export function InputBox({
  label,
  icon,
  trailing,
  isInvalid,
  isRounded,
  shrinksToFit,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const {isLargeText, fontScale} = useLayout();
  const [inputWidth, setInputWidth] = useState<number>();
  const font = useTypography(
    'body',
    inputWidth && getFittingScale(inputWidth, inputProps.value),
  );
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isRounded && styles.rounded,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {icon && !isLargeText && (
        <View style={styles.icon}>
          <Icon name={icon} size={22} />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.primary}
        maxFontSizeMultiplier={font.maxFontSizeMultiplier}
        onLayout={
          shrinksToFit
            ? event => setInputWidth(event.nativeEvent.layout.width)
            : undefined
        }
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          // A lineHeight shifts single-line text off centre on iOS.
          inputProps.multiline ? font.style : {fontSize: font.style.fontSize},
          // The box keeps its height while the text shrinks.
          shrinksToFit && {
            minHeight: typography.body.lineHeight * fontScale + 2 * spacing.md,
          },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    box: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: palette.controlBorder,
      borderRadius: radii.md,
      backgroundColor: palette.card,
    },
    rounded: {borderRadius: sizes.control / 2},
    focused: {
      borderColor: palette.primary,
      boxShadow: `inset 0 0 0 1px ${palette.primary}`,
    },
    invalid: {
      borderColor: palette.dangerText,
      boxShadow: `inset 0 0 0 1px ${palette.dangerText}`,
    },
    icon: {marginLeft: INPUT_PADDING, marginRight: -spacing.xs},
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: INPUT_PADDING,
      paddingVertical: spacing.md,
      color: palette.text,
      // The box draws the focus ring.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
