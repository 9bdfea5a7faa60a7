import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SlotRangeSummary} from '../../api/slots';
import {AppText, Avatar} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing, useLayout} from '../../theme';

interface AffectedPatientRowProps {
  appointment: SlotRangeSummary['appointments'][number];
  warning?: string;
  /** An action beneath the texts. */
  children?: ReactNode;
}

export function AffectedPatientRow({
  appointment: {start, patientName},
  warning,
  children,
}: AffectedPatientRowProps): ReactElement {
  const {formatDateTime} = useDateFormatter();
  const {isLargeText} = useLayout();
  return (
    <View style={styles.row}>
      {!isLargeText && <Avatar name={patientName} />}
      <View style={styles.content}>
        <View accessible>
          <AppText variant="bodyStrong">{patientName}</AppText>
          <AppText variant="small" color="secondaryText">
            {formatDateTime(start)}
          </AppText>
          {warning && (
            <AppText variant="label" color="warningText">
              {warning}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  content: {flex: 1, gap: spacing.xs},
});
