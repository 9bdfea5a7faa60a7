import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, type IconName} from '../../components';
import {type ColorName, spacing} from '../../theme';

interface StatusLineProps {
  label: string;
  isOutgoing: boolean;
  icon?: IconName;
  color?: ColorName;
}

/** The time and delivery state beneath a bubble. */
export function StatusLine({
  label,
  isOutgoing,
  icon,
  color = 'secondaryText',
}: StatusLineProps): ReactElement {
  return (
    <View style={[styles.line, isOutgoing && styles.outgoing]}>
      <AppText
        variant="caption"
        color={color}
        align={isOutgoing ? 'right' : 'left'}
        style={styles.label}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={14} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  outgoing: {justifyContent: 'flex-end'},
  label: {flexShrink: 1},
});
