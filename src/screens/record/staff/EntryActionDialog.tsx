import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {RECORD_LIMITS, type StaffEntry} from '../../../api/record';
import {
  ConfirmDialog,
  FormTextField,
  type IconName,
  showConfirmationToast,
} from '../../../components';
import {type EntryAction, useEntryAction} from '../../../hooks/staffRecord';
import {getFailureMessage} from '../../../i18n';
import {REQUIRED_TEXT} from './fieldRules';

const ACTION_ICONS: Record<EntryAction, IconName> = {
  publish: 'send-outline',
  discard: 'trash-can-outline',
  retract: 'eye-off-outline',
};

interface EntryActionDialogProps {
  action: EntryAction;
  entry: StaffEntry;
  patientName: string;
  onDone: () => void;
  onClose: () => void;
}

export function EntryActionDialog({
  action,
  entry,
  patientName,
  onDone,
  onClose,
}: EntryActionDialogProps): ReactElement {
  const {t} = useTranslation('record');
  const {mutate, error, isPending} = useEntryAction(action, entry);
  const {control, handleSubmit} = useForm({defaultValues: {reason: ''}});

  function runAction({reason}: {reason: string}): void {
    mutate(reason, {
      onSuccess: () => {
        showConfirmationToast(t(`actions.${action}.done`));
        onDone();
      },
    });
  }

  return (
    <ConfirmDialog
      isVisible
      icon={ACTION_ICONS[action]}
      isDestructive={action !== 'publish'}
      title={t(`actions.${action}.title`, {name: patientName})}
      message={t(`actions.${action}.message`)}
      confirmLabel={t(`actions.${action}.confirm`)}
      isLoading={isPending}
      error={error ? getFailureMessage(error) : undefined}
      onConfirm={handleSubmit(runAction)}
      onCancel={onClose}>
      {action === 'retract' && (
        <FormTextField
          control={control}
          name="reason"
          rules={REQUIRED_TEXT}
          label={t('actions.reason')}
          maxLength={RECORD_LIMITS.retractionReason}
        />
      )}
    </ConfirmDialog>
  );
}
