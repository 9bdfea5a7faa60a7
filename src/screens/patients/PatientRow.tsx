import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PatientListItem} from '../../api/patients';
import {AppText, Avatar, Card, Icon, joinLabels} from '../../components';
import {spacing, useLayout} from '../../theme';
import {formatPatientName} from '../../utils/formatText';
import {PatientStatusPill} from './PatientStatusPill';
import {useIdentityFormatter} from './useIdentityFormatter';

interface PatientRowProps {
  patient: PatientListItem;
  isSelected?: boolean;
  onPress: () => void;
}

export function PatientRow({
  patient,
  isSelected,
  onPress,
}: PatientRowProps): ReactElement {
  const {t} = useTranslation(['patients', 'auth']);
  const {isLargeText} = useLayout();
  const name = formatPatientName(patient);
  const identity = useIdentityFormatter()(patient);
  const {isActive, activationState} = patient;
  const status = isActive
    ? t(`auth:activationStates.${activationState}`)
    : t('deactivated');
  return (
    <Card
      label={joinLabels(name, identity, status)}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}>
      {!isLargeText && <Avatar name={name} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="small" color="secondaryText">
          {identity}
        </AppText>
        {(!isActive || activationState !== 'activated') && (
          <View style={styles.status}>
            <PatientStatusPill patient={patient} />
          </View>
        )}
      </View>
      <Icon name="chevron-right" color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  texts: {flex: 1},
  status: {marginTop: spacing.xs},
});
