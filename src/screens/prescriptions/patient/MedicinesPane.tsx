import type {ReactElement} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  MAX_REPEAT_NOTE_LENGTH,
  type PatientRepeatsPage,
  type RepeatMedication,
} from '../../../api/repeats';
import {
  AppText,
  Button,
  CheckboxRow,
  EmptyState,
  FailureNotice,
  FormTextField,
  QueryView,
  ScrollBody,
  showConfirmationToast,
} from '../../../components';
import {useIsOnline} from '../../../hooks/realtime';
import {useSubmitRepeat} from '../../../hooks/repeats';
import {useActivePatient} from '../../../hooks/useActivePatient';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import type {PagedQuery} from '../../../hooks/usePagedQuery';
import {spacing, useLayout} from '../../../theme';
import {formatMedicationName} from '../../../utils/formatMedicationName';
import {useAskAction} from './useAskAction';

export interface RepeatFormValues {
  medicationIds: string[];
  note: string;
}

interface MedicinesPaneProps {
  query: PagedQuery<PatientRepeatsPage>['query'];
  form: UseFormReturn<RepeatFormValues>;
  onSubmitted: () => void;
}

function isRequestable(medication: RepeatMedication): boolean {
  return medication.repeatable && !medication.openRequestAt;
}

export function MedicinesPane({
  query,
  form,
  onSubmitted,
}: MedicinesPaneProps): ReactElement {
  const {t} = useTranslation(['prescriptions', 'common']);
  const askAction = useAskAction();
  const {formatDayMonth} = useDateFormatter();
  const {isLargeText} = useLayout();
  const isOnline = useIsOnline();
  const {id: patientId, pharmacyName} = useActivePatient();
  const submission = useSubmitRepeat(patientId);
  const {field} = useController({control: form.control, name: 'medicationIds'});
  const medications = query.data?.pages[0].medications ?? [];
  const requestableIds = medications.filter(isRequestable).map(({id}) => id);
  // A ticked medication drops out when the GP or another device changes it.
  const selectedIds = requestableIds.filter(id => field.value.includes(id));

  function toggleMedication(medicationId: string, isChecked: boolean): void {
    const otherIds = selectedIds.filter(id => id !== medicationId);
    field.onChange(isChecked ? [...otherIds, medicationId] : otherIds);
  }

  function submitSelection(): void {
    submission.mutate(
      {medicationIds: selectedIds, note: form.getValues('note')},
      {
        onSuccess: () => {
          form.reset();
          showConfirmationToast(t('medicines.submitted'));
          onSubmitted();
        },
      },
    );
  }

  function getUnavailableReason({
    repeatable,
    openRequestAt,
  }: RepeatMedication): string | undefined {
    if (openRequestAt) {
      return t('requestedOn', {date: formatDayMonth(openRequestAt)});
    }
    return repeatable ? undefined : t('medicines.notRepeatable');
  }

  function getDisabledReason(): string | undefined {
    if (!isOnline) {
      return t('common:needsConnection');
    }
    if (selectedIds.length > 0 || submission.isPending) {
      return undefined;
    }
    return requestableIds.length > 0
      ? t('medicines.selectFirst')
      : t('medicines.noneAvailable');
  }

  const pharmacy = pharmacyName !== '' && (
    <AppText variant="small" color="secondaryText" align="center">
      {t('medicines.pharmacy', {name: pharmacyName})}
    </AppText>
  );
  const footer = medications.length > 0 && (
    <>
      <FailureNotice error={submission.error} />
      {!isLargeText && pharmacy}
      <Button
        label={t(
          'medicines.submit',
          selectedIds.length > 0 ? {count: selectedIds.length} : {},
        )}
        isLoading={submission.isPending}
        disabledReason={getDisabledReason()}
        onPress={submitSelection}
      />
    </>
  );
  const fields = (
    <>
      {medications.map(medication => (
        <CheckboxRow
          key={medication.id}
          label={formatMedicationName(medication.name)}
          description={medication.dose}
          isChecked={selectedIds.includes(medication.id)}
          onChange={isChecked => toggleMedication(medication.id, isChecked)}
          disabledReason={getUnavailableReason(medication)}
          disabledTone={medication.openRequestAt ? 'warning' : 'neutral'}
        />
      ))}
      <FormTextField
        control={form.control}
        name="note"
        label={t('common:fields.optional', {label: t('medicines.note')})}
        multiline
        maxLength={MAX_REPEAT_NOTE_LENGTH}
        style={styles.note}
      />
      {isLargeText && pharmacy}
      <Button {...askAction} variant="text" icon="chat-outline" isCompact />
    </>
  );

  return (
    <ScrollBody
      onRefresh={query.refetch}
      contentStyle={styles.content}
      footer={footer}>
      <QueryView query={query}>
        {() =>
          medications.length > 0 ? (
            fields
          ) : (
            <EmptyState
              icon="pill"
              title={t('medicines.emptyTitle')}
              message={t('medicines.emptyMessage')}
              action={askAction}
            />
          )
        }
      </QueryView>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingTop: spacing.md},
  note: {minHeight: 64},
});
