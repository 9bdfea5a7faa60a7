import {type ReactElement, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CheckboxRow} from '../../../components';
import {useCreatePatient} from '../../../hooks/patients';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import type {ScreenProps} from '../../../types/routes';
import {parseTypedDate} from '../../../utils/parseDate';
import {DuplicatesSheet} from './DuplicatesSheet';
import {PatientAddedView} from './PatientAddedView';
import {PatientForm} from './PatientForm';
import {EMPTY_VALUES, OWN_ACCOUNT_MIN_AGE} from './patientFormRules';

export function AddPatientScreen({
  navigation,
}: ScreenProps<'AddPatient'>): ReactElement {
  const {t} = useTranslation('patients');
  const {getAge} = useDateFormatter();
  const creation = useCreatePatient();
  const {patient, duplicates = []} = creation.data ?? {};
  const form = useForm({defaultValues: EMPTY_VALUES});
  const {control, handleSubmit, formState} = form;
  const {discardDialog, allowLeave} = useUnsavedChangesGuard(
    formState.isDirty && !patient,
  );
  const birthDate = parseTypedDate(useWatch({control, name: 'birthDate'}));
  const isChild = birthDate ? getAge(birthDate) < OWN_ACCOUNT_MIN_AGE : false;
  const [inviteChoice, setInviteChoice] = useState<boolean | null>(null);
  const shouldInvite = inviteChoice ?? !isChild;

  function submitForm(allowsDuplicate: boolean): Promise<void> {
    return handleSubmit(values =>
      creation.mutate({details: {...values, shouldInvite}, allowsDuplicate}),
    )();
  }

  function openPatient(patientId: string): void {
    allowLeave();
    navigation.replace('PatientDetail', {patientId});
  }

  if (patient) {
    return <PatientAddedView patient={patient} onOpen={openPatient} />;
  }
  return (
    <PatientForm
      title={t('add.title')}
      submitLabel={t('add.title')}
      form={form}
      mutation={creation}
      onSubmit={() => submitForm(false)}>
      <CheckboxRow
        label={t('add.invite')}
        description={t(isChild ? 'add.childHint' : 'add.inviteHint')}
        isChecked={shouldInvite}
        onChange={setInviteChoice}
      />
      <DuplicatesSheet
        duplicates={duplicates}
        onOpen={openPatient}
        onAddAnyway={() => submitForm(true)}
        onClose={creation.reset}
      />
      {discardDialog}
    </PatientForm>
  );
}
