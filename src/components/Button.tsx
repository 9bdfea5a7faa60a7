import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {radii, sizes, spacing, useLayout, usePalette} from '../theme';
import type {ColorName} from '../theme';
import {AppText, MAX_CONTROL_TEXT_SCALE} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';
import type {PressHandler} from './Touchable';

interface ButtonColors {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: {text: 'onPrimary', fill: 'primary'},
  outline: {text: 'accentText', border: 'primary'},
  text: {text: 'accentText'},
  danger: {text: 'onBrand', fill: 'emergency'},
  dangerOutline: {text: 'dangerText', border: 'dangerText'},
  onBrand: {text: 'accentText', fill: 'card', border: 'primary'},
  onBrandText: {text: 'onBrand'},
} as const satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = {
  text: 'neutralText',
  fill: 'neutralFill',
};

export type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isPill?: boolean;
  isLoading?: boolean;
  /** Disables the button and is shown beneath it. */
  disabledReason?: string;
  /** Replaces label for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isPill = false,
  isLoading = false,
  disabledReason,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const {isLargeText} = useLayout();
  const colors: ButtonColors = disabledReason
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  return (
    <View style={[styles.container, style]}>
      <Touchable
        label={accessibilityLabel}
        accessibilityHint={disabledReason}
        aria-busy={isLoading}
        disabled={isLoading || Boolean(disabledReason)}
        onPress={onPress}
        style={[
          styles.button,
          isCompact && styles.compact,
          isLargeText && styles.largeText,
          isPill && styles.pill,
          colors.fill && {backgroundColor: palette[colors.fill]},
          colors.border && [
            styles.outlined,
            {borderColor: palette[colors.border]},
          ],
        ]}>
        {isLoading && (
          <ActivityIndicator aria-hidden color={palette[colors.text]} />
        )}
        {icon && !isLoading && !isLargeText && (
          <Icon name={icon} size={22} color={colors.text} />
        )}
        <AppText
          variant={isCompact ? 'label' : 'bodyStrong'}
          color={colors.text}
          align="center"
          maxScale={MAX_CONTROL_TEXT_SCALE}
          style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      {disabledReason ? (
        <AppText
          variant="small"
          maxScale={1.5}
          color={variant.startsWith('onBrand') ? 'onBrand' : 'secondaryText'}
          align="center">
          {disabledReason}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm, maxWidth: '100%'},
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: {minHeight: sizes.touchTarget},
  largeText: {paddingHorizontal: spacing.md},
  pill: {borderRadius: radii.pill},
  outlined: {borderWidth: 1},
  label: {flexShrink: 1},
});
