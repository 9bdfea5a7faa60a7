import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SlotRangeSummary} from '../../api/slots';
import {AppText, Avatar} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';

export function AffectedPatientList({
  appointments,
}: Pick<SlotRangeSummary, 'appointments'>): ReactElement {
  const {t} = useTranslation('schedule');
  const {formatDateTime} = useDateFormatter();
  return (
    <>
      {appointments.map(({id, start, patientName, isSignedIn}) => (
        <View key={id} accessible style={styles.row}>
          <Avatar name={patientName} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{patientName}</AppText>
            <AppText variant="small" color="secondaryText">
              {formatDateTime(start)}
            </AppText>
            {!isSignedIn && (
              <AppText variant="label" color="warningText">
                {t('range.notSignedIn')}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
