import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Notice, ScrollScreen} from '../../../components';
import {useAppointments} from '../../../hooks/appointments';
import {useIsOnline} from '../../../hooks/realtime';
import {useAccount} from '../../../hooks/useAccount';
import {useActivePatient} from '../../../hooks/useActivePatient';
import type {ScreenProps} from '../../../types/routes';
import {formatPatientName} from '../../../utils/formatText';
import {CallButton} from '../../emergency/CallButton';
import {EmergencyCallBanner} from '../../emergency/EmergencyCallBanner';
import {ReasonFields} from './ReasonFields';
import {useReasonForm} from './useReasonForm';
import {useStepSubtitle} from './useStepSubtitle';

export function BookAppointmentScreen({
  navigation,
  route,
}: ScreenProps<'BookAppointment'>): ReactElement {
  const {t} = useTranslation(['appointments', 'common']);
  const {practice} = useAccount();
  const patient = useActivePatient();
  const isOnline = useIsOnline();
  const subtitle = useStepSubtitle('reason');
  const page = useAppointments(patient.id, 'upcoming').query.data?.pages[0];
  const {form, discardDialog} = useReasonForm({reason: route.params?.reason});

  const chooseSlot = form.handleSubmit(values =>
    navigation.navigate('ChooseSlot', {
      draft: {
        ...values,
        patientId: patient.id,
        patientName: formatPatientName(patient),
        triageSessionId: route.params?.triageSessionId,
      },
    }),
  );

  if (page?.isLimitReached) {
    return (
      <ScrollScreen
        title={t('book')}
        onBack={navigation.goBack}
        footer={<CallButton variant="outline" phoneNumber={practice.phone} />}>
        <EmptyState
          icon="calendar-multiple-check"
          title={t('limit.title', {count: page.maxFutureCount})}
          message={t('limit.message')}
          action={{
            label: t('limit.showAppointments'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Appointments'}),
          }}
        />
        {discardDialog}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title={t('book')}
      subtitle={subtitle}
      onBack={navigation.goBack}
      banner={<EmergencyCallBanner />}
      footer={
        <Button label={t('common:actions.continue')} onPress={chooseSlot} />
      }>
      {!isOnline && (
        <Notice tone="warning" icon="wifi-off" message={t('booking.offline')} />
      )}
      <ReasonFields control={form.control} />
      {discardDialog}
    </ScrollScreen>
  );
}
