import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  RECORD_LIMITS,
  type StaffMedication,
  type StaffRecord,
} from '../../../api/record';
import {
  Button,
  Card,
  FailureNotice,
  FormTextField,
  MenuGroup,
  ScrollScreen,
  showConfirmationToast,
  SwitchRow,
} from '../../../components';
import {
  type MedicationInput,
  useSaveMedication,
  useStaffRecord,
} from '../../../hooks/staffRecord';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import type {ScreenProps} from '../../../types/routes';
import {AllergySection} from '../../summary/ClinicalSummary';
import {MedicationCard} from '../MedicationCard';
import {buildConflictState} from './buildConflictState';
import {ConflictPanel} from './ConflictPanel';
import {REQUIRED_TEXT} from './fieldRules';
import {RecordFallback} from './RecordFallback';
import {usePatientSubtitle} from './usePatientSubtitle';

function buildFormValues({
  name = '',
  dose = '',
  repeatable = false,
  isActive = true,
}: Partial<StaffMedication> = {}): MedicationInput {
  return {name, dose, repeatable, isActive};
}

function MedicationForm({
  navigation,
  route,
  record,
}: ScreenProps<'MedicationForm'> & {record: StaffRecord}): ReactElement {
  const {t} = useTranslation(['record', 'common']);
  const {patientId, medicationId} = route.params;
  const subtitle = usePatientSubtitle(record);
  const current = record.medications.find(({id}) => id === medicationId);
  const [base, setBase] = useState(current);
  const {control, formState, handleSubmit, reset, setValue, watch} = useForm({
    defaultValues: buildFormValues(base),
  });
  const {discardDialog, allowLeave} = useUnsavedChangesGuard(formState.isDirty);
  const save = useSaveMedication(patientId, base);
  const {hasConflict, keepOwnVersion, adoptCurrentVersion} = buildConflictState(
    {
      base,
      current,
      save,
      setBase,
      resetForm: medication => reset(buildFormValues(medication)),
    },
  );
  const allergies = record.entries.filter(
    ({kind, status}) => kind === 'allergy' && status === 'published',
  );

  function saveMedication(input: MedicationInput): void {
    save.mutate(input, {
      onSuccess: () => {
        showConfirmationToast(t('medicationForm.saved'));
        allowLeave();
        navigation.goBack();
      },
    });
  }

  return (
    <ScrollScreen
      title={t(base ? 'medicationForm.editTitle' : 'sections.medication.add')}
      subtitle={subtitle}
      onBack={navigation.goBack}
      footer={
        <>
          {!hasConflict && <FailureNotice error={save.error} />}
          <Button
            label={t('common:actions.save')}
            isLoading={save.isPending}
            disabledReason={hasConflict ? t('conflict.chooseFirst') : undefined}
            onPress={handleSubmit(saveMedication)}
          />
        </>
      }>
      {hasConflict && current && (
        <ConflictPanel
          authorName={current.updatedByName}
          onKeepMine={keepOwnVersion}
          onUseTheirs={adoptCurrentVersion}>
          <MedicationCard medication={current} />
        </ConflictPanel>
      )}
      <Card>
        <AllergySection allergies={allergies} />
      </Card>
      <FormTextField
        control={control}
        name="name"
        rules={REQUIRED_TEXT}
        label={t('medicationForm.name')}
        autoCorrect={false}
        maxLength={RECORD_LIMITS.title}
      />
      <FormTextField
        control={control}
        name="dose"
        rules={REQUIRED_TEXT}
        label={t('medicationForm.dose')}
        hint={t('medicationForm.doseHint')}
        maxLength={RECORD_LIMITS.dose}
      />
      <MenuGroup>
        <SwitchRow
          label={t('medication.repeatable')}
          description={t('medicationForm.repeatableDescription')}
          value={watch('repeatable')}
          onChange={value => setValue('repeatable', value, {shouldDirty: true})}
        />
        {base && (
          <SwitchRow
            label={t('medicationForm.isActive')}
            description={t('medicationForm.isActiveDescription')}
            value={watch('isActive')}
            onChange={value => setValue('isActive', value, {shouldDirty: true})}
          />
        )}
      </MenuGroup>
      {discardDialog}
    </ScrollScreen>
  );
}

export function MedicationFormScreen(
  props: ScreenProps<'MedicationForm'>,
): ReactElement {
  const query = useStaffRecord(props.route.params.patientId);
  return query.data ? (
    <MedicationForm {...props} record={query.data} />
  ) : (
    <RecordFallback query={query} />
  );
}
