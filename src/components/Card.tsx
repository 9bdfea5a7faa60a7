import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {buildCardSurface, spacing, useThemedStyles} from '../theme';
import type {Palette} from '../theme';
import {Touchable} from './Touchable';
import type {PressHandler} from './Touchable';

type CardProps = {
  /** Draws the coloured left edge. The label must state it in words. */
  isUnread?: boolean;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & (
  {onPress: PressHandler; label: string} | {onPress?: undefined; label?: string}
);

/** A card with a label is one focus stop, so it must contain no controls. */
export function Card({
  isUnread,
  isSelected,
  onPress,
  label,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const cardStyle = [
    styles.card,
    isUnread && styles.unread,
    isSelected && styles.selected,
    style,
  ];
  if (onPress) {
    return (
      <Touchable
        label={label}
        // aria-selected is not valid on a button.
        accessibilityState={{selected: isSelected}}
        onPress={onPress}
        style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'group' : undefined}
      aria-label={label}
      style={cardStyle}>
      {children}
    </View>
  );
}

const UNREAD_EDGE_WIDTH = 4;

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {...buildCardSurface(palette), padding: spacing.lg, gap: spacing.sm},
    unread: {
      borderLeftWidth: UNREAD_EDGE_WIDTH,
      borderLeftColor: palette.primary,
      paddingLeft: spacing.lg - UNREAD_EDGE_WIDTH,
    },
    selected: {
      borderLeftWidth: 0,
      paddingLeft: spacing.lg,
      backgroundColor: palette.tint,
      boxShadow: `inset 0 0 0 2px ${palette.primary}`,
    },
  });
