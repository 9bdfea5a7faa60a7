import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/ApiError';
import type {Appointment} from '../../api/appointments';
import {ConfirmDialog, showConfirmationToast} from '../../components';
import {useCancelAppointment} from '../../hooks/appointments';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {getFailureMessage} from '../../i18n';
import {CallPracticeSheet} from './CallPracticeSheet';

interface CancelAppointmentDialogProps {
  appointment: Appointment;
  onClose: () => void;
}

export function CancelAppointmentDialog({
  appointment,
  onClose,
}: CancelAppointmentDialogProps): ReactElement {
  const {t} = useTranslation('appointments');
  const {isStaff} = useAccount();
  const {formatDateTime} = useDateFormatter();
  const {mutate, isPending, error} = useCancelAppointment(appointment.id);

  function finishCancellation(): void {
    showConfirmationToast(t('cancelDialog.done'));
    onClose();
  }

  if (hasErrorCode(error, 'change_window_closed')) {
    return <CallPracticeSheet onClose={onClose} />;
  }
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon="calendar-remove-outline"
      title={t('cancelDialog.title')}
      message={t(
        isStaff ? 'cancelDialog.staffMessage' : 'cancelDialog.message',
        {
          dateTime: formatDateTime(appointment.start),
          name: appointment.staffName,
        },
      )}
      confirmLabel={t('detail.cancel')}
      cancelLabel={t('cancelDialog.keep')}
      isLoading={isPending}
      error={error ? getFailureMessage(error) : undefined}
      onConfirm={() => mutate(undefined, {onSuccess: finishCancellation})}
      onCancel={onClose}
    />
  );
}
