import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../../../theme';

interface TileGridProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  columnCount: number;
  children: ReactNode;
}

/** Lays out its children in columns of equal width. */
export function TileGrid({
  columnCount,
  children,
  ...viewProps
}: TileGridProps): ReactElement {
  // Rounded down, so that the widths never add up to more than a row.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View {...viewProps} style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, {width}]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {padding: spacing.xs},
});
