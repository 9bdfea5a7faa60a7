import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Pill} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNow} from '../../hooks/useNow';
import {readableColumn, spacing} from '../../theme';

function DaySeparator({time}: {time: string}): ReactElement {
  const {formatDayHeading} = useDateFormatter();
  // Turns "Today" into "Yesterday" in a thread that stays open.
  useNow();
  return (
    <View accessible role="heading" style={styles.separator}>
      <Pill label={formatDayHeading(time)} />
    </View>
  );
}

interface RowFrameProps {
  time: string;
  previousTime?: string;
  children: ReactNode;
}

/** One row of a thread, beneath a day separator when it is the first of its day. */
export function RowFrame({
  time,
  previousTime,
  children,
}: RowFrameProps): ReactElement {
  const {formatIsoDate} = useDateFormatter();
  const startsDay =
    !previousTime || formatIsoDate(previousTime) !== formatIsoDate(time);
  return (
    <View style={styles.row}>
      {startsDay && <DaySeparator time={time} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...readableColumn,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  separator: {alignSelf: 'center', maxWidth: '100%', marginBottom: spacing.sm},
});
