import type {ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type EntryKind,
  RECORD_LIMITS,
  type StaffEntry,
} from '../../../api/record';
import {FormDateField, FormTextField} from '../../../components';
import type {EntryFormValues} from './entryFormValues';
import {REQUIRED_TEXT} from './fieldRules';
import {EarlierTestChips, LabFields} from './LabFields';

interface EntryFieldsProps {
  kind: EntryKind;
  form: UseFormReturn<EntryFormValues>;
  today: string;
  earlierEntries: StaffEntry[];
}

export function EntryFields({
  kind,
  form,
  today,
  earlierEntries,
}: EntryFieldsProps): ReactElement {
  const {t} = useTranslation(['record', 'common']);
  const {control} = form;
  return (
    <>
      {kind === 'lab' && (
        <EarlierTestChips form={form} entries={earlierEntries} />
      )}
      <FormTextField
        control={control}
        name="title"
        rules={REQUIRED_TEXT}
        label={t(`sections.${kind}.titleLabel`)}
        maxLength={RECORD_LIMITS.title}
      />
      {kind === 'lab' && <LabFields control={control} />}
      <FormDateField
        control={control}
        name="date"
        rules={{
          required: true,
          validate: date => date <= today || t('form.futureDate'),
        }}
        label={t(`sections.${kind}.dateLabel`)}
      />
      <FormTextField
        control={control}
        name="body"
        rules={kind === 'lab' ? {deps: 'labValue'} : undefined}
        label={t('common:fields.optional', {
          label: t(`sections.${kind}.bodyLabel`),
        })}
        multiline
        hasCounter
        maxLength={RECORD_LIMITS.body}
      />
    </>
  );
}
