import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, useLayout} from '../theme';
import {joinLabels} from './accessibility';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface FactRowProps {
  label: string;
  value: string;
  icon?: IconName;
  /** Replaces value for screen readers, as for a phone number. */
  spokenValue?: string;
}

export function FactRow({
  label,
  value,
  icon,
  spokenValue = value,
}: FactRowProps): ReactElement {
  const {isLargeText} = useLayout();
  return (
    <View
      accessible
      role="group"
      aria-label={joinLabels(label, spokenValue)}
      style={styles.row}>
      {icon && !isLargeText && <IconTile icon={icon} />}
      <View style={styles.texts}>
        <AppText variant="small" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
