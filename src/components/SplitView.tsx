import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout, useThemedStyles} from '../theme';
import type {Palette} from '../theme';
import {BrandMark} from './BrandMark';

const THREE_PANE_MIN_WIDTH = 1000;

interface SplitViewProps {
  list: ReactNode;
  detail?: ReactNode;
  /** Shown in place of an absent detail. While there is nothing to choose, pass false. */
  placeholder: ReactNode;
  /** A third pane, shown when useHasAsidePane returns true. */
  aside?: ReactNode;
}

export function useHasAsidePane(): boolean {
  const {width, isLargeText} = useLayout();
  return width >= THREE_PANE_MIN_WIDTH && !isLargeText;
}

/** Shows only list on a phone, where a row navigates to its detail screen. */
export function SplitView({
  list,
  detail,
  placeholder,
  aside,
}: SplitViewProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const {isWide} = useLayout();
  const hasAsidePane = useHasAsidePane();
  const watermark = (
    <View style={styles.watermark}>
      <BrandMark size={120} color="divider" />
    </View>
  );
  return (
    <View style={styles.row}>
      <View style={isWide ? styles.listPane : styles.mainPane}>{list}</View>
      {isWide && (
        <View style={styles.mainPane}>
          {detail || placeholder || watermark}
        </View>
      )}
      {hasAsidePane && aside ? (
        <View style={styles.asidePane}>{aside}</View>
      ) : null}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {flex: 1, flexDirection: 'row'},
    listPane: {
      width: '42%',
      maxWidth: 370,
      borderRightWidth: 1,
      borderRightColor: palette.divider,
    },
    mainPane: {flex: 1},
    watermark: {flex: 1, alignItems: 'center', justifyContent: 'center'},
    asidePane: {
      width: 280,
      borderLeftWidth: 1,
      borderLeftColor: palette.divider,
      backgroundColor: palette.card,
    },
  });
