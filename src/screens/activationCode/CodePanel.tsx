import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, joinLabels} from '../../components';
import {type Palette, radii, spacing, useThemedStyles} from '../../theme';
import {formatDigitsForSpeech} from '../../utils/formatText';

interface CodePanelProps {
  label: string;
  /** Groups of characters, separated by spaces or dashes. */
  code: string;
  variant?: 'title' | 'bodyStrong';
}

/** A code to read out or copy. Screen readers spell it, with a pause after each group. */
export function CodePanel({
  label,
  code,
  variant = 'title',
}: CodePanelProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const spokenGroups = code.split(/[ -]/).map(formatDigitsForSpeech);
  return (
    <View
      accessible
      role="group"
      aria-label={joinLabels(label, ...spokenGroups)}
      style={styles.panel}>
      <AppText variant="small" color="secondaryText" align="center">
        {label}
      </AppText>
      <AppText selectable variant={variant} align="center" style={styles.code}>
        {code}
      </AppText>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: {
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.md,
      borderRadius: radii.md,
      backgroundColor: palette.tint,
    },
    code: {letterSpacing: 1.5},
  });
