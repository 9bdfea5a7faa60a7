import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Avatar, Button, QueryView, ScrollBody} from '../../components';
import {usePatientSummary} from '../../hooks/summary';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';
import {formatPatientName} from '../../utils/formatText';
import {CallButton} from '../emergency/CallButton';
import {ClinicalSummary} from './ClinicalSummary';

/** A scrolling pane with the patient's identity, clinical summary and next steps. */
export function PatientSummary({patientId}: {patientId: string}): ReactElement {
  const {t} = useTranslation('summary');
  const navigation = useNavigation();
  const {formatBirthDate} = useDateFormatter();
  const query = usePatientSummary(patientId);
  return (
    <ScrollBody>
      <QueryView query={query}>
        {summary => {
          const name = formatPatientName(summary);
          return (
            <>
              <View style={styles.identity}>
                <Avatar name={name} />
                <View accessible style={styles.texts}>
                  <AppText variant="bodyStrong">{name}</AppText>
                  <AppText variant="small" color="secondaryText">
                    {formatBirthDate(summary.birthDate)}
                  </AppText>
                </View>
              </View>
              <ClinicalSummary summary={summary} />
              <Button
                variant="outline"
                label={t('book', {name: summary.givenName})}
                onPress={() => navigation.navigate('StaffBooking', {patientId})}
              />
              {summary.phone ? (
                <CallButton variant="outline" phoneNumber={summary.phone} />
              ) : null}
              <Button
                variant="outline"
                label={t('openRecord')}
                onPress={() => navigation.navigate('StaffRecord', {patientId})}
              />
              <Button
                variant="text"
                label={t('openPatient')}
                onPress={() =>
                  navigation.navigate('PatientDetail', {patientId})
                }
              />
            </>
          );
        }}
      </QueryView>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
