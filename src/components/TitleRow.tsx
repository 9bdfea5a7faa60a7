import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {spacing, useLayout} from '../theme';

interface TitleRowProps {
  title: string;
  subtitle?: string;
  isHeading?: boolean;
  /** A pill at the end of the row. It moves below the texts when space is short. */
  children?: ReactNode;
}

export function TitleRow({
  title,
  subtitle,
  isHeading,
  children,
}: TitleRowProps): ReactElement {
  const {isLargeText} = useLayout();
  return (
    <View style={styles.row}>
      <View style={[styles.texts, isLargeText && styles.fullWidth]}>
        <AppText variant={isHeading ? 'heading' : 'bodyStrong'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: {flexGrow: 1, flexBasis: 140},
  fullWidth: {flexBasis: '100%'},
});
