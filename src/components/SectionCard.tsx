import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, useLayout} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import type {IconName} from './Icon';

interface SectionCardProps {
  title: string;
  icon?: IconName;
  /** A Pill or compact Button at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
}

export function SectionCard({
  title,
  icon,
  action,
  children,
}: SectionCardProps): ReactElement {
  const {isLargeText} = useLayout();
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <View style={styles.titleGroup}>
          {icon && !isLargeText && <Icon name={icon} size={22} />}
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
        </View>
        {action}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titleGroup: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: {flexShrink: 1},
});
