import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, toneColors, useLayout, usePalette} from '../theme';
import type {Tone} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({label, tone = 'neutral', icon}: PillProps): ReactElement {
  const palette = usePalette();
  const {isLargeText} = useLayout();
  const {text, fill} = toneColors[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.pill, {backgroundColor: palette[fill]}]}>
        {icon && <Icon name={icon} size={isLargeText ? 20 : 14} color={text} />}
        <AppText variant="captionStrong" color={text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at its content size in both row and column parents.
  container: {maxWidth: '100%', alignItems: 'flex-start'},
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  label: {flexShrink: 1},
});
