import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PatientProfile} from '../../../api/patients';
import {AppText, IconTile, Touchable} from '../../../components';
import {radii, spacing, useLayout} from '../../../theme';

const ACTIONS = [
  {name: 'message', icon: 'message-plus-outline', route: 'StaffNewThread'},
  {name: 'book', icon: 'calendar-plus', route: 'StaffBooking'},
  {name: 'record', icon: 'clipboard-pulse-outline', route: 'StaffRecord'},
] as const;

export function QuickActions({
  patient,
}: {
  patient: PatientProfile;
}): ReactElement {
  const {t} = useTranslation('patients');
  const navigation = useNavigation();
  const {isLargeText} = useLayout();
  const actions = ACTIONS.filter(
    ({name}) => patient.isActive || name === 'record',
  );
  return (
    <View style={!isLargeText && styles.row}>
      {actions.map(({name, icon, route}) => (
        <Touchable
          key={name}
          label={t(`quickActions.${name}`)}
          onPress={() => navigation.navigate(route, {patientId: patient.id})}
          style={[styles.action, isLargeText ? styles.row : styles.tile]}>
          <IconTile icon={icon} size={48} />
          <AppText variant="label" color="accentText" style={styles.label}>
            {t(`quickActions.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  action: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  tile: {flex: 1},
  label: {flexShrink: 1},
});
