import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {StaffRecord} from '../../../api/record';
import {
  Button,
  type ButtonProps,
  ButtonRow,
  Card,
  FailureNotice,
  Notice,
  ScrollScreen,
  showConfirmationToast,
} from '../../../components';
import {useSaveEntry, useStaffRecord} from '../../../hooks/staffRecord';
import {useAccount} from '../../../hooks/useAccount';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {useLetterUpload} from '../../../hooks/useLetterUpload';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import type {ScreenProps} from '../../../types/routes';
import {EntryContentView} from '../EntryContentView';
import {useLabFormatter} from '../useLabFormatter';
import {buildConflictState} from './buildConflictState';
import {ConflictPanel} from './ConflictPanel';
import {EntryFields} from './EntryFields';
import {
  buildEntryContent,
  buildEntryFormValues,
  type EntryFormValues,
} from './entryFormValues';
import {LetterFileField} from './LetterFileField';
import {RecordFallback} from './RecordFallback';
import {usePatientSubtitle} from './usePatientSubtitle';

function EntryForm({
  navigation,
  route,
  record,
}: ScreenProps<'RecordEntryForm'> & {record: StaffRecord}): ReactElement {
  const {t} = useTranslation('record');
  const {patientId, kind, entryId} = route.params;
  const isGp = useAccount().role === 'gp';
  const today = useDateFormatter().formatIsoDate(Date.now());
  const {formatNumber} = useLabFormatter();
  const subtitle = usePatientSubtitle(record);
  const current = record.entries.find(({id}) => id === entryId);
  const [base, setBase] = useState(current);
  const form = useForm({
    defaultValues: buildEntryFormValues(base, today, formatNumber),
  });
  const {discardDialog, allowLeave} = useUnsavedChangesGuard(
    form.formState.isDirty,
  );
  const save = useSaveEntry(patientId, kind, base);
  const upload = useLetterUpload(patientId);
  const isCorrection = base?.status === 'published';
  const {hasConflict, keepOwnVersion, adoptCurrentVersion} = buildConflictState(
    {
      base,
      current,
      save,
      setBase,
      resetForm: entry =>
        form.reset(buildEntryFormValues(entry, today, formatNumber)),
    },
  );
  const isClosed = hasConflict && current?.status !== base?.status;

  function saveEntry(values: EntryFormValues, shouldPublish: boolean): void {
    save.mutate(
      {content: buildEntryContent(values), shouldPublish},
      {
        onSuccess: () => {
          showConfirmationToast(
            t(shouldPublish ? 'actions.publish.done' : 'form.draftSaved'),
          );
          allowLeave();
          navigation.goBack();
        },
      },
    );
  }

  function buildSaveButton(label: string, shouldPublish: boolean): ButtonProps {
    return {
      label,
      variant: shouldPublish || !isGp ? 'primary' : 'outline',
      isLoading:
        save.isPending && save.variables.shouldPublish === shouldPublish,
      onPress: form.handleSubmit(values => {
        if (!save.isPending) {
          saveEntry(values, shouldPublish);
        }
      }),
    };
  }

  function renderFooter(): ReactElement {
    if (isClosed) {
      const message = current
        ? t('conflict.closedMessage', {
            status: t(`staff.status.${current.status}`),
          })
        : t('staff.missingMessage');
      return <Notice tone="danger" message={message} />;
    }
    const mainButton = isCorrection
      ? buildSaveButton(t('form.publishCorrection'), true)
      : buildSaveButton(t('form.saveDraft'), false);
    if (hasConflict || upload.isPending) {
      const reason = t(hasConflict ? 'conflict.chooseFirst' : 'form.uploading');
      return <Button {...mainButton} disabledReason={reason} />;
    }
    return (
      <>
        <FailureNotice error={save.error} />
        <ButtonRow
          buttons={[
            mainButton,
            isGp &&
              !isCorrection &&
              buildSaveButton(t('actions.publish.label'), true),
          ]}
        />
      </>
    );
  }

  const editTitle = t(isCorrection ? 'form.correctTitle' : 'form.editTitle');
  return (
    <ScrollScreen
      title={base ? editTitle : t(`sections.${kind}.add`)}
      subtitle={subtitle}
      onBack={navigation.goBack}
      footer={renderFooter()}>
      {hasConflict && !isClosed && current && (
        <ConflictPanel
          authorName={current.updatedByName}
          onKeepMine={keepOwnVersion}
          onUseTheirs={adoptCurrentVersion}>
          <Card>
            <EntryContentView kind={kind} entry={current} />
          </Card>
        </ConflictPanel>
      )}
      {isCorrection && <Notice message={t('form.correctNotice')} />}
      <EntryFields
        kind={kind}
        form={form}
        today={today}
        earlierEntries={base ? [] : record.entries}
      />
      {kind === 'letter' && <LetterFileField form={form} upload={upload} />}
      {discardDialog}
    </ScrollScreen>
  );
}

/** An existing entry is opened from its own screen, so the loaded record holds it. */
export function EntryFormScreen(
  props: ScreenProps<'RecordEntryForm'>,
): ReactElement {
  const query = useStaffRecord(props.route.params.patientId);
  return query.data ? (
    <EntryForm {...props} record={query.data} />
  ) : (
    <RecordFallback query={query} />
  );
}
