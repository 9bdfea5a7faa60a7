import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PatientProfile} from '../../../api/patients';
import {
  QueryView,
  ScrollScreen,
  showConfirmationToast,
} from '../../../components';
import {usePatient, useUpdatePatient} from '../../../hooks/patients';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import type {ScreenProps} from '../../../types/routes';
import {PatientForm} from './PatientForm';
import {FIELD_NAMES, type PatientFormValues} from './patientFormRules';

function EditForm({patient}: {patient: PatientProfile}): ReactElement {
  const {t} = useTranslation(['patients', 'common']);
  const navigation = useNavigation();
  const update = useUpdatePatient(patient.id);
  const form = useForm<PatientFormValues>({
    defaultValues: Object.fromEntries(
      FIELD_NAMES.map(name => [name, patient[name]]),
    ),
  });
  const {isDirty, dirtyFields} = form.formState;
  const {discardDialog, allowLeave} = useUnsavedChangesGuard(isDirty);

  /** Sends only the edited fields, so that a colleague's change to another one survives. */
  function saveChanges(values: PatientFormValues): void {
    const changedNames = FIELD_NAMES.filter(name => dirtyFields[name]);
    update.mutate(
      Object.fromEntries(changedNames.map(name => [name, values[name]])),
      {
        onSuccess: () => {
          showConfirmationToast(t('edit.done'));
          allowLeave();
          navigation.goBack();
        },
      },
    );
  }

  return (
    <PatientForm
      title={t('edit.title')}
      submitLabel={t('common:actions.save')}
      form={form}
      mutation={update}
      onSubmit={form.handleSubmit(saveChanges)}>
      {discardDialog}
    </PatientForm>
  );
}

export function EditPatientScreen({
  navigation,
  route,
}: ScreenProps<'EditPatient'>): ReactElement {
  const {t} = useTranslation('patients');
  const query = usePatient(route.params.patientId);
  return query.data ? (
    <EditForm key={query.data.id} patient={query.data} />
  ) : (
    <ScrollScreen title={t('edit.title')} onBack={navigation.goBack}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScrollScreen>
  );
}
