import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Summary} from '../../api/summary';
import {
  AppText,
  Avatar,
  Button,
  Icon,
  joinLabels,
  QueryView,
  ScrollBody,
  Touchable,
} from '../../components';
import {usePatientSummary} from '../../hooks/summary';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {sizes, spacing, useLayout} from '../../theme';
import {formatPatientName} from '../../utils/formatText';
import {CallButton} from '../emergency/CallButton';
import {ClinicalSummary} from './ClinicalSummary';

function IdentityLink({summary}: {summary: Summary}): ReactElement {
  const {t} = useTranslation('summary');
  const navigation = useNavigation();
  const {isLargeText} = useLayout();
  const name = formatPatientName(summary);
  const birthDate = useDateFormatter().formatBirthDate(summary.birthDate);
  return (
    <Touchable
      label={joinLabels(name, birthDate)}
      accessibilityHint={t('openPatient')}
      onPress={() =>
        navigation.navigate('PatientDetail', {patientId: summary.id})
      }
      style={styles.identity}>
      {!isLargeText && <Avatar name={name} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="small" color="secondaryText">
          {birthDate}
        </AppText>
      </View>
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
}

function SummaryActions({summary}: {summary: Summary}): ReactElement {
  const {t} = useTranslation('summary');
  const navigation = useNavigation();
  const {id: patientId, givenName, phone} = summary;
  return (
    <View style={styles.actions}>
      <Button
        variant="outline"
        icon="calendar-plus"
        label={t('book', {name: givenName})}
        onPress={() => navigation.navigate('StaffBooking', {patientId})}
      />
      <Button
        variant="outline"
        icon="clipboard-pulse-outline"
        label={t('openRecord')}
        onPress={() => navigation.navigate('StaffRecord', {patientId})}
      />
      {phone ? <CallButton variant="outline" phoneNumber={phone} /> : null}
    </View>
  );
}

/** A scrolling pane with the patient's identity, clinical summary and next steps. */
export function PatientSummary({patientId}: {patientId: string}): ReactElement {
  const query = usePatientSummary(patientId);
  return (
    <ScrollBody>
      <QueryView query={query}>
        {summary => (
          <>
            <IdentityLink summary={summary} />
            <ClinicalSummary summary={summary} />
            <SummaryActions summary={summary} />
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  identity: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: {flex: 1},
  actions: {gap: spacing.sm},
});
