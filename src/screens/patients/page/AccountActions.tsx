import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientProfile} from '../../../api/patients';
import {
  ConfirmedMenuRow,
  type IconName,
  showConfirmationToast,
} from '../../../components';
import {
  useIssuePatientCode,
  useSignOutPatient,
  useUpdatePatient,
} from '../../../hooks/patients';
import {formatPatientName} from '../../../utils/formatText';
import {IssuedCodeSheet} from '../../activationCode/IssuedCodeSheet';
import {PrintLetterButton} from '../letters/PrintLetterButton';

interface ActionProps {
  patient: PatientProfile;
}

interface PatientActionProps extends ActionProps {
  action: keyof typeof ACTION_ICONS;
  onConfirm: () => Promise<unknown>;
}

const ACTION_ICONS = {
  invite: 'key-plus',
  replaceCode: 'key-plus',
  resetPassword: 'lock-reset',
  signOut: 'cellphone-remove',
  deactivate: 'account-off-outline',
  reactivate: 'account-check-outline',
} satisfies Record<string, IconName>;

const CODE_ACTIONS = {
  notInvited: 'invite',
  pending: 'replaceCode',
  locked: 'replaceCode',
  expired: 'replaceCode',
  activated: 'resetPassword',
} as const;

function PatientAction({
  patient,
  action,
  onConfirm,
}: PatientActionProps): ReactElement {
  const {t} = useTranslation('patients');
  const name = formatPatientName(patient);
  return (
    <ConfirmedMenuRow
      icon={ACTION_ICONS[action]}
      label={t(`actions.${action}.label`)}
      description={t(`actions.${action}.description`)}
      title={t(`actions.${action}.title`, {name})}
      message={t(`actions.${action}.message`)}
      confirmLabel={t(`actions.${action}.confirm`)}
      isDestructive={action === 'deactivate'}
      onConfirm={onConfirm}
    />
  );
}

export function IssueCodeAction({patient}: ActionProps): ReactElement {
  const {mutateAsync, data, reset} = useIssuePatientCode(patient.id);
  return (
    <>
      <PatientAction
        patient={patient}
        action={CODE_ACTIONS[patient.activationState]}
        onConfirm={mutateAsync}
      />
      <IssuedCodeSheet issuedCode={data} onClose={reset}>
        {data && <PrintLetterButton patientId={patient.id} code={data.code} />}
      </IssuedCodeSheet>
    </>
  );
}

export function SignOutAction({patient}: ActionProps): ReactElement {
  const {t} = useTranslation('patients');
  const {mutateAsync} = useSignOutPatient(patient.id);

  async function signOut(): Promise<void> {
    await mutateAsync();
    showConfirmationToast(t('actions.signOut.done'));
  }

  return (
    <PatientAction patient={patient} action="signOut" onConfirm={signOut} />
  );
}

export function AccessAction({patient}: ActionProps): ReactElement {
  const {t} = useTranslation('patients');
  const {mutateAsync} = useUpdatePatient(patient.id);
  const action = patient.isActive ? 'deactivate' : 'reactivate';

  async function toggleAccess(): Promise<void> {
    await mutateAsync({isActive: !patient.isActive});
    showConfirmationToast(t(`actions.${action}.done`));
  }

  return (
    <PatientAction
      // Closes an open dialog when a colleague changes the access first.
      key={action}
      patient={patient}
      action={action}
      onConfirm={toggleAccess}
    />
  );
}
