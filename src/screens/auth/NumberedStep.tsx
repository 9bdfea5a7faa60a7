import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components';
import {
  type Palette,
  radii,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../theme';

const BADGE_SIZE = 28;

export function NumberedStep({
  number,
  text,
}: {
  number: number;
  text: string;
}): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  if (isLargeText) {
    return <AppText>{`${number}. ${text}`}</AppText>;
  }
  return (
    <View accessible style={styles.row}>
      <View style={styles.badge}>
        <AppText variant="label" color="accentText" maxScale={1.3}>
          {number}
        </AppText>
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
    badge: {
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: palette.tint,
    },
    text: {flex: 1, paddingTop: 2},
  });
