import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radii, sizes, spacing, useLayout, useThemedStyles} from '../theme';
import type {Palette} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {ScreenFooter} from './ScreenFrame';
import {Touchable} from './Touchable';
import type {PressHandler} from './Touchable';

export interface FloatingButtonProps {
  label: string;
  icon: IconName;
  onPress: PressHandler;
}

/** Floats over the bottom right corner of its parent. In large text it would cover a row, so it becomes a footer. */
export function FloatingButton({
  label,
  icon,
  onPress,
}: FloatingButtonProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  if (isLargeText) {
    return (
      <ScreenFooter bottomInset={0}>
        <Button label={label} onPress={onPress} />
      </ScreenFooter>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} color="onPrimary" />
      <AppText variant="bodyStrong" color="onPrimary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.lg,
      maxWidth: '90%',
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: palette.primary,
      boxShadow: `0 3px 10px ${palette.strongShadow}`,
    },
    label: {flexShrink: 1},
  });
