import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, useThemedStyles} from '../theme';
import type {Palette} from '../theme';
import {AppText} from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing for count=0. The parent's label must state the count. */
export function CountBadge({count}: {count: number}): ReactElement | null {
  const styles = useThemedStyles(buildStyles);
  if (count <= 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="captionStrong" color="onBrand" maxScale={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    badge: {
      minWidth: 20,
      minHeight: 20,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: radii.pill,
      backgroundColor: palette.emergency,
    },
  });
