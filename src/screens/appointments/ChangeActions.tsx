import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Appointment} from '../../api/appointments';
import {Button} from '../../components';
import {spacing} from '../../theme';
import {CallPracticeSheet} from './CallPracticeSheet';
import {CancelAppointmentDialog} from './CancelAppointmentDialog';

interface ChangeActionsProps {
  appointment: Appointment;
  /** Makes both buttons show the prompt to call the practice. */
  isPhoneOnly?: boolean;
}

export function ChangeActions({
  appointment,
  isPhoneOnly,
}: ChangeActionsProps): ReactElement {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<'call' | 'cancel' | null>(null);
  const {id, start, patientId, patientName, reason, type, state} = appointment;
  const closeOverlay = (): void => setOverlay(null);

  function startRescheduling(): void {
    navigation.navigate('ChooseSlot', {
      draft: {patientId, patientName, reason, type, current: {id, start}},
    });
  }

  return (
    <>
      {state === 'booked' && (
        <View style={styles.buttons}>
          <Button
            variant="outline"
            icon="calendar-edit"
            label={t('detail.reschedule')}
            onPress={isPhoneOnly ? () => setOverlay('call') : startRescheduling}
          />
          <Button
            variant="dangerOutline"
            icon="calendar-remove-outline"
            label={t('detail.cancel')}
            onPress={() => setOverlay(isPhoneOnly ? 'call' : 'cancel')}
          />
        </View>
      )}
      {overlay === 'call' && <CallPracticeSheet onClose={closeOverlay} />}
      {overlay === 'cancel' && (
        <CancelAppointmentDialog
          appointment={appointment}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: spacing.sm},
});
