import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentPage} from '../../api/appointments';
import {
  Button,
  QueryView,
  Screen,
  ScrollScreen,
  SectionHeading,
} from '../../components';
import {useAppointments} from '../../hooks/appointments';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {ScreenProps} from '../../types/routes';
import {AppointmentCard} from '../appointments/AppointmentCard';
import {ReasonFields} from '../appointments/booking/ReasonFields';
import {
  type ReasonValues,
  useReasonForm,
} from '../appointments/booking/useReasonForm';
import {PatientSearchList} from '../patients/PatientSearchList';
import {PatientIdentityCard} from './PatientIdentityCard';

type Props = ScreenProps<'StaffBooking'>;

/** Also lists what is planned, for a caller who wants to move or cancel. */
function PatientBooking({
  navigation,
  route,
  patientId,
  subtitle,
}: Props & {patientId: string; subtitle?: string}): ReactElement {
  const {t} = useTranslation(['schedule', 'common']);
  const slot = route.params?.slot;
  const {query, items} = useAppointments(patientId, 'upcoming');
  const {form, discardDialog} = useReasonForm({type: slot?.type});
  const page = query.data?.pages[0];

  function continueBooking(
    values: ReasonValues,
    {patientName}: AppointmentPage,
  ): void {
    const draft = {...values, patientId, patientName};
    if (slot) {
      navigation.navigate('ConfirmBooking', {draft, slot});
    } else {
      navigation.navigate('ChooseSlot', {draft});
    }
  }

  return (
    <ScrollScreen
      title={t('booking.title')}
      subtitle={subtitle}
      onBack={navigation.goBack}
      footer={
        page && (
          <Button
            label={t('common:actions.continue')}
            onPress={form.handleSubmit(values => continueBooking(values, page))}
          />
        )
      }>
      <QueryView query={{...query, data: page}}>
        {({patientName, patientBirthDate}) => (
          <>
            <PatientIdentityCard
              name={patientName}
              birthDate={patientBirthDate}
              actionIcon="account-switch-outline"
              action={{
                label: t('booking.changePatient'),
                onPress: () => navigation.setParams({patientId: undefined}),
              }}
            />
            <ReasonFields control={form.control} isTypeFixed={Boolean(slot)} />
            {items.length > 0 && (
              <SectionHeading title={t('booking.planned')} />
            )}
            {items.map(appointment => (
              <AppointmentCard
                key={appointment.id}
                appointment={appointment}
                hasDate
              />
            ))}
          </>
        )}
      </QueryView>
      {discardDialog}
    </ScrollScreen>
  );
}

export function StaffBookingScreen(props: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const {formatDateTime} = useDateFormatter();
  const {navigation, route} = props;
  const {patientId, slot} = route.params ?? {};
  const subtitle = slot && `${formatDateTime(slot.start)} · ${slot.staffName}`;
  if (patientId) {
    return (
      <PatientBooking
        key={patientId}
        {...props}
        patientId={patientId}
        subtitle={subtitle}
      />
    );
  }
  return (
    <Screen
      title={t('booking.findPatient')}
      subtitle={subtitle}
      onBack={navigation.goBack}>
      <PatientSearchList
        autoFocus
        onSelect={({id}) => navigation.setParams({patientId: id})}
      />
    </Screen>
  );
}
