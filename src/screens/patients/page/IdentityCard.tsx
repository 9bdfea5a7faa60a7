import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PatientProfile} from '../../../api/patients';
import {AppText, Avatar, Card, Divider} from '../../../components';
import {spacing, useLayout} from '../../../theme';
import {formatPatientName} from '../../../utils/formatText';
import {CallButton} from '../../emergency/CallButton';
import {PatientStatusPill} from '../PatientStatusPill';
import {useIdentityFormatter} from '../useIdentityFormatter';
import {QuickActions} from './QuickActions';

export function IdentityCard({
  patient,
}: {
  patient: PatientProfile;
}): ReactElement {
  const {isLargeText} = useLayout();
  const formatIdentity = useIdentityFormatter();
  const name = formatPatientName(patient);
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        {!isLargeText && <Avatar name={name} size={60} hasRing />}
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {formatIdentity(patient)}
          </AppText>
          <PatientStatusPill patient={patient} />
        </View>
      </View>
      {patient.isActive && patient.phone ? (
        <CallButton variant="outline" phoneNumber={patient.phone} />
      ) : null}
      {patient.clinical && (
        <>
          <Divider />
          <QuickActions patient={patient} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  texts: {flex: 1, gap: spacing.xs},
});
