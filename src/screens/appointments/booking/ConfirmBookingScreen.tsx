import {CommonActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../../api/ApiError';
import type {Appointment} from '../../../api/appointments';
import {
  Button,
  Card,
  FactRow,
  FailureNotice,
  Notice,
  ScrollScreen,
  showConfirmationToast,
} from '../../../components';
import {isSlotRefusal, useSubmitBooking} from '../../../hooks/appointments';
import {useIsOnline} from '../../../hooks/realtime';
import {useAccount} from '../../../hooks/useAccount';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import type {RouteName, ScreenProps} from '../../../types/routes';
import {CallButton} from '../../emergency/CallButton';
import {AppointmentFacts} from '../AppointmentFacts';
import {ChangeDeadlineNotice} from '../ChangeDeadlineNotice';
import {useStepSubtitle} from './useStepSubtitle';

/** The routes that a completed booking replaces with the appointment's own screen. */
const BOOKING_ROUTES: RouteName[] = [
  'BookAppointment',
  'StaffBooking',
  'ChooseSlot',
  'ConfirmBooking',
  'AppointmentDetail',
  'StaffAppointment',
];

export function ConfirmBookingScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmBooking'>): ReactElement {
  const {t} = useTranslation('appointments');
  const {draft, slot} = route.params;
  const {practice, patients, isStaff} = useAccount();
  const isOnline = useIsOnline();
  const {formatDateTime} = useDateFormatter();
  const subtitle = useStepSubtitle('confirm', draft);
  const {mutate, isPending, error} = useSubmitBooking(draft);

  function showAppointment({id}: Appointment): void {
    showConfirmationToast(
      t(draft.current ? 'confirm.moved' : 'confirm.booked'),
    );
    const routes = [
      ...navigation
        .getState()
        .routes.filter(({name}) => !BOOKING_ROUTES.includes(name)),
      {
        name: isStaff ? 'StaffAppointment' : 'AppointmentDetail',
        params: {appointmentId: id},
      },
    ];
    navigation.dispatch(
      CommonActions.reset({
        ...navigation.getState(),
        routes,
        index: routes.length - 1,
      }),
    );
  }

  function returnToSlots(failure: Error): void {
    if (isSlotRefusal(failure)) {
      const refusalCode = hasErrorCode(failure, 'slot_taken')
        ? 'slot_taken'
        : 'slot_unavailable';
      navigation.popTo('ChooseSlot', {draft, refusalCode});
    }
  }

  const action = hasErrorCode(
    error,
    'change_window_closed',
    'appointment_limit_reached',
  ) ? (
    <CallButton phoneNumber={practice.phone} />
  ) : (
    <Button
      icon="check"
      label={t(draft.current ? 'confirm.move' : 'confirm.book')}
      isLoading={isPending}
      disabledReason={isOnline ? undefined : t('booking.offline')}
      onPress={() =>
        mutate(slot.id, {onSuccess: showAppointment, onError: returnToSlots})
      }
    />
  );

  return (
    <ScrollScreen
      title={t('confirm.title')}
      subtitle={subtitle}
      onBack={navigation.goBack}
      footer={
        <>
          {error && !isSlotRefusal(error) && <FailureNotice error={error} />}
          {action}
        </>
      }>
      {(isStaff || patients.length > 1) && (
        <Card>
          <FactRow
            icon="account-outline"
            label={t('facts.patient')}
            value={draft.patientName}
          />
        </Card>
      )}
      <AppointmentFacts appointment={{...slot, reason: draft.reason.trim()}}>
        {draft.current && (
          <FactRow
            label={t('facts.previousTime')}
            value={formatDateTime(draft.current.start)}
          />
        )}
        {isStaff ? (
          <Notice
            icon="bell-outline"
            message={t('confirm.patientIsNotified')}
          />
        ) : (
          slot.changeDeadline && (
            <ChangeDeadlineNotice
              deadline={slot.changeDeadline}
              passedMessage={t('confirm.changeByPhone')}
            />
          )
        )}
      </AppointmentFacts>
    </ScrollScreen>
  );
}
